/** Valid Thai text cannot contain it. */
const KEY_SEPARATOR = '|';

/** The form in which meanings and collection names are compared and searched. */
export function toComparisonKey(text: string): string {
  return text.trim().toLowerCase().normalize();
}

/** Two words are duplicates exactly when their keys are equal. `word.thai` must be normalised. */
export function toWordKey(word: { thai: string; meaning: string }): string {
  return word.thai + KEY_SEPARATOR + toComparisonKey(word.meaning);
}

export function getThaiFromWordKey(wordKey: string): string {
  return wordKey.split(KEY_SEPARATOR)[0];
}
