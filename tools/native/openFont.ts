import { openSync, type Font } from 'fontkit';

export function openFont(fontPath: string): Font {
  const font = openSync(fontPath);
  if ('fonts' in font) {
    throw new Error(`${fontPath} is a font collection; expected a single font.`);
  }
  return font;
}
