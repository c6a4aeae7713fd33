import { computeGlyphLayout } from '../../apps/mobile/src/data/strokes/glyphLayout';
import type { Stroke } from '../../apps/mobile/src/data/strokes/types';
import type { FontOutlines } from './fontOutlines';

/** Draws Sarabun's outlines for `glyph` in the coordinates of its template. */
export function renderFontGlyph(glyph: string, outlines: FontOutlines, color: string): string {
  return computeGlyphLayout(glyph)
    .placements.map(({ codePoint, origin, scale }) => {
      const transform = `translate(${origin.x} ${origin.y}) scale(${scale} ${-scale})`;
      return `<path d="${outlines[codePoint]}" transform="${transform}" fill="${color}"/>`;
    })
    .join('');
}

export function renderStrokes(strokes: Stroke[], color: string, width: number): string {
  const path = strokes
    .map(stroke => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .join('');
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Builds an SVG document from `cells`, each drawn in a unit square that is `cellSize` pixels wide. */
export function renderGrid(cells: string[], columnCount: number, cellSize: number): Buffer {
  const rowCount = Math.ceil(cells.length / columnCount);
  const viewports = cells.map(
    (cell, index) =>
      `<svg x="${index % columnCount}" y="${Math.floor(index / columnCount)}"
        width="1" height="1">${cell}</svg>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${columnCount} ${rowCount}"
      width="${columnCount * cellSize}" height="${rowCount * cellSize}">
      <rect width="${columnCount}" height="${rowCount}" fill="white"/>${viewports.join('')}
    </svg>`,
  );
}
