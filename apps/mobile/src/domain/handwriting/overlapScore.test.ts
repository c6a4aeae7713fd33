import { computeOverlapScore } from './overlapScore';

const getCellCenter = (column: number, row: number) => ({
  x: (column + 0.5) / 64,
  y: (row + 0.5) / 64,
});

describe('computeOverlapScore', () => {
  it.each([
    [3, 3, 1],
    [-3, -3, 1],
    [4, 0, 0],
    [0, -4, 0],
  ])('scores a dot %d columns and %d rows from another %d', (columnOffset, rowOffset, score) => {
    expect(
      computeOverlapScore(
        [[getCellCenter(20 + columnOffset, 20 + rowOffset)]],
        [[getCellCenter(20, 20)]],
      ),
    ).toBe(score);
  });

  it('multiplies overlap by coverage', () => {
    const template = [getCellCenter(0, 10), getCellCenter(39, 10)];
    const ink = [getCellCenter(33, 10), getCellCenter(52, 10)];
    expect(computeOverlapScore([ink], [template])).toBe((10 / 20) * (10 / 40));
  });

  it('does not wrap the dilation around the edge of the grid', () => {
    expect(computeOverlapScore([[getCellCenter(63, 10)]], [[getCellCenter(0, 11)]])).toBe(0);
  });

  it('counts a point outside the canvas in the nearest border cell', () => {
    expect(computeOverlapScore([[{ x: 1.4, y: -0.2 }]], [[getCellCenter(63, 0)]])).toBe(1);
  });
});
