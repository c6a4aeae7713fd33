import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import uniqWith from 'lodash/uniqWith';

import { type Bounds, measureBounds } from '../../data/strokes/glyphShapes';
import type { Stroke } from '../../data/strokes/types';
import { smoothStrokes } from './cleanInk';
import { measureTotalLength } from './geometry';

// Writers keep the size of a component more faithfully than its position.
const POSITION_WEIGHT = 0.4;
const LENGTH_WEIGHT = 0.5;
/** Exceeds the cost of any non-empty group. */
const EMPTY_GROUP_COST = 100;
/** Hill climbing takes cubic time, so more strokes than this keep their initial assignment. */
const MAXIMUM_SEARCH_STROKE_COUNT = 16;

/** The bounding box and length of some strokes, relative to the whole drawing's center and length. */
interface Summary extends Bounds {
  length: number;
}

function mergeSummaries(first: Summary, second: Summary): Summary {
  return {
    minX: Math.min(first.minX, second.minX),
    maxX: Math.max(first.maxX, second.maxX),
    minY: Math.min(first.minY, second.minY),
    maxY: Math.max(first.maxY, second.maxY),
    length: first.length + second.length,
  };
}

function summarizeGroups(groups: Stroke[][]): Summary[] {
  const summaries = groups.map(strokes => ({
    ...measureBounds(strokes),
    length: measureTotalLength(smoothStrokes(strokes)),
  }));
  const total = summaries.reduce(mergeSummaries);
  const centerX = (total.minX + total.maxX) / 2;
  const centerY = (total.minY + total.maxY) / 2;
  return summaries.map(({ minX, maxX, minY, maxY, length }) => ({
    minX: (minX - centerX) / total.length,
    maxX: (maxX - centerX) / total.length,
    minY: (minY - centerY) / total.length,
    maxY: (maxY - centerY) / total.length,
    length: length / total.length,
  }));
}

function compareSummaries(first: Summary, second: Summary): number {
  const left = first.minX - second.minX;
  const right = first.maxX - second.maxX;
  const top = first.minY - second.minY;
  const bottom = first.maxY - second.maxY;
  return (
    POSITION_WEIGHT * (((left + right) / 2) ** 2 + ((top + bottom) / 2) ** 2) +
    LENGTH_WEIGHT * (first.length - second.length) ** 2 +
    (right - left) ** 2 +
    (bottom - top) ** 2
  );
}

/** Returns how far `stroke` extends beyond the bounding box of `target`. */
function measureOverflow(stroke: Summary, target: Summary): number {
  const { minX, maxX, minY, maxY } = mergeSummaries(stroke, target);
  return target.minX - minX + (maxX - target.maxX) + (target.minY - minY) + (maxY - target.maxY);
}

/** `assignment` holds the index of a target for each stroke. */
function computeCost(assignment: number[], strokes: Summary[], targets: Summary[]): number {
  const groups: (Summary | undefined)[] = [];
  assignment.forEach((targetIndex, index) => {
    const group = groups[targetIndex];
    groups[targetIndex] = group ? mergeSummaries(group, strokes[index]) : strokes[index];
  });
  return targets.reduce((cost, target, index) => {
    const group = groups[index];
    return cost + (group ? compareSummaries(group, target) : EMPTY_GROUP_COST);
  }, 0);
}

/** Returns the assignments that move one stroke, or exchange the strokes of two targets. */
function listNeighbors(assignment: number[], targetCount: number): number[][] {
  const neighbors: number[][] = [];
  for (let target = 0; target < targetCount; target++) {
    assignment.forEach((_, movedIndex) => {
      neighbors.push(assignment.map((current, index) => (index === movedIndex ? target : current)));
    });
    for (let other = 0; other < target; other++) {
      const exchanges = { [target]: other, [other]: target };
      neighbors.push(assignment.map(current => exchanges[current] ?? current));
    }
  }
  return neighbors;
}

function findMinimumIndex(values: number[]): number {
  return values.indexOf(Math.min(...values));
}

/**
 * Partitions `strokes` into one group for each of `targetGroups`, by hill climbing on position and
 * size. The order in which the strokes were written has no effect. A group can be empty.
 */
export function assignStrokes(strokes: Stroke[], targetGroups: Stroke[][]): Stroke[][] {
  const summaries = summarizeGroups(strokes.map(stroke => [stroke]));
  const targets = summarizeGroups(targetGroups);
  const selectMinimumCost = (options: number[][]): number[] =>
    options[findMinimumIndex(options.map(option => computeCost(option, summaries, targets)))];
  const improveAssignment = (current: number[]): number[] => {
    const best = selectMinimumCost([current, ...listNeighbors(current, targets.length)]);
    return best === current ? current : improveAssignment(best);
  };
  // Similarity initializes complete components well, and containment their fragments.
  const initialAssignments = uniqWith(
    [compareSummaries, measureOverflow].map(compare =>
      summaries.map(summary => findMinimumIndex(targets.map(target => compare(summary, target)))),
    ),
    isEqual,
  );
  const assignment = selectMinimumCost(
    strokes.length > MAXIMUM_SEARCH_STROKE_COUNT
      ? initialAssignments
      : initialAssignments.map(improveAssignment),
  );
  return range(targets.length).map(target =>
    strokes.filter((_, index) => assignment[index] === target),
  );
}
