import memoize from 'lodash/memoize';

import { computeGlyphLayout, findCombiningMark, type Placement } from './glyphLayout';
import { getGlyphShape, GLYPH_DEFINITIONS } from './glyphShapes';
import type { Stroke, StrokeTemplate, TemplatePart } from './types';

/** The assigned code points of the Thai block, in Unicode order. */
export const TEMPLATE_CODE_POINTS: string[] = Object.keys(GLYPH_DEFINITIONS).sort();

/** The traditional vowel forms, in school order. */
export const VOWEL_FORM_GLYPHS: string[] = [
  '◌ะ ◌า ◌ิ ◌ี ◌ึ ◌ื ◌ุ ◌ู',
  'เ◌ะ เ◌ แ◌ะ แ◌ โ◌ะ โ◌ เ◌าะ ◌อ เ◌อะ เ◌อ',
  'เ◌ียะ เ◌ีย เ◌ือะ เ◌ือ ◌ัวะ ◌ัว',
  '◌ำ ใ◌ ไ◌ เ◌า ฤ ฤๅ ฦ ฦๅ',
].flatMap(group => group.split(' '));

function transformStrokes({ codePoint, origin, scale }: Placement): Stroke[] {
  return getGlyphShape(codePoint).strokes.map(stroke =>
    stroke.map(point => ({ x: origin.x + scale * point.x, y: origin.y - scale * point.y })),
  );
}

function buildPart(codePoint: string, firstStrokeIndex: number): TemplatePart {
  const { paths, firstLoop, disputedStrokeIndices = [] } = GLYPH_DEFINITIONS[codePoint];
  return {
    codePoint,
    strokeIndices: paths.map((_, index) => firstStrokeIndex + index),
    firstLoop,
    disputedStrokeIndices: disputedStrokeIndices.map(index => firstStrokeIndex + index),
    // Where schools disagree on pen lifts, the definition is the form with the most strokes.
    maximumStrokeCount: paths.length,
  };
}

export function hasStrokeTemplate(glyph: string): boolean {
  return (
    TEMPLATE_CODE_POINTS.includes(findCombiningMark(glyph) ?? glyph) ||
    VOWEL_FORM_GLYPHS.includes(glyph)
  );
}

/**
 * Returns the template of a code point, a vowel form, or ◌ followed by a combining mark.
 * It is sampled on first use and shared between callers, which must not mutate it.
 */
export const getStrokeTemplate: (glyph: string) => StrokeTemplate = memoize((glyph: string) => {
  if (!hasStrokeTemplate(glyph)) {
    throw new Error(`No stroke template for glyph "${glyph}"`);
  }
  const { placements, baselineY, bodyHeightY, placeholder } = computeGlyphLayout(glyph);
  const strokes: Stroke[] = [];
  const parts: TemplatePart[] = [];
  for (const placement of placements) {
    parts.push(buildPart(placement.codePoint, strokes.length));
    strokes.push(...transformStrokes(placement));
  }
  return { glyph, strokes, parts, baselineY, bodyHeightY, placeholder };
});
