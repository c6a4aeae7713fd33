/** The form in which meanings and collection names are compared and searched. */
export function toComparisonKey(text: string): string {
  return text.trim().toLowerCase().normalize();
}

/** Two words are duplicates exactly when their keys are equal. `word.thai` must be normalised. */
export function toWordKey(word: { thai: string; meaning: string }): string {
  return `${word.thai}|${toComparisonKey(word.meaning)}`;
}
