import type { ConsonantClass } from './types';

/** Inverts a table of value → letters into a map of letter → value. */
function indexByLetter<Value extends string>(table: Record<Value, string>): Map<string, Value> {
  const values = Object.keys(table) as Value[];
  return new Map(
    values.flatMap(value => [...table[value]].map(letter => [letter, value] as const)),
  );
}

const CLASS_BY_LETTER = indexByLetter<ConsonantClass>({
  mid: 'กจฎฏดตบปอ',
  high: 'ขฃฉฐถผฝศษสห',
  low: 'คฅฆงชซฌญฑฒณทธนพฟภมยรลวฬฮ',
});

const INITIAL_SOUND_BY_LETTER = indexByLetter<string>({
  g: 'ก',
  k: 'ขฃคฅฆ',
  ng: 'ง',
  j: 'จ',
  ch: 'ฉชฌ',
  s: 'ซศษส',
  y: 'ญย',
  d: 'ฎด',
  dt: 'ฏต',
  t: 'ฐฑฒถทธ',
  n: 'ณน',
  b: 'บ',
  bp: 'ป',
  p: 'ผพภ',
  f: 'ฝฟ',
  m: 'ม',
  r: 'ร',
  l: 'ลฬ',
  w: 'ว',
  h: 'หฮ',
  '': 'อ',
});

const FINAL_SOUND_BY_LETTER = indexByLetter<string>({
  k: 'กขฃคฅฆ',
  t: 'จชซฌฎฏฐฑฒดตถทธศษส',
  p: 'บปพฟภ',
  ng: 'ง',
  n: 'ญณนรลฬ',
  m: 'ม',
  i: 'ย',
  o: 'ว',
});

/** Whether `letter` is of the low class and has no high-class partner with the same sound. */
export function isSonorant(letter: string): boolean {
  return /^[งญณนมยรลวฬ]$/.test(letter);
}

/** The class of `letter`, or null if it is not one of the 44 consonants. */
export function getConsonantClass(letter: string): ConsonantClass | null {
  return CLASS_BY_LETTER.get(letter) ?? null;
}

/** The sound of `letter` at the start of a syllable: empty for อ, null for a non-consonant. */
export function getInitialSound(letter: string): string | null {
  return INITIAL_SOUND_BY_LETTER.get(letter) ?? null;
}

/** The sound of `letter` at the end of a syllable, or null if it never ends one (ฉ ผ ฝ ห อ ฮ). */
export function getFinalSound(letter: string): string | null {
  return FINAL_SOUND_BY_LETTER.get(letter) ?? null;
}
