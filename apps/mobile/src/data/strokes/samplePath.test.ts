import { samplePath } from './samplePath';

describe('samplePath', () => {
  it('subdivides long lines and keeps every corner', () => {
    expect(samplePath('M0 0 H80\n  V10 L70 -5')).toEqual([
      { x: 0, y: 0 },
      { x: 40, y: 0 },
      { x: 80, y: 0 },
      { x: 80, y: 10 },
      { x: 70, y: -5 },
    ]);
  });

  it('samples a cubic on its curve up to its end point', () => {
    // These control points describe the parabola y = x² / 300.
    const points = samplePath('M0 0 C100 0 200 100 300 300');
    expect(points).toHaveLength(19);
    expect(points[18]).toEqual({ x: 300, y: 300 });
    points.forEach(({ x, y }) => expect(y).toBeCloseTo((x * x) / 300));
  });

  it.each([
    [90, 100],
    [-90, -100],
  ])('ends an arc of %d degrees at y = %d', (degrees, expectedY) => {
    const points = samplePath(`M100 0 O0 0 ${degrees}`);
    expect(points[points.length - 1].y).toBeCloseTo(expectedY);
    points.forEach(({ x, y }) => expect(Math.hypot(x, y)).toBeCloseTo(100));
  });

  it.each(['Q1 2 3 4', 'C1 2 3 4'])('rejects the command "%s"', command => {
    expect(() => samplePath(`M0 0 ${command}`)).toThrow(
      `Unsupported path command or argument count: "${command}"`,
    );
  });
});
