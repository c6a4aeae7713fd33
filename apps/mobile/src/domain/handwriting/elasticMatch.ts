import type { Point, Stroke } from '../../data/strokes/types';
import { mapPoints, resampleStrokes } from './geometry';
import type { Sample, Shape } from './shape';

/** The cost of a difference in orientation, relative to a squared normalized distance. */
const ORIENTATION_WEIGHT = 0.1;
/** The normalized radius over which displacements are averaged. A smaller one is more lenient. */
const WARP_RADIUS = 2;
/** Compensates for averaging with samples that already lie on the reference. */
const WARP_GAIN = 1.4;
/** The normalized distance between the points of aligned strokes. */
const ALIGNMENT_STEP = 0.25;

/** The nearest sample of the other shape, by position and orientation. */
interface Correspondence {
  index: number;
  cost: number;
}

interface Correspondences {
  /** One entry for each sample of the ink. */
  forward: Correspondence[];
  /** One entry for each sample of the reference. */
  backward: Correspondence[];
}

/** An ink sample with the sum and count of the offsets to its corresponding reference samples. */
interface ControlPoint extends Point {
  offsetX: number;
  offsetY: number;
  count: number;
}

/** A smooth warp of the ink toward a reference, and the correspondences after it. */
export interface ElasticMatch extends Correspondences {
  controlPoints: ControlPoint[];
  /** The warped position of each ink sample. */
  positions: Point[];
  /** How far the ink lies from the reference. */
  strayError: number;
  /** How far the reference lies from the ink. */
  missingError: number;
  error: number;
}

function findCorrespondences(
  ink: Sample[],
  positions: Point[],
  reference: Sample[],
): Correspondences {
  const backward = reference.map(() => ({ index: 0, cost: Infinity }));
  const forward: Correspondence[] = [];
  const referenceCount = reference.length;
  for (let inkIndex = 0; inkIndex < ink.length; inkIndex++) {
    const { x, y } = positions[inkIndex];
    const { orientationX, orientationY } = ink[inkIndex];
    let nearestIndex = 0;
    let minimumCost = Infinity;
    for (let index = 0; index < referenceCount; index++) {
      const sample = reference[index];
      const reverse = backward[index];
      const deltaX = x - sample.x;
      const deltaY = y - sample.y;
      let cost = deltaX * deltaX + deltaY * deltaY;
      if (cost >= minimumCost && cost >= reverse.cost) {
        continue;
      }
      const turnX = orientationX - sample.orientationX;
      const turnY = orientationY - sample.orientationY;
      cost += ORIENTATION_WEIGHT * (turnX * turnX + turnY * turnY);
      if (cost < minimumCost) {
        minimumCost = cost;
        nearestIndex = index;
      }
      if (cost < reverse.cost) {
        reverse.cost = cost;
        reverse.index = inkIndex;
      }
    }
    forward.push({ index: nearestIndex, cost: minimumCost });
  }
  return { forward, backward };
}

function computeControlPoints(
  positions: Point[],
  reference: Sample[],
  { forward, backward }: Correspondences,
): ControlPoint[] {
  const controlPoints = positions.map(({ x, y }) => ({ x, y, offsetX: 0, offsetY: 0, count: 0 }));
  const addOffset = (controlPoint: ControlPoint, target: Point): void => {
    controlPoint.offsetX += target.x - controlPoint.x;
    controlPoint.offsetY += target.y - controlPoint.y;
    controlPoint.count++;
  };
  forward.forEach(({ index }, inkIndex) => addOffset(controlPoints[inkIndex], reference[index]));
  backward.forEach(({ index }, referenceIndex) =>
    addOffset(controlPoints[index], reference[referenceIndex]),
  );
  return controlPoints;
}

function warpPoint({ x, y }: Point, controlPoints: ControlPoint[]): Point {
  const squaredRadius = WARP_RADIUS * WARP_RADIUS;
  let offsetX = 0;
  let offsetY = 0;
  let totalWeight = Number.EPSILON;
  for (let index = controlPoints.length - 1; index >= 0; index--) {
    const controlPoint = controlPoints[index];
    const deltaX = x - controlPoint.x;
    const deltaY = y - controlPoint.y;
    const proximity = squaredRadius - deltaX * deltaX - deltaY * deltaY;
    if (proximity > 0) {
      const weight = proximity * proximity;
      offsetX += weight * controlPoint.offsetX;
      offsetY += weight * controlPoint.offsetY;
      totalWeight += weight * controlPoint.count;
    }
  }
  const scale = WARP_GAIN / totalWeight;
  return { x: x + scale * offsetX, y: y + scale * offsetY };
}

/** Returns the cubic mean of the distances, which one differing section raises sharply. */
function computeError(correspondences: Correspondence[]): number {
  const total = correspondences.reduce((sum, { cost }) => sum + cost * Math.sqrt(cost), 0);
  return Math.cbrt(total / correspondences.length);
}

/** Warps once only: further iterations absorb the small differences between look-alikes. */
export function matchElastically(ink: Shape, reference: Shape): ElasticMatch {
  const initialCorrespondences = findCorrespondences(ink.samples, ink.samples, reference.samples);
  const controlPoints = computeControlPoints(
    ink.samples,
    reference.samples,
    initialCorrespondences,
  );
  const positions = ink.samples.map(sample => warpPoint(sample, controlPoints));
  const { forward, backward } = findCorrespondences(ink.samples, positions, reference.samples);
  const strayError = computeError(forward);
  const missingError = computeError(backward);
  const error = Math.cbrt((strayError ** 3 + missingError ** 3) / 2);
  return { controlPoints, positions, forward, backward, strayError, missingError, error };
}

/** Returns the strokes of `ink` after the warp of `match` and one more, for scoring. */
export function alignStrokes(ink: Shape, reference: Shape, match: ElasticMatch): Stroke[] {
  const refinement = computeControlPoints(match.positions, reference.samples, match);
  return mapPoints(resampleStrokes(ink.strokes, ALIGNMENT_STEP), point =>
    warpPoint(warpPoint(point, match.controlPoints), refinement),
  );
}
