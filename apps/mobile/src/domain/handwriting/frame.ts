import type { Point, Stroke } from '../../data/strokes/types';
import { mapPoints } from './geometry';

/** Keeps a thin shape such as a straight stroke from being stretched into a square. */
const MINIMUM_ASPECT_RATIO = 0.4;
/** 1 normalizes the aspect ratio away and 0.5 preserves it. */
const ASPECT_NORMALIZATION = 0.7;
/** The fraction of the estimated slant that is removed. */
const SLANT_NORMALIZATION = 0.7;
/** Pulls the slant of a shape with few upright segments toward 0. */
const SLANT_REGULARIZATION = 0.05;

/** The position, size and slant of a shape. Normalized coordinates are in standard deviations. */
export interface Frame {
  center: Point;
  scaleX: number;
  scaleY: number;
  /** The change of x per unit of y along an upright stroke. */
  slant: number;
}

/** Statistics of the points of a set of strokes, weighted by arc length. */
interface Moments {
  center: Point;
  varianceX: number;
  varianceY: number;
  covariance: number;
  slant: number;
}

function computeMoments(strokes: Stroke[]): Moments {
  const sums = { length: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0, uprightX: 0, uprightY: 0 };
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index++) {
      const start = stroke[index - 1];
      const deltaX = stroke[index].x - start.x;
      const deltaY = stroke[index].y - start.y;
      const x = start.x + deltaX / 2;
      const y = start.y + deltaY / 2;
      const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY) + Number.EPSILON;
      // An odd power ignores the writing direction, and a high one ignores diagonals.
      const uprightWeight = (deltaY / length) ** 5;
      sums.length += length;
      sums.x += length * x;
      sums.y += length * y;
      sums.xx += length * x * x;
      sums.yy += length * y * y;
      sums.xy += length * x * y;
      sums.uprightX += uprightWeight * deltaX;
      sums.uprightY += uprightWeight * deltaY;
    }
  }
  const center = { x: sums.x / sums.length, y: sums.y / sums.length };
  return {
    center,
    varianceX: sums.xx / sums.length - center.x * center.x,
    varianceY: sums.yy / sums.length - center.y * center.y,
    covariance: sums.xy / sums.length - center.x * center.y,
    slant:
      (SLANT_NORMALIZATION * sums.uprightX) / (sums.uprightY + SLANT_REGULARIZATION * sums.length),
  };
}

function computeDeviation(variance: number): number {
  return Math.sqrt(Math.max(variance, Number.EPSILON));
}

/** `strokes` must consist of short segments, since each is represented by its midpoint. */
export function computeFrame(strokes: Stroke[]): Frame {
  const { center, varianceX, varianceY, covariance, slant } = computeMoments(strokes);
  const deviationX = computeDeviation(varianceX - 2 * slant * covariance + slant ** 2 * varianceY);
  const deviationY = computeDeviation(varianceY);
  const width = Math.max(deviationX, MINIMUM_ASPECT_RATIO * deviationY);
  const height = Math.max(deviationY, MINIMUM_ASPECT_RATIO * deviationX);
  const stretch = (width / height) ** ASPECT_NORMALIZATION;
  return { center, scaleX: height * stretch, scaleY: width / stretch, slant };
}

export function normalizeStrokes(strokes: Stroke[], frame: Frame): Stroke[] {
  const { center, scaleX, scaleY, slant } = frame;
  return mapPoints(strokes, ({ x, y }) => ({
    x: (x - center.x - slant * (y - center.y)) / scaleX,
    y: (y - center.y) / scaleY,
  }));
}

export function denormalizeStrokes(strokes: Stroke[], frame: Frame): Stroke[] {
  const { center, scaleX, scaleY, slant } = frame;
  return mapPoints(strokes, ({ x, y }) => ({
    x: center.x + x * scaleX + slant * y * scaleY,
    y: center.y + y * scaleY,
  }));
}

/** Applies the affine transform that takes `source` to `target`. */
export function reframeStrokes(strokes: Stroke[], source: Frame, target: Frame): Stroke[] {
  return denormalizeStrokes(normalizeStrokes(strokes, source), target);
}
