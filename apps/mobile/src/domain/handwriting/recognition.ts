import { type ElasticMatch, matchElastically } from './elasticMatch';
import { compareHistograms } from './histogram';
import {
  getAcceptedReferences,
  getFaultyReferences,
  getCompetitorReferences,
  type Reference,
} from './references';
import type { Shape } from './shape';

// The number of references of each kind that get an elastic match, which dominates grading time.
const EXPECTED_CANDIDATE_COUNT = 2;
const COMPETITOR_CANDIDATE_COUNT = 3;
const FAULTY_CANDIDATE_COUNT = 1;
/** A reference whose histogram is this many times farther than another's is pruned. */
const SHORTLIST_RATIO = 1.15;
/** Larger, because `findShapeFault` can add a penalty to the distance of the competitor. */
const FAULTY_SHORTLIST_RATIO = 1.35;

interface Candidate {
  reference: Reference;
  histogramDistance: number;
}

export interface Comparison extends Candidate {
  match: ElasticMatch;
  /** The geometric mean of the histogram distance and the elastic error. */
  distance: number;
  /** The normalized length of the ink over that of the reference. */
  lengthRatio: number;
}

/** The nearest reference of each kind. One that is clearly farther than `expected` is omitted. */
export interface Recognition {
  ink: Shape;
  /** The shape of the displayed template, which `expected` need not be. */
  template: Shape;
  expected: Comparison;
  competitor: Comparison | undefined;
  faulty: Comparison | undefined;
}

/** Returns up to `count` references within `maximumDistance` by histogram, nearest first. */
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
    if (histogramDistance <= bound) {
      candidates.push({ reference, histogramDistance });
      bound = Math.min(bound, SHORTLIST_RATIO * histogramDistance);
    }
  }
  return candidates
    .filter(candidate => candidate.histogramDistance <= bound)
    .sort((first, second) => first.histogramDistance - second.histogramDistance)
    .slice(0, count);
}

function compareCandidate(ink: Shape, { reference, histogramDistance }: Candidate): Comparison {
  const match = matchElastically(ink, reference.shape);
  const distance = Math.sqrt(histogramDistance * match.error);
  const lengthRatio = ink.length / reference.shape.length;
  return { reference, histogramDistance, match, distance, lengthRatio };
}

function rankReferences(
  ink: Shape,
  references: Reference[],
  count: number,
  maximumDistance = Infinity,
): Comparison[] {
  return shortlistReferences(ink, references, count, maximumDistance)
    .map(candidate => compareCandidate(ink, candidate))
    .sort((first, second) => first.distance - second.distance);
}

/** Compares `ink` with the canonical `glyph`, with its faulty variants and with other glyphs. */
export function recognizeShape(ink: Shape, glyph: string): Recognition {
  const references = getAcceptedReferences(glyph);
  const [expected] = rankReferences(ink, references, EXPECTED_CANDIDATE_COUNT);
  const bound = SHORTLIST_RATIO * expected.histogramDistance;
  const [competitor] = rankReferences(
    ink,
    getCompetitorReferences(glyph),
    COMPETITOR_CANDIDATE_COUNT,
    bound,
  );
  const faultyBound = Math.min(
    bound,
    FAULTY_SHORTLIST_RATIO * (competitor?.histogramDistance ?? Infinity),
  );
  const [faulty] = rankReferences(
    ink,
    getFaultyReferences(glyph),
    FAULTY_CANDIDATE_COUNT,
    faultyBound,
  );
  return { ink, template: references[0].shape, expected, competitor, faulty };
}

/** Returns the match of the ink to the displayed template. */
export function matchTemplate({ ink, template, expected }: Recognition): ElasticMatch {
  return expected.reference.shape === template ? expected.match : matchElastically(ink, template);
}
