import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { gradeDrawing } from '../handwriting/gradeDrawing';

/** Returns the parts of the template of `glyph` that `otherGlyph` does not have. */
export function findDistinctiveStrokes(glyph: string, otherGlyph: string): Stroke[] {
  const { strokes } = getStrokeTemplate(glyph);
  return gradeDrawing({ glyph: otherGlyph, strokes, mode: 'free', strictness: 'normal' }).overlay
    .strayStrokes;
}
