import { getJunctionPenalty, getSyllablePenalty } from './penalties';
import type { Pronunciation } from './romanization';
import { findSegments, type Segment, type WrittenSyllable } from './segments';

export interface ParsedSyllable {
  written: WrittenSyllable;
  spoken: Pronunciation;
  isRepetition: boolean;
}

/** A reading of the text before `nextIndex`. */
export interface Parse {
  syllables: readonly ParsedSyllable[];
  nextIndex: number;
  penalty: number;
}

/** What differs between reading from the spelling alone and following a checked romanization. */
export interface ParseStrategy {
  /** How `written` is spoken as syllable number `syllableIndex`, or null if it cannot be. */
  pronounceSyllable(
    written: WrittenSyllable,
    previous: WrittenSyllable | null,
    syllableIndex: number,
  ): { spoken: Pronunciation; penalty: number } | null;
  /** The numbers of trailing syllables that a ๆ after `syllables` may repeat. */
  findRepetitionLengths(syllables: readonly ParsedSyllable[]): number[];
  /** Continuations of `parse` that do not come from the spelling rules. */
  findExtraParses?(parse: Parse): Parse[];
  /** Parses that end at one index with equal keys compete, and only the best is continued. */
  getStateKey(parse: Parse): string;
}

interface ScoredSegment extends Segment {
  penalty: number;
}

/** The number of parses continued from each index. It bounds the time on text such as รรรรรร. */
const BEAM_WIDTH = 4;

/** The syllable before `written` in the same word. */
export function getPreviousSyllable(
  written: WrittenSyllable,
  previous: ParsedSyllable | undefined,
): WrittenSyllable | null {
  return written.startsWord || previous === undefined ? null : previous.written;
}

function scoreSegment(segment: Segment): ScoredSegment {
  const penalty = segment.syllables.reduce((sum, written) => sum + getSyllablePenalty(written), 0);
  return { ...segment, penalty };
}

function appendSegment(parse: Parse, segment: ScoredSegment, strategy: ParseStrategy): Parse[] {
  let { syllables } = parse;
  let penalty = parse.penalty + segment.penalty;
  for (const written of segment.syllables) {
    const previous = getPreviousSyllable(written, syllables[syllables.length - 1]);
    const result = strategy.pronounceSyllable(written, previous, syllables.length);
    if (result === null) {
      return [];
    }
    syllables = syllables.concat({ written, spoken: result.spoken, isRepetition: false });
    penalty += result.penalty + getJunctionPenalty(written, previous);
  }
  return [{ syllables, nextIndex: segment.nextIndex, penalty }];
}

function appendRepetition({ syllables, nextIndex, penalty }: Parse, length: number): Parse {
  const copies = syllables.slice(-length).map(syllable => ({ ...syllable, isRepetition: true }));
  return { syllables: [...syllables, ...copies], nextIndex: nextIndex + 1, penalty };
}

function extendParse(
  parse: Parse,
  character: string,
  segments: ScoredSegment[],
  strategy: ParseStrategy,
): Parse[] {
  if (character === ' ' || (character === 'ฯ' && parse.syllables.length > 0)) {
    return [{ ...parse, nextIndex: parse.nextIndex + 1 }];
  }
  if (character === 'ๆ') {
    return strategy
      .findRepetitionLengths(parse.syllables)
      .map(length => appendRepetition(parse, length));
  }
  return [
    ...(strategy.findExtraParses?.(parse) ?? []),
    ...segments.flatMap(segment => appendSegment(parse, segment, strategy)),
  ];
}

function selectBestParses(parseByKey: Map<string, Parse>): Parse[] {
  return [...parseByKey.values()]
    .sort((first, second) => first.penalty - second.penalty)
    .slice(0, BEAM_WIDTH);
}

/** Beam search for the readings of the whole of `text`, lowest penalty first. */
export function findParses(text: string, strategy: ParseStrategy): Parse[] {
  const statesByIndex = Array.from({ length: text.length + 1 }, () => new Map<string, Parse>());
  statesByIndex[0].set('', { syllables: [], nextIndex: 0, penalty: 0 });
  for (let index = 0; index < text.length; index += 1) {
    const parses = selectBestParses(statesByIndex[index]);
    const segments = parses.length > 0 ? findSegments(text, index).map(scoreSegment) : [];
    const nextParses = parses.flatMap(parse => extendParse(parse, text[index], segments, strategy));
    for (const parse of nextParses) {
      const states = statesByIndex[parse.nextIndex];
      const key = strategy.getStateKey(parse);
      if (parse.penalty < (states.get(key)?.penalty ?? Infinity)) {
        states.set(key, parse);
      }
    }
  }
  return selectBestParses(statesByIndex[text.length]);
}

/** The properties of the last syllable of `parse` on which the next syllable's penalty depends. */
export function getContextKey({ syllables }: Parse): string {
  const written = syllables[syllables.length - 1]?.written;
  return `${written?.spelling}${written?.vowel.nucleus}${written?.finalLetter}${written?.isLinked}`;
}
