import memoize from 'lodash/memoize';

import { CONSONANT_DEFINITIONS } from './consonantDefinitions';
import { DIGIT_DEFINITIONS } from './digitDefinitions';
import { samplePath } from './samplePath';
import { SIGN_DEFINITIONS } from './signDefinitions';
import type { GlyphDefinition, Stroke } from './types';
import { VOWEL_DEFINITIONS } from './vowelDefinitions';

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** The sampled strokes of one code point, in font units with y pointing up. */
interface GlyphShape {
  strokes: Stroke[];
  bounds: Bounds;
}

export const GLYPH_DEFINITIONS: Record<string, GlyphDefinition> = {
  ...CONSONANT_DEFINITIONS,
  ...VOWEL_DEFINITIONS,
  ...SIGN_DEFINITIONS,
  ...DIGIT_DEFINITIONS,
};

export function measureBounds(strokes: Stroke[]): Bounds {
  let minX = Infinity;
  let maxX = -Infinity;
  let minY = Infinity;
  let maxY = -Infinity;
  for (const stroke of strokes) {
    for (const { x, y } of stroke) {
      minX = x < minX ? x : minX;
      maxX = x > maxX ? x : maxX;
      minY = y < minY ? y : minY;
      maxY = y > maxY ? y : maxY;
    }
  }
  return { minX, maxX, minY, maxY };
}

export const getGlyphShape = memoize((codePoint: string): GlyphShape => {
  const strokes = GLYPH_DEFINITIONS[codePoint].paths.map(samplePath);
  return { strokes, bounds: measureBounds(strokes) };
});
