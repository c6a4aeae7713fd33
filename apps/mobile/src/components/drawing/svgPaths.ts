import { isCombiningMark } from '@akson/thai';
import clamp from 'lodash/clamp';
import type { Point, Stroke, StrokeTemplate } from '../../data/strokes/types';

/** The side of the SVG view box that shows the unit square. */
export const VIEW_SIZE = 100;

/** The width of a model letter's outline, relative to the ink. */
export const OUTLINE_WIDTH_RATIO = 2;

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${(x * VIEW_SIZE).toFixed(2)} ${(y * VIEW_SIZE).toFixed(2)}`;
}

/** Curves through the midpoints of the segments, which rounds the corners of sampled input. */
export function formatCurve(previous: Point, current: Point): string {
  'worklet';
  const midpoint = { x: (previous.x + current.x) / 2, y: (previous.y + current.y) / 2 };
  return `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
}

/** The extra hundredth gives a tap a length, without which Android draws no cap. */
export function formatEnd(point: Point): string {
  'worklet';
  return `L${formatPoint(point)}h0.01`;
}

export function toSvgPath(strokes: Stroke[]): string {
  return strokes
    .map(stroke => {
      const curves = stroke.slice(1).map((point, index) => formatCurve(stroke[index], point));
      return `M${formatPoint(stroke[0])}${curves.join('')}${formatEnd(stroke[stroke.length - 1])}`;
    })
    .join('');
}

/** In view box units. A compound vowel has small heads, which thick ink would fill. */
export function getInkWidth({ baselineY, bodyHeightY, parts }: StrokeTemplate): number {
  const isEnlargedMark = parts.length === 1 && isCombiningMark(parts[0].codePoint);
  return isEnlargedMark ? 3.5 : clamp((baselineY - bodyHeightY) * 6, 2, 4);
}
