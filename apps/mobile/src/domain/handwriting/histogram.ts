import type { Point } from '../../data/strokes/types';

const GRID_SIZE = 4;
const ORIENTATION_COUNT = 4;
const BIN_COUNT = GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT;
/** The normalized coordinate of the centers of the outermost cells. */
const GRID_RADIUS = 1.4;
/** Keeps the upper neighbor of an interpolated position inside the grid. */
const MAXIMUM_GRID_POSITION = GRID_SIZE - 1 - 1e-9;

function computeGridPosition(coordinate: number): number {
  const position = ((coordinate + GRID_RADIUS) / (2 * GRID_RADIUS)) * (GRID_SIZE - 1);
  return Math.min(Math.max(position, 0), MAXIMUM_GRID_POSITION);
}

/**
 * Returns the square root of the share of `samples` in each bin of position and orientation,
 * with trilinear interpolation between bins.
 */
export function computeHistogram(samples: (Point & { angle: number })[]): Float64Array {
  const counts = new Float64Array(BIN_COUNT);
  for (const { x, y, angle } of samples) {
    const column = computeGridPosition(x);
    const row = computeGridPosition(y);
    const orientation = (angle / Math.PI + 1) * ORIENTATION_COUNT;
    const firstCell = Math.floor(row) * GRID_SIZE + Math.floor(column);
    const lowerBin = Math.floor(orientation) % ORIENTATION_COUNT;
    const upperBin = (lowerBin + 1) % ORIENTATION_COUNT;
    const upperWeight = orientation % 1;
    const rightWeight = column % 1;
    const bottomWeight = row % 1;
    const addToCell = (cell: number, weight: number): void => {
      counts[cell * ORIENTATION_COUNT + lowerBin] += weight * (1 - upperWeight);
      counts[cell * ORIENTATION_COUNT + upperBin] += weight * upperWeight;
    };
    addToCell(firstCell, (1 - rightWeight) * (1 - bottomWeight));
    addToCell(firstCell + 1, rightWeight * (1 - bottomWeight));
    addToCell(firstCell + GRID_SIZE, (1 - rightWeight) * bottomWeight);
    addToCell(firstCell + GRID_SIZE + 1, rightWeight * bottomWeight);
  }
  return counts.map(count => Math.sqrt(count / samples.length));
}

/** Returns the Euclidean distance, or Infinity as soon as it exceeds `maximumDistance`. */
export function compareHistograms(
  first: Float64Array,
  second: Float64Array,
  maximumDistance = Infinity,
): number {
  const maximumSum = maximumDistance * maximumDistance;
  let sum = 0;
  for (let index = BIN_COUNT - 1; index >= 0; index--) {
    const difference = first[index] - second[index];
    sum += difference * difference;
    if (sum > maximumSum) {
      return Infinity;
    }
  }
  return Math.sqrt(sum);
}
