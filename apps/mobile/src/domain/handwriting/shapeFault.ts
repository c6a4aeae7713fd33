import minBy from 'lodash/minBy';

import { type Correspondence, type ElasticMatch, matchElastically } from './elasticMatch';
import { compareHistograms } from './histogram';
import { getAcceptedReferences, getFaultyReferences, type Reference } from './references';
import type { Shape } from './shape';
import type { DrawingFault } from './types';

/** Glyphs that differ only by size or position. */
const EQUIVALENT_GLYPHS = [
  ['า', 'ๅ'],
  ['ํ', '๐', 'ฺ'],
];
const EXPECTED_CANDIDATE_COUNT = 2;
const RIVAL_CANDIDATE_COUNT = 4;
const FAULTY_CANDIDATE_COUNT = 1;
const SHORTLIST_RATIO = 1.15;

export interface ShapeLimits {
  rivalRatio: number;
  unfinishedRatio: number;
  distance: number;
}

interface Candidate {
  reference: Reference;
  histogramDistance: number;
}

export interface Comparison extends Candidate {
  match: ElasticMatch;
  distance: number;
}

export interface Recognition {
  expected: Comparison;
  rival: Comparison | undefined;
  faulty: Comparison | undefined;
}

function shortlistReferences(
  ink: Shape,
  references: Reference[],
  count: number,
  maximumDistance: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  let bound = maximumDistance;
  for (const reference of references) {
    const histogramDistance = compareHistograms(ink.histogram, reference.shape.histogram, bound);
    if (histogramDistance < bound) {
      candidates.push({ reference, histogramDistance });
      candidates.sort((first, second) => first.histogramDistance - second.histogramDistance);
      candidates.splice(count);
      bound = candidates[count - 1]?.histogramDistance ?? bound;
    }
  }
  return candidates;
}

const POWER = 1.5;
const FORWARD_SHARE = 0.6;
const HISTOGRAM_SHARE = 0.5;
function computeMeanCost(correspondences: Correspondence[]): number {
  return correspondences.reduce((sum, { cost }) => sum + cost ** POWER, 0) / correspondences.length;
}

function findNearestReference(
  ink: Shape,
  references: Reference[],
  count: number,
  maximumDistance = Infinity,
): Comparison | undefined {
  const comparisons = shortlistReferences(ink, references, count, maximumDistance).map(
    ({ reference, histogramDistance }) => {
      const match = matchElastically(ink, reference.shape);
      const error =
        (FORWARD_SHARE * computeMeanCost(match.forward) +
          (1 - FORWARD_SHARE) * computeMeanCost(match.backward)) **
        (0.5 / POWER);
      return {
        reference,
        histogramDistance,
        match,
        distance: histogramDistance ** HISTOGRAM_SHARE * error ** (1 - HISTOGRAM_SHARE),
      };
    },
  );
  return minBy(comparisons, comparison => comparison.distance);
}

export function recognizeShape(ink: Shape, glyph: string, references: Reference[]): Recognition {
  const expected = findNearestReference(
    ink,
    getAcceptedReferences(glyph),
    EXPECTED_CANDIDATE_COUNT,
  )!;
  const equivalents = EQUIVALENT_GLYPHS.find(glyphs => glyphs.includes(glyph)) ?? [glyph];
  const rivals = references.filter(reference => !equivalents.includes(reference.glyph));
  const bound = SHORTLIST_RATIO * expected.histogramDistance;
  return {
    expected,
    rival: findNearestReference(ink, rivals, RIVAL_CANDIDATE_COUNT, bound),
    faulty: findNearestReference(ink, getFaultyReferences(glyph), FAULTY_CANDIDATE_COUNT, bound),
  };
}

export function findShapeFault(
  ink: Shape,
  { expected, rival, faulty }: Recognition,
  limits: ShapeLimits,
): DrawingFault | null {
  if (rival && expected.distance > limits.rivalRatio * rival.distance) {
    return { kind: 'otherCharacter', glyph: rival.reference.glyph };
  }
  if (faulty && expected.distance > limits.unfinishedRatio * faulty.distance) {
    return { kind: faulty.reference.kind === 'mirrored' ? 'mirrored' : 'unfinished' };
  }
  if (ink.length > 1.5 * expected.reference.shape.length) {
    return { kind: 'scribble' };
  }
  return expected.distance > limits.distance ? { kind: 'offShape' } : null;
}
