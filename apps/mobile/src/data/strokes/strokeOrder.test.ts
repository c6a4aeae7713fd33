import sum from 'lodash/sum';

import { getStrokeTemplate, TEMPLATE_CODE_POINTS } from './index';
import type { Point, Stroke } from './types';

const ANTICLOCKWISE_HEADS = [...'คฅฎฏผฝภยรวศอฮฦัะฯ๔๕๖๚๛'];
const CLOCKWISE_HEADS = [...'ขฃฆงจฉชซฌญฐฑฒณดตถทนบปพฟมลษสหฬฤเแโใไุู็้๊์ๆ๑๒๓๗๘๙'];
const HEADS = [...ANTICLOCKWISE_HEADS, ...CLOCKWISE_HEADS];

/** Returns the turn at each point of the first closed loop, in degrees clockwise on screen. */
function measureLoopTurns(stroke: Stroke): number[] {
  const [start] = stroke;
  const closingIndex = stroke.findIndex(
    ({ x, y }, index) => index > 0 && Math.hypot(x - start.x, y - start.y) < 0.001,
  );
  const headings = stroke
    .slice(1, closingIndex + 2)
    .map(
      ({ x, y }, index) => (Math.atan2(y - stroke[index].y, x - stroke[index].x) * 180) / Math.PI,
    );
  return headings.slice(1).map((heading, index) => ((heading - headings[index] + 540) % 360) - 180);
}

function getStartPoints(glyph: string): Point[] {
  return getStrokeTemplate(glyph).strokes.map(([start]) => start);
}

describe.each([
  ['clockwise', CLOCKWISE_HEADS, 1],
  ['anticlockwise', ANTICLOCKWISE_HEADS, -1],
])('%s heads', (direction, codePoints, expectedRevolutions) => {
  it.each(codePoints)('starts %s with one full turn in that direction', codePoint => {
    const { strokes, parts } = getStrokeTemplate(codePoint);
    expect(sum(measureLoopTurns(strokes[0])) / 360).toBeCloseTo(expectedRevolutions, 1);
    expect(parts[0].firstLoop).toBe(direction);
  });

  it.each(codePoints)('leaves the head of %s without a corner', codePoint => {
    const turns = measureLoopTurns(getStrokeTemplate(codePoint).strokes[0]);
    expect(Math.abs(turns[turns.length - 1])).toBeLessThan(10);
  });
});

describe('characters without a head', () => {
  it('declares a first loop for no other code point', () => {
    const looped = TEMPLATE_CODE_POINTS.filter(
      glyph => getStrokeTemplate(glyph).parts[0].firstLoop,
    );
    expect(looped).toEqual([...HEADS].sort());
  });

  it.each([
    ['ก', -1],
    ['ธ', 1],
    ['า', -1],
    ['ๅ', -1],
  ])('starts %s on the left with a y direction of %d', (glyph, expectedSign) => {
    const [start, next] = getStrokeTemplate(glyph).strokes[0];
    expect(start.x).toBeLessThan(0.4);
    expect(Math.sign(next.y - start.y)).toBe(expectedSign);
  });

  it.each(['◌ิ', '◌ี', '◌ึ', '◌ื'])('starts %s leftward from the right end of its base', glyph => {
    const [start, next] = getStrokeTemplate(glyph).strokes[0];
    expect(start.x).toBeGreaterThan(0.75);
    expect(start.x - next.x).toBeGreaterThan(Math.abs(next.y - start.y));
  });

  it('draws ◌่ downward', () => {
    const [start, next] = getStrokeTemplate('◌่').strokes[0];
    expect(next.y).toBeGreaterThan(start.y);
  });

  it('draws ๐ anticlockwise from the top', () => {
    const [stroke] = getStrokeTemplate('๐').strokes;
    expect(stroke[0].y).toBeLessThan(0.2);
    expect(sum(measureLoopTurns(stroke)) / 360).toBeCloseTo(-1, 1);
  });
});

describe('pen lifts', () => {
  it('uses more than one stroke only where a character has separate pieces', () => {
    const strokeCounts = TEMPLATE_CODE_POINTS.map(
      glyph => [glyph, getStartPoints(glyph).length] as const,
    );
    expect(Object.fromEntries(strokeCounts.filter(([, count]) => count > 1))).toEqual({
      ...Object.fromEntries([...'ญฐศษสะแำีึ๋๙๏๚'].map(glyph => [glyph, 2])),
      'ื': 3,
      '฿': 3,
    });
  });

  it.each([...'ญฐษะำ'])('starts the second stroke of %s below the first', glyph => {
    const [first, second] = getStartPoints(glyph);
    expect(second.y).toBeGreaterThan(first.y);
  });

  it('draws the left half of แ first', () => {
    const [first, second] = getStartPoints('แ');
    expect(second.x).toBeGreaterThan(first.x);
  });

  it.each([
    ['ศ', [1]],
    ['ส', [1]],
    ['◌ำ', [0]],
    ['◌๋', [0, 1]],
    ['◌ึ', [1]],
    ['๙', [1]],
  ])('marks the strokes of %s on which schools disagree', (glyph, expectedIndices) => {
    expect(getStrokeTemplate(glyph).parts[0].disputedStrokeIndices).toEqual(expectedIndices);
  });
});
