import { analyzeWord, type Syllable } from '@akson/thai';
import { findCharacterByGlyph } from '../../apps/mobile/src/data/characters';
import type { Character } from '../../apps/mobile/src/data/characters/types';

export interface RomanizedWord {
  thai: string;
  romanization: string;
}

/**
 * Vowel forms that do not show the grid vowel that they stand for, each with the grid glyph that
 * remains without its sign. An empty value means that none remains.
 */
const WRITTEN_GLYPH_BY_VOWEL_FORM = new Map([
  ['', ''],
  ['◌ั◌', ''],
  ['◌็', ''],
  ['เ◌็◌', 'เ◌'],
  ['แ◌็◌', 'แ◌'],
  ['◌็อ◌', '◌อ'],
  ['◌รร', 'ร'],
  ['◌รร◌', 'ร'],
]);

/** Throws if `word.thai` breaks the spelling rules. */
export function listSyllables(word: RomanizedWord): Syllable[] {
  const reading = analyzeWord(word.thai, word.romanization);
  if (!reading) {
    throw new Error(`analyzeWord returned null for "${word.thai}" (${word.romanization})`);
  }
  return reading.syllables;
}

function listSyllableGlyphs({
  initial,
  vowel,
  final,
  toneMark,
  silentLetters,
}: Syllable): string[] {
  const vowelGlyph = WRITTEN_GLYPH_BY_VOWEL_FORM.get(vowel.form) ?? vowel.glyph;
  return [...initial.letters, vowelGlyph, toneMark ?? '', final?.letter ?? '', ...silentLetters];
}

/** Returns the distinct grid characters written in `word`, with compound vowels as wholes. */
export function listWordCharacters(word: RomanizedWord): Character[] {
  const glyphs = listSyllables(word).flatMap(listSyllableGlyphs);
  return [...new Set(glyphs.flatMap(glyph => findCharacterByGlyph(glyph) ?? []))];
}
