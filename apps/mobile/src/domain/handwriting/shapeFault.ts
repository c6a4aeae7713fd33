import type { Comparison, Recognition } from './recognition';
import type { DrawingFault, Strictness } from './types';

/** Ink that is this many times farther from the expected glyph than from an alternative fails. */
const MAXIMUM_DISTANCE_RATIOS: Record<Strictness, number> = { lenient: 1.18, normal: 1.04 };
/** Scales the distance of a rival of another category, such as ๊ for ฒ, an unlikely mistake. */
const OTHER_CATEGORY_PENALTY = 1.15;
/** Breaks the tie where an unfinished glyph is another glyph, as ศ without its tail is ค. */
const FAULTY_VARIANT_PENALTY = 1.05;

// Higher maximums and lower minimums are more lenient.
const MAXIMUM_ELASTIC_ERROR = 0.45;
const MINIMUM_LENGTH_RATIO = 0.62;
const MAXIMUM_LENGTH_RATIO = 1.35;
/** Ink within `NEAT_DISTANCE` of a reference may pass over it twice. */
const MAXIMUM_NEAT_LENGTH_RATIO = 2.3;
const NEAT_DISTANCE = 0.28;
/** Beyond this distance an alternative is not named, since the learner would not recognize it. */
const MAXIMUM_NAMED_DISTANCE = 0.4;

const CATEGORY_PATTERNS = [/^[ก-รลว-ฮ]$/, /^[๐-๙]$/];

function getCategoryIndex({ reference }: Comparison): number {
  return CATEGORY_PATTERNS.findIndex(pattern => pattern.test(reference.glyph));
}

function findFitFault({ lengthRatio, distance, match }: Comparison): DrawingFault | null {
  if (lengthRatio > (distance < NEAT_DISTANCE ? MAXIMUM_NEAT_LENGTH_RATIO : MAXIMUM_LENGTH_RATIO)) {
    return { kind: 'scribble' };
  }
  if (lengthRatio < MINIMUM_LENGTH_RATIO) {
    return { kind: 'unfinished' };
  }
  return match.error > MAXIMUM_ELASTIC_ERROR ? { kind: 'offShape' } : null;
}

/** Returns the rival or faulty variant that the ink clearly resembles more than the expected glyph. */
function findAlternative(
  { expected, rival, faulty }: Recognition,
  strictness: Strictness,
): Comparison | undefined {
  const isOtherCategory = rival && getCategoryIndex(rival) !== getCategoryIndex(expected);
  const rivalDistance =
    (rival?.distance ?? Infinity) * (isOtherCategory ? OTHER_CATEGORY_PENALTY : 1);
  const faultyDistance = (faulty?.distance ?? Infinity) * FAULTY_VARIANT_PENALTY;
  const maximumDistance =
    MAXIMUM_DISTANCE_RATIOS[strictness] * Math.min(rivalDistance, faultyDistance);
  if (expected.distance <= maximumDistance) {
    return undefined;
  }
  return rivalDistance <= faultyDistance ? rival : faulty;
}

/** Returns the clear fault of recognized ink, if it has one. */
export function findShapeFault(
  recognition: Recognition,
  strictness: Strictness,
): DrawingFault | null {
  const fitFault = findFitFault(recognition.expected);
  const alternative = findAlternative(recognition, strictness);
  if (!alternative) {
    return fitFault;
  }
  if (alternative.distance > MAXIMUM_NAMED_DISTANCE || findFitFault(alternative)) {
    return fitFault ?? { kind: 'offShape' };
  }
  const { kind, glyph } = alternative.reference;
  return kind === 'mirrored' || kind === 'unfinished'
    ? { kind }
    : { kind: 'otherCharacter', glyph };
}
