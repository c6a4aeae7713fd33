import type { Point, Stroke } from '../strokes/types';
import { CONSONANT_FORMS } from './consonantForms';
import { DIGIT_FORMS } from './digitForms';

/** Maps coordinates of 0–100 onto the central 80% of the unit square, like a stroke template. */
const COORDINATE_SCALE = 0.008;
const MARGIN = 0.1;

function parsePoint(text: string): Point {
  const [x, y] = text.split(',');
  return { x: MARGIN + Number(x) * COORDINATE_SCALE, y: MARGIN + Number(y) * COORDINATE_SCALE };
}

/**
 * Returns the everyday shapes of `glyph` that free draw accepts besides its stroke template. They
 * are never displayed. A form is a list of polylines separated by " | ", in writing order, each
 * a list of "x,y" vertices from 0 to about 100, with y pointing down.
 */
export function getHandwrittenForms(glyph: string): Stroke[][] {
  const forms = CONSONANT_FORMS[glyph] ?? DIGIT_FORMS[glyph] ?? [];
  return forms.map(form => form.split(' | ').map(stroke => stroke.split(' ').map(parsePoint)));
}
