import path from 'node:path';
import { PALETTES } from '../../../apps/mobile/src/theme/tokens';
import { openFont } from '../openFont';
import { NODE_MODULES_DIRECTORY } from '../projectPaths';

/** Filled paths on a square canvas, back to front. */
export interface VectorImage {
  size: number;
  layers: { pathData: string; color: string }[];
}

const LOGO_CODE_POINT = 0x0e01;
const LOGO_FONT_PATH = '@expo-google-fonts/sarabun/600SemiBold/Sarabun_600SemiBold.ttf';
const GLYPH_HEIGHT_RATIO = 0.52;
const CORNER_RADIUS_RATIO = 0.225;

/** In points. The tile fits inside the 192-point circle that masks Android's splash icon. */
export const SPLASH_LOGO_SIZE = 112;

/** The letter ก at the centre of the canvas, in proportion to a tile of `tileSize`. */
export function createGlyphImage(size: number, tileSize = size): VectorImage {
  const font = openFont(path.join(NODE_MODULES_DIRECTORY, LOGO_FONT_PATH));
  const { path: outline, bbox } = font.glyphForCodePoint(LOGO_CODE_POINT);
  const scale = (tileSize * GLYPH_HEIGHT_RATIO) / bbox.height;
  const pathData = outline
    .translate(-(bbox.minX + bbox.maxX) / 2, -(bbox.minY + bbox.maxY) / 2)
    .scale(scale, -scale)
    .translate(size / 2, size / 2)
    .toSVG();
  return { size, layers: [{ pathData, color: PALETTES.light['on-brand'] }] };
}

export function createBackgroundImage(size: number): VectorImage {
  return { size, layers: [{ pathData: `M0 0H${size}V${size}H0Z`, color: PALETTES.light.brand }] };
}

/** A full-bleed icon, for stores and launchers that apply their own mask. */
export function createSquareLogo(size: number): VectorImage {
  return {
    size,
    layers: [...createBackgroundImage(size).layers, ...createGlyphImage(size).layers],
  };
}

export function createRoundedLogo(size: number, tileSize = size): VectorImage {
  const radius = Math.round(tileSize * CORNER_RADIUS_RATIO);
  const edgeLength = tileSize - 2 * radius;
  const margin = (size - tileSize) / 2;
  const arc = `a${radius} ${radius} 0 0 1`;
  const pathData = [
    `M${margin + radius} ${margin}`,
    `h${edgeLength}${arc} ${radius} ${radius}`,
    `v${edgeLength}${arc} ${-radius} ${radius}`,
    `h${-edgeLength}${arc} ${-radius} ${-radius}`,
    `v${-edgeLength}${arc} ${radius} ${-radius}Z`,
  ].join('');
  const tile = { pathData, color: PALETTES.light.brand };
  return { size, layers: [tile, ...createGlyphImage(size, tileSize).layers] };
}
