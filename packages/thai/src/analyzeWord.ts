import { describeSyllable } from './describeSyllable';
import { parseFromSpelling } from './parseFromSpelling';
import type { ParsedSyllable } from './parseSearch';
import { parseWithRomanization } from './parseWithRomanization';
import { formatPronunciation } from './romanization';
import { normalizeThaiText } from './text';
import type { Syllable, WordReading } from './types';

/** The longest word that the app stores. */
const MAX_TEXT_LENGTH = 60;
/** Longer than the romanization of any text within `MAX_TEXT_LENGTH`. */
const MAX_ROMANIZATION_LENGTH = 1000;
const PLAIN_KEYBOARD_TEXT = /^[a-z -]*$/;

function describeSyllables(syllables: readonly ParsedSyllable[]): Syllable[] {
  return syllables.map((syllable, index) => describeSyllable(syllable, syllables[index - 1]));
}

function formatSyllables(syllables: readonly ParsedSyllable[]): string {
  return syllables
    .map(
      ({ written, spoken, isRepetition }) =>
        (written.startsWord && !isRepetition ? ' ' : '-') + formatPronunciation(spoken),
    )
    .join('')
    .slice(1);
}

function lacksToneOrLength({ irregularities, vowel }: Syllable): boolean {
  return (
    irregularities.includes('tone') ||
    (irregularities.includes('vowelLength') && vowel.length === 'short')
  );
}

function readWithRomanization(text: string, romanization: string): WordReading | null {
  const parsedSyllables = parseWithRomanization(text, romanization);
  if (parsedSyllables === null) {
    return null;
  }
  const syllables = describeSyllables(parsedSyllables);
  // `naam` for น้ำ omits the tone and `pleng` for เพลง the length; neither claims an irregularity.
  const isIncomplete = PLAIN_KEYBOARD_TEXT.test(romanization) && syllables.some(lacksToneOrLength);
  return isIncomplete ? null : { romanization, basis: 'checked', syllables };
}

function readFromSpelling(text: string, checkedRomanization: string): WordReading | null {
  const parsedSyllables = parseFromSpelling(text);
  if (parsedSyllables === null) {
    return null;
  }
  const romanization = formatSyllables(parsedSyllables);
  const basis = romanization === checkedRomanization ? 'checked' : 'spelling';
  return { romanization, basis, syllables: describeSyllables(parsedSyllables) };
}

function normalizeRomanization(romanization: string): string {
  return romanization.length > MAX_ROMANIZATION_LENGTH
    ? ''
    : romanization.trim().replace(/\s+/g, ' ').toLowerCase().normalize('NFC');
}

/**
 * Explains how `thai` is read, syllable by syllable. `checkedRomanization` selects the analysis if
 * it is in the app's scheme and fits the spelling; otherwise the spelling rules do. Returns null
 * for text that breaks those rules or is longer than 60 characters.
 */
export function analyzeWord(thai: string, checkedRomanization?: string | null): WordReading | null {
  const text = normalizeThaiText(thai);
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const romanization = normalizeRomanization(checkedRomanization ?? '');
  return readWithRomanization(text, romanization) ?? readFromSpelling(text, romanization);
}

/** The romanization that the spelling rules give for `thai`, or null if they cannot read it. */
export function romanizeWord(thai: string): string | null {
  return analyzeWord(thai)?.romanization ?? null;
}
