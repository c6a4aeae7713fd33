import { canBeSpokenAs, findIrregularities } from './irregularities';
import { findParses, getContextKey, type ParsedSyllable } from './parseSearch';
import { formatPronunciation, parsePronunciation, type Pronunciation } from './romanization';

/** Outweighs the spelling penalties, so that a regular analysis wins even if it is unusual. */
const IRREGULARITY_PENALTY = 50;

function parseSyllables(romanization: string): Pronunciation[] | null {
  const pronunciations = romanization.split(/[ -]/).map(parsePronunciation);
  return pronunciations.every(pronunciation => pronunciation !== null) ? pronunciations : null;
}

/** The lengths of the runs that end before `index` of `syllables` and occur again from it. */
function findRepeatedRunLengths(syllables: readonly string[], index: number): number[] {
  const lengths = Array.from(
    { length: Math.min(index, syllables.length - index) },
    (_, offset) => offset + 1,
  );
  return lengths.filter(length =>
    syllables
      .slice(index - length, index)
      .every((syllable, offset) => syllable === syllables[index + offset]),
  );
}

/** Finds the syllables of `text` that are spoken as `romanization`, or null if there are none. */
export function parseWithRomanization(
  text: string,
  romanization: string,
): readonly ParsedSyllable[] | null {
  const pronunciations = parseSyllables(romanization);
  if (pronunciations === null) {
    return null;
  }
  const romanizedSyllables = pronunciations.map(formatPronunciation);
  const parses = findParses(text, {
    pronounceSyllable(written, previous, syllableIndex) {
      const spoken = pronunciations[syllableIndex];
      if (spoken === undefined || !canBeSpokenAs(written, spoken)) {
        return null;
      }
      const penalty = findIrregularities(written, previous, spoken).length * IRREGULARITY_PENALTY;
      return { spoken, penalty };
    },
    findRepetitionLengths: syllables =>
      findRepeatedRunLengths(romanizedSyllables, syllables.length),
    getStateKey: parse => `${parse.syllables.length}${getContextKey(parse)}`,
  });
  return parses.find(parse => parse.syllables.length === pronunciations.length)?.syllables ?? null;
}
