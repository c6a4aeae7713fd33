import type { Point, Stroke } from '../../data/strokes/types';

const GRID_SIZE = 64;
const DILATION_RADIUS = 3;
const STEPS_PER_CELL = 2;
/** Bounds the step count of a segment that extends far outside the grid. */
const MAXIMUM_SEGMENT_LENGTH = 2;

export interface Raster {
  /** The row-major index of each cell that a stroke passes through. */
  cells: number[];
  /** The cells dilated along rows only. `isCellCovered` completes the square along columns. */
  rowDilatedMask: Uint8Array;
}

/** A coordinate outside 0–1 falls into the nearest border cell. */
function quantizeCoordinate(coordinate: number): number {
  if (coordinate < 0) {
    return 0;
  }
  return coordinate < 1 ? Math.floor(coordinate * GRID_SIZE) : GRID_SIZE - 1;
}

export function rasterizeStrokes(strokes: Stroke[]): Raster {
  const cells: number[] = [];
  const occupiedMask = new Uint8Array(GRID_SIZE * GRID_SIZE);
  const rowDilatedMask = new Uint8Array(GRID_SIZE * GRID_SIZE);
  const markCell = (x: number, y: number): void => {
    const rowStart = quantizeCoordinate(y) * GRID_SIZE;
    const cell = rowStart + quantizeCoordinate(x);
    if (occupiedMask[cell] === 0) {
      occupiedMask[cell] = 1;
      cells.push(cell);
      const end = Math.min(rowStart + GRID_SIZE, cell + DILATION_RADIUS + 1);
      rowDilatedMask.fill(1, Math.max(rowStart, cell - DILATION_RADIUS), end);
    }
  };
  for (const stroke of strokes) {
    stroke.forEach(({ x, y }, index) => {
      markCell(x, y);
      const next = stroke[index + 1] ?? stroke[index];
      const deltaX = next.x - x;
      const deltaY = next.y - y;
      const length = Math.min(Math.hypot(deltaX, deltaY), MAXIMUM_SEGMENT_LENGTH);
      const stepCount = Math.ceil(length * GRID_SIZE * STEPS_PER_CELL);
      for (let step = 1; step < stepCount; step++) {
        markCell(x + (deltaX * step) / stepCount, y + (deltaY * step) / stepCount);
      }
    });
  }
  return { cells, rowDilatedMask };
}

function isCellCovered(cell: number, { rowDilatedMask }: Raster): boolean {
  for (let offset = 0; offset <= DILATION_RADIUS * GRID_SIZE; offset += GRID_SIZE) {
    if (rowDilatedMask[cell - offset] === 1 || rowDilatedMask[cell + offset] === 1) {
      return true;
    }
  }
  return false;
}

/** Returns whether `point` lies inside the dilation of `raster`. */
export function isPointCovered({ x, y }: Point, raster: Raster): boolean {
  return isCellCovered(quantizeCoordinate(y) * GRID_SIZE + quantizeCoordinate(x), raster);
}

/** Returns the share of the cells of `source` that lie inside the dilation of `target`. */
function computeCoverage(source: Raster, target: Raster): number {
  const coveredCount = source.cells.filter(cell => isCellCovered(cell, target)).length;
  return coveredCount / Math.max(source.cells.length, 1);
}

/** Returns the overlap of `ink` with `template` times the coverage of `template` by `ink`. */
export function computeOverlapScore(ink: Stroke[], template: Stroke[]): number {
  const inkRaster = rasterizeStrokes(ink);
  const templateRaster = rasterizeStrokes(template);
  return computeCoverage(inkRaster, templateRaster) * computeCoverage(templateRaster, inkRaster);
}
