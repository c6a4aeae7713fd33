import { joinStrokes } from './joinStrokes';

const LEFT = { x: 0, y: 0 };
const CENTER = { x: 0.5, y: 0 };
const RIGHT = { x: 1, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

describe('joinStrokes', () => {
  it('reverses a stroke whose end meets the end of another', () => {
    expect(
      joinStrokes([
        [LEFT, CENTER],
        [RIGHT, CENTER],
      ]),
    ).toEqual([[LEFT, CENTER, CENTER, RIGHT]]);
  });

  it('prepends a later stroke that ends at the start of an earlier one', () => {
    expect(
      joinStrokes([
        [CENTER, RIGHT],
        [LEFT, CENTER],
      ]),
    ).toEqual([[LEFT, CENTER, CENTER, RIGHT]]);
  });

  it('joins a cycle into one stroke', () => {
    expect(
      joinStrokes([
        [LEFT, RIGHT],
        [RIGHT, BOTTOM, LEFT],
      ]),
    ).toEqual([[LEFT, RIGHT, RIGHT, BOTTOM, LEFT]]);
  });

  it.each([
    [0.03, 1],
    [0.05, 2],
  ])('turns two strokes with a gap of %d into %d', (gap, strokeCount) => {
    expect(
      joinStrokes([
        [LEFT, CENTER],
        [{ x: 0.5 + gap, y: 0 }, RIGHT],
      ]),
    ).toHaveLength(strokeCount);
  });

  it('leaves three strokes that meet at one point separate', () => {
    const strokes = [LEFT, RIGHT, BOTTOM].map(start => [start, CENTER]);
    expect(joinStrokes(strokes)).toEqual(strokes);
  });
});
