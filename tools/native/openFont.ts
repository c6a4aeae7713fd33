import fs from 'node:fs';
import { create as createFont, type Font } from 'fontkit';

export function openFont(fontPath: string): Font {
  const font = createFont(fs.readFileSync(fontPath));
  if ('fonts' in font) {
    throw new Error(`${fontPath} is a font collection; expected a single font.`);
  }
  return font;
}
