import { formatPronunciation, type Tone } from '@akson/thai';
import { parseSyllables, type SpokenSyllable } from './parseSyllables';

/** The Thai numbering, in which low tone is เอก (first) and rising tone is จัตวา (fourth). */
const TONE_NUMBERS: Record<Tone, number> = { mid: 0, low: 1, falling: 2, high: 3, rising: 4 };

/** None of these spellings occurs in the romanization, so different sounds keep different names. */
const ASCII_VOWELS: Record<string, string> = {
  ʉ: 'ue',
  ʉʉ: 'uue',
  ɛ: 'ae',
  ɛɛ: 'aae',
  ɔ: 'aw',
  ɔɔ: 'aaw',
  ə: 'oe',
  əə: 'ooe',
};

function formatSyllable(syllable: SpokenSyllable): string {
  const letters = formatPronunciation({ ...syllable, tone: 'mid' });
  return letters.replace(/[ʉɛɔə]+/, vowel => ASCII_VOWELS[vowel]) + TONE_NUMBERS[syllable.tone];
}

/** Returns `kaawp1-kun0.m4a` for `kɔ̀ɔp-kun`. Words that sound alike share one clip. */
export function formatClipName(romanization: string): string {
  return `${parseSyllables(romanization).map(formatSyllable).join('-')}.m4a`;
}
