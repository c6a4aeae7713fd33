import type { Point, Stroke } from '../strokes/types';
import { CONSONANT_FORMS } from './consonantForms';
import { DIGIT_FORMS } from './digitForms';
import { VOWEL_AND_MARK_FORMS } from './vowelAndMarkForms';

function parsePoint(text: string): Point {
  const [x, y] = text.split(',');
  return { x: Number(x), y: Number(y) };
}

/**
 * Returns the everyday shapes of `glyph` that are accepted besides its stroke template. They
 * are never displayed. A form is a list of polylines separated by " | ", in writing order, each
 * a list of "x,y" vertices from 0 to about 100, with y pointing down.
 */
export function getHandwrittenForms(glyph: string): Stroke[][] {
  const forms = CONSONANT_FORMS[glyph] ?? DIGIT_FORMS[glyph] ?? VOWEL_AND_MARK_FORMS[glyph] ?? [];
  return forms.map(form => form.split(' | ').map(stroke => stroke.split(' ').map(parsePoint)));
}
