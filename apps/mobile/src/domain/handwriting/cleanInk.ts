import max from 'lodash/max';

import type { Point, Stroke } from '../../data/strokes/types';
import { divideStroke, measureExtent, measureTotalLength, resampleStrokes } from './geometry';

/** A finger can leave the canvas, but no screen extends this many canvas widths from its origin. */
const MAXIMUM_COORDINATE = 8;
const MAXIMUM_STROKE_POINT_COUNT = 400;
/** As a fraction of the extent of the largest stroke. */
const MAXIMUM_TAP_EXTENT = 0.035;
/** The smoothing step, as a fraction of the extent of the ink. Larger values erase small notches. */
const SMOOTHING_STEP = 0.035;
const MAXIMUM_SMOOTHED_POINT_COUNT = 200;
const MAXIMUM_SMOOTHING_PASS_COUNT = 4;
/** A smoothing pass that keeps this fraction of the length found no jitter to remove. */
const CONVERGED_LENGTH_RATIO = 0.92;

/** False for NaN and infinite coordinates too. */
function isValidPoint({ x, y }: Point): boolean {
  return x * x + y * y < MAXIMUM_COORDINATE * MAXIMUM_COORDINATE;
}

/** Drops invalid points and empty strokes, and bounds the point count of each stroke. */
export function cleanInk(strokes: Stroke[]): Stroke[] {
  return strokes
    .map(stroke => stroke.filter(isValidPoint))
    .filter(stroke => stroke.length > 0)
    .map(stroke =>
      stroke.length > MAXIMUM_STROKE_POINT_COUNT
        ? divideStroke(stroke, MAXIMUM_STROKE_POINT_COUNT - 1)
        : stroke,
    );
}

/** Drops accidental touches, during which a finger can slide a little. */
export function removeTaps(strokes: Stroke[]): Stroke[] {
  const extents = strokes.map(stroke => measureExtent([stroke]));
  const tapExtent = MAXIMUM_TAP_EXTENT * (max(extents) ?? 0);
  return strokes.filter((_, index) => extents[index] > tapExtent);
}

function applyBinomialFilter(stroke: Stroke): Stroke {
  return stroke.map((point, index) => {
    if (index === 0 || index === stroke.length - 1) {
      return point;
    }
    const previous = stroke[index - 1];
    const next = stroke[index + 1];
    return {
      x: (previous.x + 2 * point.x + next.x) / 4,
      y: (previous.y + 2 * point.y + next.y) / 4,
    };
  });
}

/** Removes touch jitter, which would otherwise inflate the length and randomize the direction. */
export function smoothStrokes(strokes: Stroke[]): Stroke[] {
  const minimumStep = SMOOTHING_STEP * measureExtent(strokes);
  let smoothedStrokes = strokes;
  let length = measureTotalLength(strokes);
  for (let pass = 0; pass < MAXIMUM_SMOOTHING_PASS_COUNT; pass++) {
    const previousLength = length;
    const step = Math.max(minimumStep, length / MAXIMUM_SMOOTHED_POINT_COUNT);
    smoothedStrokes = resampleStrokes(smoothedStrokes, step).map(applyBinomialFilter);
    length = measureTotalLength(smoothedStrokes);
    if (length >= CONVERGED_LENGTH_RATIO * previousLength) {
      break;
    }
  }
  return smoothedStrokes;
}
