import range from 'lodash/range';

import type { Stroke } from '../../data/strokes/types';

// Longer zigzags and spirals have more ink than any glyph, and fail by their length.
const ZIGZAG_SEGMENT_COUNTS = [3, 4, 5, 6];
const SPIRAL_TURN_COUNTS = [2.5, 2.75];
const SPIRAL_POINT_COUNT = 48;

/** Returns the zigzag running across and down, each starting from either side. */
function createZigzags(segmentCount: number): Stroke[] {
  return [0, 1].flatMap(phase => {
    const zigzag = range(segmentCount + 1).map(index => ({
      x: index / segmentCount,
      y: (index + phase) % 2,
    }));
    return [zigzag, zigzag.map(({ x, y }) => ({ x: y, y: x }))];
  });
}

/** Returns the spiral and its reflections in both axes. */
function createSpirals(turnCount: number): Stroke[] {
  const spiral = range(SPIRAL_POINT_COUNT + 1).map(radius => {
    const angle = (2 * Math.PI * turnCount * radius) / SPIRAL_POINT_COUNT;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
  return [-1, 1].flatMap(signX =>
    [-1, 1].map(signY => spiral.map(({ x, y }) => ({ x: signX * x, y: signY * y }))),
  );
}

/** Returns the scribbles that are near enough to some glyph to pass without a competitor. */
export function createScribbleForms(): Stroke[][] {
  const strokes = [
    ...ZIGZAG_SEGMENT_COUNTS.flatMap(createZigzags),
    ...SPIRAL_TURN_COUNTS.flatMap(createSpirals),
  ];
  return strokes.map(stroke => [stroke]);
}

/** Returns a square, a triangle and a diagonal cross, which would otherwise pass for บ, ฎ and ซ. */
export function createGeometricForms(): Stroke[][] {
  const [topLeft, topCenter, topRight] = [0, 0.5, 1].map(x => ({ x, y: 0 }));
  const [bottomLeft, bottomRight] = [0, 1].map(x => ({ x, y: 1 }));
  return [
    [[topLeft, topRight, bottomRight, bottomLeft, topLeft]],
    [[topCenter, bottomRight, bottomLeft, topCenter]],
    [
      [topLeft, bottomRight],
      [topRight, bottomLeft],
    ],
  ];
}
