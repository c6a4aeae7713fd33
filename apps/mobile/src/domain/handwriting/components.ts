import memoize from 'lodash/memoize';

import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { smoothStrokes } from './cleanInk';
import { computeFrame, type Frame } from './frame';
import { getCanonicalGlyph } from './references';

/** Code points whose strokes do not touch, with the code point that each stroke is shaped like. */
const STROKE_GLYPHS: Record<string, string[] | undefined> = {
  ะ: ['ั', 'ั'],
  แ: ['เ', 'เ'],
  ำ: ['ํ', 'า'],
};

/** Strokes of a template that are aligned and recognized together. */
export interface Component {
  /** The canonical glyph that has the shape of these strokes. */
  glyph: string;
  /** Indices into the template's strokes. `strokes` and `frame` are in its coordinates. */
  strokeIndices: number[];
  strokes: Stroke[];
  frame: Frame;
}

function createComponent(templateGlyph: string, glyph: string, strokeIndices: number[]): Component {
  const strokes = strokeIndices.map(index => getStrokeTemplate(templateGlyph).strokes[index]);
  return { glyph, strokeIndices, strokes, frame: computeFrame(smoothStrokes(strokes)) };
}

export const getWholeComponent = memoize((templateGlyph: string): Component => {
  const strokeIndices = getStrokeTemplate(templateGlyph).strokes.map((_, index) => index);
  return createComponent(templateGlyph, getCanonicalGlyph(templateGlyph), strokeIndices);
});

/** Returns the shapes that a writer positions and sizes independently, in writing order. */
export const getSeparateComponents = memoize((templateGlyph: string): Component[] =>
  getStrokeTemplate(templateGlyph).parts.flatMap(
    ({ codePoint, strokeIndices }) =>
      STROKE_GLYPHS[codePoint]?.map((glyph, index) =>
        createComponent(templateGlyph, glyph, [strokeIndices[index]]),
      ) ?? createComponent(templateGlyph, codePoint, strokeIndices),
  ),
);
