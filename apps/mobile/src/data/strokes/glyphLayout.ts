import { type Bounds, getGlyphShape, measureBounds } from './glyphShapes';
import type { Point, StrokeTemplate } from './types';

export const PLACEHOLDER = '◌';
const COMBINING_MARK_PATTERN = /^◌?([\u0E31\u0E34-\u0E3A\u0E47-\u0E4E])$/;

// In font units.
const BODY_HEIGHT = 576;
/** Ink is thinner than the font, so the ruled lines move inward to touch it. */
const RULED_LINE_INSET = 12;
const PART_GAP = 120;
const PLACEHOLDER_RADIUS = 150;
const PLACEHOLDER_BOUNDS: Bounds = {
  minX: 0,
  maxX: 2 * PLACEHOLDER_RADIUS,
  minY: BODY_HEIGHT / 2 - PLACEHOLDER_RADIUS,
  maxY: BODY_HEIGHT / 2 + PLACEHOLDER_RADIUS,
};

// In fractions of the unit square.
const GLYPH_EXTENT = 0.8;
const COMPOUND_WIDTH = 0.88;
const MARK_WIDTH = 0.76;
const MARK_HEIGHT = 0.46;
const MARK_GAP = 0.08;
const MARK_PLACEHOLDER_RADIUS = 0.11;
const UPPER_MARK_LINES = { bodyHeightY: 0.64, baselineY: 0.92 };
const LOWER_MARK_LINES = { bodyHeightY: 0.08, baselineY: 0.36 };
/** Prevents the dot of U+0E3A from being enlarged into a ring. */
const MAXIMUM_MARK_SCALE = 0.0024;

/** Maps a code point's font units to the unit square: `origin + scale × (x, −y)`. */
export interface Placement {
  codePoint: string;
  origin: Point;
  scale: number;
}

interface GlyphLayout extends Pick<StrokeTemplate, 'baselineY' | 'bodyHeightY' | 'placeholder'> {
  placements: Placement[];
}

interface RowItem {
  codePoint: string;
  offsetX: number;
  bounds: Bounds;
}

/** Returns the mark if `glyph` is one combining mark, with or without a leading placeholder. */
export function findCombiningMark(glyph: string): string | undefined {
  return COMBINING_MARK_PATTERN.exec(glyph)?.[1];
}

function computeMarkLayout(codePoint: string): GlyphLayout {
  const { minX, maxX, minY, maxY } = getGlyphShape(codePoint).bounds;
  const scale = Math.min(
    MARK_WIDTH / (maxX - minX),
    MARK_HEIGHT / (maxY - minY),
    MAXIMUM_MARK_SCALE,
  );
  const isUpperMark = minY > 0;
  const { baselineY, bodyHeightY } = isUpperMark ? UPPER_MARK_LINES : LOWER_MARK_LINES;
  const origin = {
    x: 0.5 - (scale * (minX + maxX)) / 2,
    y: isUpperMark ? bodyHeightY - MARK_GAP + scale * minY : baselineY + MARK_GAP + scale * maxY,
  };
  const center = { x: 0.5, y: (baselineY + bodyHeightY) / 2 };
  return {
    placements: [{ codePoint, origin, scale }],
    baselineY,
    bodyHeightY,
    placeholder: { center, radius: MARK_PLACEHOLDER_RADIUS },
  };
}

/** Ignores ink above the body, so that the circle of ำ and the top of โ overhang the placeholder. */
function measureSpacingBounds(codePoint: string, bounds: Bounds): Bounds {
  if (bounds.maxY <= BODY_HEIGHT) {
    return bounds;
  }
  const { strokes } = getGlyphShape(codePoint);
  return measureBounds(strokes.map(stroke => stroke.filter(point => point.y <= BODY_HEIGHT)));
}

/** Positions code points from left to right in font units. A mark is centered over the placeholder. */
function arrangeRow(glyph: string): RowItem[] {
  let cursorX = 0;
  return Array.from(glyph, codePoint => {
    const bounds = codePoint === PLACEHOLDER ? PLACEHOLDER_BOUNDS : getGlyphShape(codePoint).bounds;
    if (findCombiningMark(codePoint)) {
      const centerX = cursorX - PART_GAP - PLACEHOLDER_RADIUS;
      return { codePoint, bounds, offsetX: centerX - (bounds.minX + bounds.maxX) / 2 };
    }
    const { minX, maxX } = measureSpacingBounds(codePoint, bounds);
    const offsetX = cursorX - minX;
    cursorX = offsetX + maxX + PART_GAP;
    return { codePoint, bounds, offsetX };
  });
}

function computeRowLayout(glyph: string): GlyphLayout {
  const items = arrangeRow(glyph);
  const { minX, maxX, minY, maxY } = measureBounds(
    items.map(({ bounds, offsetX }) => [
      { x: bounds.minX + offsetX, y: bounds.minY },
      { x: bounds.maxX + offsetX, y: bounds.maxY },
    ]),
  );
  const width = items.length > 1 ? COMPOUND_WIDTH : GLYPH_EXTENT;
  const scale = Math.min(width / (maxX - minX), GLYPH_EXTENT / (maxY - minY));
  const originY = 0.5 + (scale * (minY + maxY)) / 2;
  const placements = items.map(({ codePoint, offsetX }) => ({
    codePoint,
    origin: { x: 0.5 + scale * (offsetX - (minX + maxX) / 2), y: originY },
    scale,
  }));
  const placeholder = placements.find(({ codePoint }) => codePoint === PLACEHOLDER);
  return {
    placements: placements.filter(placement => placement !== placeholder),
    baselineY: originY - scale * RULED_LINE_INSET,
    bodyHeightY: originY - scale * (BODY_HEIGHT - RULED_LINE_INSET),
    placeholder: placeholder ? computePlaceholderCircle(placeholder) : null,
  };
}

function computePlaceholderCircle({ origin, scale }: Placement): GlyphLayout['placeholder'] {
  const radius = scale * PLACEHOLDER_RADIUS;
  return { center: { x: origin.x + radius, y: origin.y - (scale * BODY_HEIGHT) / 2 }, radius };
}

/** Fits the code points of `glyph` into the unit square. Placements are in writing order. */
export function computeGlyphLayout(glyph: string): GlyphLayout {
  const mark = findCombiningMark(glyph);
  return mark ? computeMarkLayout(mark) : computeRowLayout(glyph);
}
