import { measureBounds } from '../../data/strokes/glyphShapes';
import type { Stroke } from '../../data/strokes/types';
import { measureExtent } from './geometry';
import type { DrawingFault } from './types';

/** Ink smaller than this fraction of the canvas is a dot. */
const MINIMUM_SHAPE_EXTENT = 0.04;
const MAXIMUM_STROKE_COUNT = 60;
/** The flattest glyph, U+0E34, has a height of 0.44 times its width. */
const MINIMUM_HEIGHT_RATIO = 0.15;

function isHorizontalLine(strokes: Stroke[]): boolean {
  const { minX, maxX, minY, maxY } = measureBounds(strokes);
  const width = maxX - minX;
  return width >= MINIMUM_SHAPE_EXTENT && maxY - minY < MINIMUM_HEIGHT_RATIO * width;
}

/** Returns the fault of ink that is offered as a dot but cannot be one. */
export function findDotFault(strokes: Stroke[]): DrawingFault | null {
  return isHorizontalLine(strokes) ? { kind: 'offShape' } : null;
}

/** Returns the fault of ink that cannot have the shape of any glyph. */
export function findInkFault(strokes: Stroke[]): DrawingFault | null {
  if (strokes.length > MAXIMUM_STROKE_COUNT) {
    return { kind: 'scribble' };
  }
  const isTooShort = strokes.length === 0 || measureExtent(strokes) < MINIMUM_SHAPE_EXTENT;
  return isTooShort || isHorizontalLine(strokes) ? { kind: 'unfinished' } : null;
}
