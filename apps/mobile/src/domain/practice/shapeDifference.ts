import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { getStrokeTemplate } from '../../data/strokes';
import { getGlyphShape } from '../../data/strokes/glyphShapes';
import type { Point, Stroke } from '../../data/strokes/types';
import { resampleStrokes } from '../handwriting/geometry';

// Distances are in font units, in which all letters share one scale and baseline.
const OFFSETS = range(-180, 181, 20);
const ALIGNMENT_STEP = 150;
const COMPARISON_STEP = 25;
const MINIMUM_DISTANCE = 22;
/** A run is kept only if it strays at least this share of the furthest distance. */
const PEAK_RATIO = 0.45;

function measureNearestDistances(points: Point[], targets: Point[]): number[] {
  return points.map(({ x, y }) => {
    let nearestSquare = Infinity;
    for (let index = 0; index < targets.length; index++) {
      const deltaX = targets[index].x - x;
      const deltaY = targets[index].y - y;
      const square = deltaX * deltaX + deltaY * deltaY;
      nearestSquare = square < nearestSquare ? square : nearestSquare;
    }
    return Math.sqrt(nearestSquare);
  });
}

function translatePoints(points: Point[], offsetX: number): Point[] {
  return points.map(({ x, y }) => ({ x: x + offsetX, y }));
}

/** Slides `otherStrokes` along the baseline to where most of them lie on `strokes`. */
function alignPoints(strokes: Stroke[], otherStrokes: Stroke[]): Point[] {
  const points = resampleStrokes(strokes, ALIGNMENT_STEP).flat();
  const otherPoints = resampleStrokes(otherStrokes, COMPARISON_STEP).flat();
  // The square root favours an exact overlap of most points over a near miss of all.
  const measureCost = (targets: Point[]): number =>
    sum(measureNearestDistances(points, targets).map(Math.sqrt));
  return (
    minBy(
      OFFSETS.map(offset => translatePoints(otherPoints, offset)),
      measureCost,
    ) ?? otherPoints
  );
}

function listDistantRuns(stroke: Stroke, distances: number[], minimumPeak: number): Stroke[] {
  const runs: Stroke[] = [];
  let startIndex = 0;
  for (let index = 0; index <= stroke.length; index++) {
    if (index === stroke.length || distances[index] < MINIMUM_DISTANCE) {
      if (distances.slice(startIndex, index).some(distance => distance >= minimumPeak)) {
        runs.push(stroke.slice(startIndex, index));
      }
      startIndex = index + 1;
    }
  }
  return runs;
}

/** Returns the parts of the template of `glyph` that `otherGlyph` does not have. */
export function findDistinctiveStrokes(glyph: string, otherGlyph: string): Stroke[] {
  const { strokes, parts } = getStrokeTemplate(glyph);
  const otherCodePoints = getStrokeTemplate(otherGlyph).parts.map(part => part.codePoint);
  if (parts.length > 1 || otherCodePoints.length > 1) {
    return parts
      .filter(part => !otherCodePoints.includes(part.codePoint))
      .flatMap(part => part.strokeIndices.map(index => strokes[index]));
  }
  // A shape has the same points as its template, before scaling.
  const shape = getGlyphShape(parts[0].codePoint).strokes;
  const otherPoints = alignPoints(shape, getGlyphShape(otherCodePoints[0]).strokes);
  const distances = shape.map(stroke => measureNearestDistances(stroke, otherPoints));
  const otherDistances = measureNearestDistances(
    otherPoints,
    resampleStrokes(shape, COMPARISON_STEP).flat(),
  );
  const minimumPeak = PEAK_RATIO * Math.max(...distances.flat(), ...otherDistances);
  return strokes.flatMap((stroke, index) => listDistantRuns(stroke, distances[index], minimumPeak));
}
