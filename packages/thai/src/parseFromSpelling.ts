import { IRREGULAR_WORDS } from './irregularWords';
import { getJunctionPenalty } from './penalties';
import {
  findParses,
  getContextKey,
  getPreviousSyllable,
  type Parse,
  type ParsedSyllable,
} from './parseSearch';
import { parseWithRomanization } from './parseWithRomanization';
import { hasUnwrittenA, isWordBoundary } from './segments';
import { predictPronunciation } from './soundRules';

interface IrregularWord {
  spelling: string;
  /** Whether the reading applies only before another part of a compound. */
  isCombiningForm: boolean;
  syllables: readonly ParsedSyllable[];
}

/** Makes a combining form win over the same word's reading on its own. */
const COMBINING_FORM_BONUS = 1;

function findIrregularWords(text: string): IrregularWord[] {
  return Object.keys(IRREGULAR_WORDS).flatMap(entry => {
    const isCombiningForm = entry.endsWith('-');
    const spelling = isCombiningForm ? entry.slice(0, -1) : entry;
    const syllables = text.includes(spelling)
      ? parseWithRomanization(spelling, IRREGULAR_WORDS[entry])
      : null;
    return syllables === null ? [] : [{ spelling, isCombiningForm, syllables }];
  });
}

function appendIrregularWord(text: string, parse: Parse, word: IrregularWord): Parse[] {
  const nextIndex = parse.nextIndex + word.spelling.length;
  if (
    !text.startsWith(word.spelling, parse.nextIndex) ||
    (word.isCombiningForm && isWordBoundary(text, nextIndex))
  ) {
    return [];
  }
  const [first, ...others] = word.syllables;
  const written = { ...first.written, startsWord: isWordBoundary(text, parse.nextIndex - 1) };
  const previous = getPreviousSyllable(written, parse.syllables[parse.syllables.length - 1]);
  const bonus = word.isCombiningForm ? COMBINING_FORM_BONUS : 0;
  // The word's own syllables add no penalty, which makes it win over their regular reading.
  const penalty = parse.penalty + getJunctionPenalty(written, previous) - bonus;
  return [
    { syllables: [...parse.syllables, { ...first, written }, ...others], nextIndex, penalty },
  ];
}

/** No space shows where the word before ๆ starts: assume one syllable, or two as in สบายๆ. */
function guessRepetitionLengths(syllables: readonly ParsedSyllable[]): number[] {
  if (syllables.length < 2) {
    return syllables.length === 0 ? [] : [1];
  }
  return [hasUnwrittenA(syllables[syllables.length - 2].written) ? 2 : 1];
}

/** Finds the most likely syllables of `text`, or null if it breaks the spelling rules. */
export function parseFromSpelling(text: string): readonly ParsedSyllable[] | null {
  const irregularWords = findIrregularWords(text);
  const parses = findParses(text, {
    pronounceSyllable: (written, previous) => ({
      spoken: predictPronunciation(written, previous),
      penalty: 0,
    }),
    findRepetitionLengths: guessRepetitionLengths,
    findExtraParses: parse =>
      irregularWords.flatMap(word => appendIrregularWord(text, parse, word)),
    getStateKey: getContextKey,
  });
  return parses.find(parse => parse.syllables.length > 0)?.syllables ?? null;
}
