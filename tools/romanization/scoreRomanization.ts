import { parsePronunciation, romanizeWord } from '@akson/thai';
import { isSamePronunciation } from './pronunciationDictionary';

export interface Score {
  correctCount: number;
  totalCount: number;
}

export type DictionaryEntry = readonly [thai: string, variants: readonly string[]];

function toScore(results: boolean[]): Score {
  return { correctCount: results.filter(Boolean).length, totalCount: results.length };
}

/** Counts the words for which `romanizeWord` gives the sounds, lengths and tones of a variant. */
export function scoreWholeWords(entries: readonly DictionaryEntry[]): Score {
  return toScore(
    entries.map(([thai, variants]) => {
      const romanization = romanizeWord(thai) ?? '';
      return variants.some(variant => isSamePronunciation(variant, romanization));
    }),
  );
}

/** Among the words with a one-syllable variant, counts those read as one syllable with its tone. */
export function scoreOneSyllableTones(entries: readonly DictionaryEntry[]): Score {
  return toScore(
    entries.flatMap(([thai, variants]) => {
      const expectedTones = variants.flatMap(variant => parsePronunciation(variant)?.tone ?? []);
      if (expectedTones.length === 0) {
        return [];
      }
      const actual = parsePronunciation(romanizeWord(thai) ?? '');
      return [actual !== null && expectedTones.includes(actual.tone)];
    }),
  );
}
