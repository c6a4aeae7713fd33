const TONE_DIACRITICS_AND_SEPARATORS = /[\u0300-\u036F\s'’-]/g;
const REPEATED_VOWEL = /([aeiouʉɛɔə])\1+/g;

/** English spellings of everyday phrases that follow no romanization system. */
const CONVENTIONAL_SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/sawas/g, 'sawat'],
  [/aroy/g, 'aroi'],
  [/pad(?=th|[kgps])/g, 'pat'],
  [/(sawat|sabai|chok|yin)de/g, '$1di'],
];

/**
 * The key for each way of typing a sound. `dt`, `bp` and `ae` keep both letters, so that a query
 * which ends halfway through one of them is still a substring of the stored key.
 */
const KEY_BY_SPELLING: Readonly<Record<string, string>> = {
  kh: 'k',
  g: 'k',
  ch: 'c',
  j: 'c',
  dt: 'dt',
  th: 'dt',
  t: 'dt',
  bp: 'bp',
  ph: 'bp',
  p: 'bp',
  v: 'w',
  ue: 'u',
  ʉ: 'u',
  ae: 'ae',
  oe: 'ae',
  e: 'ae',
  ɛ: 'ae',
  ə: 'ae',
  ɔ: 'o',
};
const SPELLING = new RegExp(Object.keys(KEY_BY_SPELLING).join('|'), 'g');

/**
 * Removes what a plain keyboard cannot type or romanization systems disagree on: tones, vowel
 * length, aspiration and separators. A query matches if its key is a substring of the stored key.
 */
export function toRomanizationSearchKey(text: string): string {
  const letters = text
    .toLowerCase()
    .normalize('NFD')
    .replace(TONE_DIACRITICS_AND_SEPARATORS, '')
    .replace(REPEATED_VOWEL, '$1');
  return CONVENTIONAL_SPELLINGS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    letters,
  ).replace(SPELLING, spelling => KEY_BY_SPELLING[spelling]);
}
