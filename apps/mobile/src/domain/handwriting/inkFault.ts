import { measureBounds } from '../../data/strokes/glyphShapes';
import type { Stroke } from '../../data/strokes/types';
import { measureExtent } from './geometry';
import type { DrawingFault } from './types';

/** Ink smaller than this fraction of the canvas is a dot. */
const MINIMUM_SHAPE_EXTENT = 0.04;
const MAXIMUM_STROKE_COUNT = 60;
// Ink with a smaller ratio of height to width is a horizontal line.
const MINIMUM_SHAPE_HEIGHT_RATIO = 0.15;
const MINIMUM_DOT_HEIGHT_RATIO = 0.5;

function isDot(strokes: Stroke[]): boolean {
  return measureExtent(strokes) < MINIMUM_SHAPE_EXTENT;
}

function measureHeightRatio(strokes: Stroke[]): number {
  const { minX, maxX, minY, maxY } = measureBounds(strokes);
  return (maxY - minY) / (maxX - minX);
}

/** Returns the fault of ink that is offered as a dot but cannot be one. */
export function findDotFault(strokes: Stroke[]): DrawingFault | null {
  const isLine = !isDot(strokes) && measureHeightRatio(strokes) < MINIMUM_DOT_HEIGHT_RATIO;
  return isLine ? { kind: 'offShape' } : null;
}

/** Returns the fault of ink that cannot have the shape of any glyph. */
export function findInkFault(strokes: Stroke[]): DrawingFault | null {
  if (strokes.length > MAXIMUM_STROKE_COUNT) {
    return { kind: 'scribble' };
  }
  const isTooShort =
    strokes.length === 0 ||
    isDot(strokes) ||
    measureHeightRatio(strokes) < MINIMUM_SHAPE_HEIGHT_RATIO;
  return isTooShort ? { kind: 'unfinished' } : null;
}
