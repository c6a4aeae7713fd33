import type { Point, Stroke } from '../../data/strokes/types';
import { smoothStrokes } from './cleanInk';
import { computeFrame, type Frame, normalizeStrokes } from './frame';
import { divideStroke, mapPoints, measureStrokeLength, measureTotalLength } from './geometry';
import { computeHistogram } from './histogram';

/** Matching time grows with the square of this count. */
const MAXIMUM_SAMPLE_COUNT = 52;
const MINIMUM_SAMPLE_STEP = 0.28;

export interface Sample extends Point {
  strokeIndex: number;
  /** The writing direction in radians, clockwise from the x axis. */
  angle: number;
  /** The unit vector of twice the angle, which is the same for both writing directions. */
  orientationX: number;
  orientationY: number;
}

/** A description of strokes that is independent of their position, size and slant. */
export interface Shape {
  frame: Frame;
  /** The smoothed strokes. These, `length` and `samples` are in normalized coordinates. */
  strokes: Stroke[];
  length: number;
  samples: Sample[];
  histogram: Float64Array;
}

function sampleStroke(stroke: Stroke, strokeIndex: number, step: number): Sample[] {
  const sampleCount = Math.max(1, Math.round(measureStrokeLength(stroke) / step));
  const points = divideStroke(stroke, 2 * sampleCount);
  const samples: Sample[] = [];
  for (let index = 1; index < points.length; index += 2) {
    const previous = points[index - 1];
    const next = points[index + 1];
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
    samples.push({
      x: points[index].x,
      y: points[index].y,
      strokeIndex,
      angle,
      orientationX: Math.cos(2 * angle),
      orientationY: Math.sin(2 * angle),
    });
  }
  return samples;
}

function describeNormalizedStrokes(strokes: Stroke[], frame: Frame): Shape {
  const length = measureTotalLength(strokes);
  const step = Math.max(MINIMUM_SAMPLE_STEP, length / MAXIMUM_SAMPLE_COUNT);
  const samples = strokes.flatMap((stroke, index) => sampleStroke(stroke, index, step));
  return { frame, strokes, length, samples, histogram: computeHistogram(samples) };
}

/** `strokes` must not be empty. */
export function describeShape(strokes: Stroke[]): Shape {
  const smoothedStrokes = smoothStrokes(strokes);
  const frame = computeFrame(smoothedStrokes);
  return describeNormalizedStrokes(normalizeStrokes(smoothedStrokes, frame), frame);
}

/** Negates one normalized coordinate. This is faster than describing the mirrored strokes. */
export function mirrorShape({ strokes, frame }: Shape, coordinate: 'x' | 'y'): Shape {
  const mirrorPoint = ({ x, y }: Point): Point =>
    coordinate === 'x' ? { x: -x, y } : { x, y: -y };
  return describeNormalizedStrokes(mapPoints(strokes, mirrorPoint), {
    ...frame,
    slant: -frame.slant,
  });
}
