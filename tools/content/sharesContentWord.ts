/** Words whose presence in two definitions is no evidence that they agree. */
const STOP_WORDS = new Set([
  'a',
  'an',
  'the',
  'to',
  'be',
  'of',
  'for',
  'in',
  'on',
  'at',
  'or',
  's',
]);

function removeSuffix(word: string): string {
  return word.replace(/(?<=...)(ing|ed|ly|es|e|s)$/, '');
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

/**
 * Whether `meaning` and `gloss` have a word stem in common. Parenthesized notes in `meaning` are
 * ignored, and so are stop words unless it has no other word, as in "to be".
 */
export function sharesContentWord(meaning: string, gloss: string): boolean {
  const words = splitWords(meaning.replace(/\(.*?\)/g, ''));
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  const glossStems = new Set(splitWords(gloss).map(removeSuffix));
  return (contentWords.length > 0 ? contentWords : words).some(word =>
    glossStems.has(removeSuffix(word)),
  );
}
