import { analyzeWord, type Syllable, type WordReading } from '@akson/thai';
import type { Word } from '../words/types';

/** Only Akson's own word lists were checked against a dictionary. */
function hasCheckedRomanization({ source, audioSource }: Word): boolean {
  const hasCatalogueAudio =
    audioSource === 'catalogueSynthetic' || audioSource === 'catalogueRecorded';
  return source === 'builtin' || (source === 'imported' && hasCatalogueAudio);
}

/**
 * An unchecked romanisation can select among the regular readings, but never marks a syllable as
 * irregular: learners often omit the tone marks.
 */
export function readWord(word: Word): WordReading | null {
  const reading = analyzeWord(word.thai, word.romanization);
  if (reading === null || hasCheckedRomanization(word)) {
    return reading;
  }
  const isRegular = reading.syllables.every(syllable => syllable.irregularities.length === 0);
  return isRegular ? { ...reading, basis: 'spelling' } : analyzeWord(word.thai);
}

/** Returns the only syllable of `word`, unless its romanisation contradicts the rules. */
export function findToneDrillSyllable(word: Word): Syllable | null {
  const syllables = analyzeWord(word.thai, word.romanization)?.syllables ?? [];
  if (syllables.length !== 1) {
    return null;
  }
  const { irregularities } = syllables[0];
  const isReliable = hasCheckedRomanization(word)
    ? !irregularities.includes('tone')
    : irregularities.length === 0;
  return isReliable ? syllables[0] : null;
}
