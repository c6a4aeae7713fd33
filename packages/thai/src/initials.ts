import { getInitialSound } from './consonants';
import type { InitialConsonant, InitialRole } from './types';

/** The pairs of letters that can start a syllable together, with their sounds. */
// prettier-ignore
const SOUND_BY_PAIR: readonly (readonly [InitialRole, Partial<Record<string, string>>])[] = [
  ['trueCluster', {
    กร: 'gr', กล: 'gl', กว: 'gw',
    ขร: 'kr', ขล: 'kl', ขว: 'kw',
    คร: 'kr', คล: 'kl', คว: 'kw',
    ปร: 'bpr', ปล: 'bpl',
    พร: 'pr', พล: 'pl', ผล: 'pl',
    ตร: 'dtr',
    // In loanwords only.
    บร: 'br', บล: 'bl', ดร: 'dr', ฟร: 'fr', ฟล: 'fl', ทร: 'tr',
  }],
  ['falseCluster', { ทร: 's', สร: 's', ศร: 's', ซร: 's', จร: 'j' }],
  ['leadingHo', { หง: 'ng', หญ: 'y', หน: 'n', หม: 'm', หย: 'y', หร: 'r', หล: 'l', หว: 'w' }],
  ['leadingO', { อย: 'y' }],
];

/** ฤ and ฦ are vowels that can start a syllable without a consonant letter. */
const SOUND_BY_SYLLABIC_VOWEL: Readonly<Partial<Record<string, string>>> = { ฤ: 'r', ฦ: 'l' };

export function isSyllabicVowel(letters: string): boolean {
  return letters in SOUND_BY_SYLLABIC_VOWEL;
}

/** Every initial that `text` can have at `index`, the single letter first. */
export function findInitials(text: string, index: number): InitialConsonant[] {
  const letter = text.charAt(index);
  const singleSound = SOUND_BY_SYLLABIC_VOWEL[letter] ?? getInitialSound(letter);
  if (singleSound === null) {
    return [];
  }
  const letters = text.slice(index, index + 2);
  const pairs = SOUND_BY_PAIR.flatMap(([role, sounds]) => {
    const sound = sounds[letters];
    return sound === undefined ? [] : [{ letters, sound, role }];
  });
  return [{ letters: letter, sound: singleSound, role: 'single' }, ...pairs];
}
