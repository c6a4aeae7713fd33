import { compareHistograms } from './histogram';
import type { Comparison, Recognition } from './recognition';
import type { DrawingFault, Strictness } from './types';

// In this file a higher maximum and a lower minimum are more lenient.

/**
 * The fraction by which ink may be farther from the expected glyph than from an alternative, per
 * unit of histogram distance between the two. Look-alikes thus get the least tolerance.
 */
const MAXIMUM_MARGINS: Record<Strictness, number> = { lenient: 0.29, normal: 0.02 };
/** References farther apart than this are unrelated, and earn no further tolerance. */
const MAXIMUM_SEPARATION = 0.5;
/** Scales the distance of a rival of another category, such as ๊ for ฒ, an unlikely mistake. */
const OTHER_CATEGORY_PENALTY = 1.2;
/** Breaks the tie where an unfinished glyph is another glyph, as ศ without its tail is ค. */
const FAULTY_VARIANT_PENALTY = 1.05;
/** Ink within this distance of a reference is a neat copy of it. */
const NEAT_DISTANCE = 0.25;
/** Beyond this distance an alternative is not named, since the learner would not recognize it. */
const MAXIMUM_NAMED_DISTANCE = 0.42;

const MAXIMUM_ERROR = 0.465;
/** A missing error that exceeds the stray error by more than this means an omitted section. */
const MAXIMUM_MISSING_EXCESSES: Record<Strictness, number> = { lenient: 0.2, normal: 0.14 };
const MINIMUM_LENGTH_RATIO = 0.62;
const MAXIMUM_LENGTH_RATIO = 1.4;
/** A neat copy may go over its line twice. */
const MAXIMUM_NEAT_LENGTH_RATIO = 2.3;

/** Consonants and digits. Vowels and signs match neither and form the third category. */
const CATEGORY_PATTERNS = [/^[ก-รลว-ฮ]$/, /^[๐-๙]$/];

function getCategoryIndex({ reference }: Comparison): number {
  return CATEGORY_PATTERNS.findIndex(pattern => pattern.test(reference.glyph));
}

/** Judges the ink against one reference, without regard to any other. */
function findFitFault(
  { lengthRatio, distance, match }: Comparison,
  strictness: Strictness,
): DrawingFault | null {
  if (lengthRatio > (distance < NEAT_DISTANCE ? MAXIMUM_NEAT_LENGTH_RATIO : MAXIMUM_LENGTH_RATIO)) {
    return { kind: 'scribble' };
  }
  const missingExcess = match.missingError - match.strayError;
  if (lengthRatio < MINIMUM_LENGTH_RATIO || missingExcess > MAXIMUM_MISSING_EXCESSES[strictness]) {
    return { kind: 'unfinished' };
  }
  // Surplus ink lies near more of any reference, so it has to fit more closely.
  const surplusFactor = Math.min(Math.max(lengthRatio, 1), MAXIMUM_LENGTH_RATIO);
  return match.error * surplusFactor > MAXIMUM_ERROR ? { kind: 'offShape' } : null;
}

function computeRivalDistance({ expected, rival }: Recognition): number {
  if (!rival) {
    return Infinity;
  }
  const isSameCategory = getCategoryIndex(rival) === getCategoryIndex(expected);
  return isSameCategory ? rival.distance : OTHER_CATEGORY_PENALTY * rival.distance;
}

/** Returns the rival or faulty variant that the ink resembles clearly more than the expected glyph. */
function findAlternative(recognition: Recognition, strictness: Strictness): Comparison | undefined {
  const { expected, rival, faulty } = recognition;
  const rivalDistance = computeRivalDistance(recognition);
  const faultyDistance = FAULTY_VARIANT_PENALTY * (faulty?.distance ?? Infinity);
  const alternative = rivalDistance <= faultyDistance ? rival : faulty;
  if (!alternative) {
    return undefined;
  }
  const separation = compareHistograms(
    expected.reference.shape.histogram,
    alternative.reference.shape.histogram,
  );
  const margin = expected.distance / Math.min(rivalDistance, faultyDistance) - 1;
  return margin > MAXIMUM_MARGINS[strictness] * Math.min(separation, MAXIMUM_SEPARATION)
    ? alternative
    : undefined;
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
  const { kind, glyph } = alternative.reference;
  return kind === 'template' || kind === 'handwritten'
    ? { kind: 'otherCharacter', glyph }
    : { kind };
}
