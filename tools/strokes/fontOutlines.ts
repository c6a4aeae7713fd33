import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { TEMPLATE_CODE_POINTS } from '../../apps/mobile/src/data/strokes';

const FONT_PATH = require.resolve('@expo-google-fonts/sarabun/400Regular/Sarabun_400Regular.ttf');

/** SVG path data in font units, by code point. */
export type FontOutlines = Record<string, string>;

export function readFontOutlines(): FontOutlines {
  const font = createFont(readFileSync(FONT_PATH)) as Font;
  return Object.fromEntries(
    TEMPLATE_CODE_POINTS.map(codePoint => [
      codePoint,
      font.glyphForCodePoint(codePoint.charCodeAt(0)).path.toSVG(),
    ]),
  );
}
