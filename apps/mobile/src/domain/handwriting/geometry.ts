import { measureBounds } from '../../data/strokes/glyphShapes';
import type { Point, Stroke } from '../../data/strokes/types';

/** Avoids `Math.hypot`, which is slow on Hermes. */
export function measureDistance(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function measureStrokeLength(stroke: Stroke): number {
  let length = 0;
  for (let index = 1; index < stroke.length; index++) {
    length += measureDistance(stroke[index - 1], stroke[index]);
  }
  return length;
}

export function measureTotalLength(strokes: Stroke[]): number {
  return strokes.reduce((length, stroke) => length + measureStrokeLength(stroke), 0);
}

/** Returns the longer side of the bounding box. */
export function measureExtent(strokes: Stroke[]): number {
  const { minX, maxX, minY, maxY } = measureBounds(strokes);
  return Math.max(maxX - minX, maxY - minY);
}

export function mapPoints(strokes: Stroke[], transformPoint: (point: Point) => Point): Stroke[] {
  return strokes.map(stroke => stroke.map(transformPoint));
}

export function reverseStroke(stroke: Stroke): Stroke {
  return stroke.slice().reverse();
}

/** Returns the center of the bounding box. */
export function findCenter(strokes: Stroke[]): Point {
  const { minX, maxX, minY, maxY } = measureBounds(strokes);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function centerStrokesOn(strokes: Stroke[], targetStrokes: Stroke[]): Stroke[] {
  const source = findCenter(strokes);
  const target = findCenter(targetStrokes);
  return mapPoints(strokes, ({ x, y }) => ({
    x: x + target.x - source.x,
    y: y + target.y - source.y,
  }));
}

/** Returns `segmentCount + 1` points at equal arc-length steps, including both endpoints. */
export function divideStroke(stroke: Stroke, segmentCount: number): Stroke {
  const step = measureStrokeLength(stroke) / segmentCount;
  const points = [stroke[0]];
  let offset = step;
  for (let index = 1; index < stroke.length; index++) {
    const start = stroke[index - 1];
    const deltaX = stroke[index].x - start.x;
    const deltaY = stroke[index].y - start.y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    for (; offset < length && points.length < segmentCount; offset += step) {
      const fraction = offset / length;
      points.push({ x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
    }
    offset -= length;
  }
  while (points.length <= segmentCount) {
    points.push(stroke[stroke.length - 1]);
  }
  return points;
}

/** Divides each stroke into equal segments no longer than `maximumStep`. */
export function resampleStrokes(strokes: Stroke[], maximumStep: number): Stroke[] {
  return strokes.map(stroke =>
    divideStroke(stroke, Math.ceil(measureStrokeLength(stroke) / maximumStep) || 1),
  );
}

/** Returns the first `fraction` of the total length of `strokes`, in writing order. */
export function truncateStrokes(strokes: Stroke[], fraction: number): Stroke[] {
  let remainingLength = fraction * measureTotalLength(strokes);
  const truncatedStrokes = strokes.map(stroke =>
    stroke.filter((point, index) => {
      remainingLength -= measureDistance(stroke[Math.max(0, index - 1)], point);
      return remainingLength >= 0;
    }),
  );
  return truncatedStrokes.filter(stroke => stroke.length > 1);
}
