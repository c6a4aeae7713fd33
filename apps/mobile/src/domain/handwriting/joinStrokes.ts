import type { Point, Stroke } from '../../data/strokes/types';
import { measureDistance, measureExtent, reverseStroke } from './geometry';

/** The widest gap that is closed, as a fraction of the extent of the ink. */
const MAXIMUM_GAP = 0.04;

/** Returns the index of the only point that is nearest to `points[index]`, within `maximumGap`. */
function findNearestIndex(points: Point[], index: number, maximumGap: number): number | null {
  const distances = points.map(point => measureDistance(point, points[index]));
  distances[index] = Infinity;
  const gap = Math.min(...distances);
  const nearestIndex = distances.indexOf(gap);
  return gap <= maximumGap && nearestIndex === distances.lastIndexOf(gap) ? nearestIndex : null;
}

/** Pairs mutual nearest neighbors, so that the order of `points` has no effect. */
function findPartnerIndices(points: Point[], maximumGap: number): (number | null)[] {
  const nearestIndices = points.map((_, index) => findNearestIndex(points, index, maximumGap));
  return nearestIndices.map((nearestIndex, index) =>
    nearestIndex !== null && nearestIndices[nearestIndex] === index ? nearestIndex : null,
  );
}

/**
 * Concatenates strokes whose endpoints meet, reversing them where necessary, so that pen lifts
 * have no effect on the score.
 */
export function joinStrokes(strokes: Stroke[]): Stroke[] {
  const strokeCount = strokes.length;
  const directedStrokes = [...strokes, ...strokes.map(reverseStroke)];
  const partnerIndices = findPartnerIndices(
    directedStrokes.map(([start]) => start),
    MAXIMUM_GAP * measureExtent(strokes),
  );
  const visitedIndices = new Set<number>();
  const collectPoints = (index: number | null): Point[] => {
    if (index === null || visitedIndices.has(index)) {
      return [];
    }
    const reversedIndex = (index + strokeCount) % directedStrokes.length;
    visitedIndices.add(index).add(reversedIndex);
    return directedStrokes[index].concat(collectPoints(partnerIndices[reversedIndex]));
  };
  return strokes
    .map((_, index) => {
      const followingPoints = collectPoints(index);
      return reverseStroke(collectPoints(partnerIndices[index])).concat(followingPoints);
    })
    .filter(stroke => stroke.length > 0);
}
