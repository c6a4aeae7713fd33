import { findCharacterByGlyph } from '../../data/characters';
import { findFitFault } from './fitFault';
import { compareHistograms } from './histogram';
import type { Comparison, Recognition } from './recognition';
import type { Reference } from './references';
import type { DrawingFault, Strictness } from './types';

/**
 * The fraction by which ink may be farther from the expected glyph than from an alternative, per
 * unit of histogram distance between the two. Confusable glyphs thus get the least tolerance.
 */
const MAXIMUM_MARGINS: Record<Strictness, number> = { lenient: 0.3, normal: 0.02 };
/** References farther apart than this are unrelated, and get no further tolerance. */
const MAXIMUM_SEPARATION = 0.5;
/** Added to the distance of a competitor that is an unlikely mistake, such as ◌ู for บ. */
const UNLIKELY_COMPETITOR_PENALTY = 0.06;
/** Breaks the tie where an unfinished glyph is another glyph, as ศ without its tail is ค. */
const FAULTY_VARIANT_PENALTY = 1.1;
/** Below this distance, a ratio of two distances is rounding noise. */
const EXACT_MATCH_DISTANCE = 0.01;
/** Beyond this distance an alternative is not named, since the learner would not recognize it. */
const MAXIMUM_NAMED_DISTANCE = 0.42;

/** Consonants and digits. Vowels and signs match neither and form the third category. */
const CATEGORY_PATTERNS = [/^[ก-รลว-ฮ]$/, /^[๐-๙]$/];

/** Signs that the course never teaches. They compete, but feedback does not name them. */
const UNTAUGHT_SIGNS = ['฿', '๎', '๏', '๚', '๛'];
/** Per sign, the character of the same shape that feedback names instead. */
const TAUGHT_EQUIVALENTS: Record<string, string | undefined> = { 'ํ': '๐', ๅ: 'า' };

function findCategoryIndex({ reference }: Comparison): number {
  return CATEGORY_PATTERNS.findIndex(pattern => pattern.test(reference.glyph));
}

function computeCompetitorDistance({ expected, competitor }: Recognition): number {
  if (!competitor) {
    return Infinity;
  }
  const isLikely =
    findCategoryIndex(competitor) === findCategoryIndex(expected) &&
    findCharacterByGlyph(competitor.reference.glyph) !== undefined;
  return isLikely ? competitor.distance : competitor.distance + UNLIKELY_COMPETITOR_PENALTY;
}

/** Returns the competitor or faulty variant that is clearly nearer than the expected glyph. */
function findAlternative(recognition: Recognition, strictness: Strictness): Comparison | undefined {
  const { expected, competitor, faulty } = recognition;
  const competitorDistance = computeCompetitorDistance(recognition);
  const faultyDistance = FAULTY_VARIANT_PENALTY * (faulty?.distance ?? Infinity);
  const alternative = competitorDistance <= faultyDistance ? competitor : faulty;
  if (!alternative || expected.distance < EXACT_MATCH_DISTANCE) {
    return undefined;
  }
  const separation = compareHistograms(
    expected.reference.shape.histogram,
    alternative.reference.shape.histogram,
  );
  const margin = expected.distance / Math.min(competitorDistance, faultyDistance) - 1;
  return margin > MAXIMUM_MARGINS[strictness] * Math.min(separation, MAXIMUM_SEPARATION)
    ? alternative
    : undefined;
}

function createFault({ kind, glyph }: Reference): DrawingFault {
  if (kind !== 'wellFormed') {
    return { kind };
  }
  return UNTAUGHT_SIGNS.includes(glyph)
    ? { kind: 'offShape' }
    : { kind: 'otherCharacter', glyph: TAUGHT_EQUIVALENTS[glyph] ?? glyph };
}

/** Returns the clear fault of recognized ink, if it has one. */
export function findShapeFault(
  recognition: Recognition,
  strictness: Strictness,
): DrawingFault | null {
  const fitFault = findFitFault(recognition.expected, strictness);
  const alternative = findAlternative(recognition, strictness);
  if (!alternative) {
    return fitFault;
  }
  if (alternative.distance > MAXIMUM_NAMED_DISTANCE || findFitFault(alternative, 'lenient')) {
    return fitFault ?? { kind: 'offShape' };
  }
  return createFault(alternative.reference);
}
