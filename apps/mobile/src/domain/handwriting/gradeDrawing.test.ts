import fc from 'fast-check';

import { createRandomSource } from '../../../../../tools/handwriting/random';
import {
  simulateFinger,
  transformStrokes,
} from '../../../../../tools/handwriting/simulatedWriting';
import {
  createPolyline,
  getStrokes,
  GLYPHS,
  GRADER_SETTINGS,
} from '../../../test/fixtures/handwritingFixtures';
import type { Stroke } from '../../data/strokes/types';
import { divideStroke, reverseStroke, truncateStrokes } from './geometry';
import { gradeDrawing, prepareGrader } from './gradeDrawing';
import { computeOverlapScore } from './overlapScore';
import type { Strictness } from './types';

function splitStroke(stroke: Stroke): Stroke[] {
  const index = Math.round(stroke.length / 3);
  return [stroke.slice(0, index + 1), stroke.slice(index, 2 * index + 1), stroke.slice(2 * index)];
}

beforeAll(prepareGrader);

describe.each(GRADER_SETTINGS)('gradeDrawing in %s mode on %s', (mode, strictness) => {
  const gradeStrokes = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode, strictness });

  it('gives every template a score of 1', () => {
    expect(GLYPHS.filter(glyph => gradeStrokes(glyph, getStrokes(glyph)).score !== 1)).toEqual([]);
  });

  it('accepts a tap for the dot U+0E3A', () => {
    expect(gradeStrokes('ฺ', [getStrokes('ฺ')[0].slice(0, 1)]).isCorrect).toBe(true);
  });

  it('accepts a letter with an accidental tap beside it', () => {
    expect(gradeStrokes('ก', [[{ x: 0.95, y: 0.05 }], ...getStrokes('ก')])).toMatchObject({
      isCorrect: true,
      tips: [],
    });
  });

  it('ignores an accidental touch that slid', () => {
    const strokes = [createPolyline([0.9, 0.05, 0.915, 0.06]), ...getStrokes('ก')];
    expect(gradeStrokes('ก', strokes)).toMatchObject({ isCorrect: true, tips: [] });
  });

  it('accepts เ with a head that is not closed', () => {
    const strokes = truncateStrokes(getStrokes('เ').map(reverseStroke), 0.87);
    expect(gradeStrokes('เ', strokes).isCorrect).toBe(true);
  });

  it('accepts เ◌ะ without a pen lift inside ะ', () => {
    const [left, upper, lower] = getStrokes('เ◌ะ');
    expect(gradeStrokes('เ◌ะ', [left, [...upper, ...lower]]).isCorrect).toBe(true);
  });

  it.each(['ล', 'ฏ', 'ษ', '◌ำ', 'ฦๅ', 'เ◌อ', 'เ◌ียะ', 'เ◌ือะ'])(
    'gives %s the same score whatever the order, direction and count of its strokes',
    glyph => {
      const strokes = simulateFinger(getStrokes(glyph), createRandomSource(31), 0.025);
      const fragments = strokes
        .flatMap(splitStroke)
        .map((stroke, index) => (index % 2 === 0 ? reverseStroke(stroke) : stroke))
        .reverse();
      const { score } = gradeStrokes(glyph, strokes);
      expect(gradeStrokes(glyph, fragments)).toMatchObject({ score, isCorrect: true });
    },
  );

  it('accepts a letter that was drawn twice', () => {
    expect(gradeStrokes('ก', [...getStrokes('ก'), ...getStrokes('ก')]).isCorrect).toBe(true);
  });

  it('accepts a letter of 10,000 points', () => {
    expect(gradeStrokes('ฒ', [divideStroke(getStrokes('ฒ')[0], 9999)]).score).toBe(1);
  });

  it('fails strokes that oscillate so regularly that smoothing reduces them to a point', () => {
    const stroke = Array.from({ length: 201 }, (_, index) => ({ x: 0.5, y: index % 2 }));
    expect(gradeStrokes('ก', [stroke, stroke]).score).toBe(0);
  });

  it('ignores points that are not finite', () => {
    const stroke = [{ x: NaN, y: 0 }, ...getStrokes('ก')[0], { x: 0, y: Infinity }];
    expect(gradeStrokes('ก', [stroke]).score).toBe(1);
  });

  it('returns a consistent grade with a finite overlay for any ink', () => {
    const coordinate = fc.oneof(
      fc.double({ min: -1, max: 2 }),
      fc.nat(100).map(value => value / 100),
    );
    const strokes = fc.array(fc.array(fc.record({ x: coordinate, y: coordinate })));
    const property = fc.property(fc.constantFrom(...GLYPHS), strokes, (glyph, ink) => {
      const { score, isCorrect, fault, overlay } = gradeStrokes(glyph, ink);
      expect(score >= 0 && score <= 1).toBe(true);
      expect(isCorrect).toBe(score >= (strictness === 'lenient' ? 0.55 : 0.7));
      expect(fault === null).toBe(isCorrect);
      expect(
        Object.values(overlay)
          .flat(2)
          .every(({ x, y }) => Number.isFinite(x + y)),
      ).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('gradeDrawing in trace mode', () => {
  const strokes = transformStrokes(getStrokes('ก'), { scaleX: 1.12, scaleY: 1, offsetX: 0.03 });

  it('scores the ink where it lies', () => {
    const { score } = gradeDrawing({ glyph: 'ก', strokes, mode: 'trace', strictness: 'normal' });
    expect(score).toBe(computeOverlapScore(strokes, getStrokes('ก')));
  });

  it.each<[Strictness, unknown]>([
    ['lenient', null],
    ['normal', { kind: 'offShape' }],
  ])('applies the %s threshold to a trace with one leg off the outline', (strictness, fault) => {
    expect(gradeDrawing({ glyph: 'ก', strokes, mode: 'trace', strictness }).fault).toEqual(fault);
  });
});

describe('gradeDrawing in free mode', () => {
  const gradeStrokes = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode: 'free', strictness: 'normal' });

  it('accepts a letter that runs off the canvas', () => {
    expect(
      gradeStrokes('ม', transformStrokes(getStrokes('ม'), { offsetX: 0.4, offsetY: -0.3 })).score,
    ).toBe(1);
  });

  it.each([
    ['า', 'ๅ'],
    ['ๅ', '◌า'],
    ['ํ', '๐'],
    ['๐', 'ํ'],
    ['อ', '◌อ'],
  ])('accepts %s for %s, which differs only by size or position', (written, expected) => {
    expect(gradeStrokes(expected, getStrokes(written)).isCorrect).toBe(true);
  });

  it.each([-0.2, 0.2])(
    'accepts ◌ิ rotated by %d radians, although it is almost symmetric',
    rotation => {
      expect(gradeStrokes('◌ิ', transformStrokes(getStrokes('◌ิ'), { rotation })).fault).toBeNull();
    },
  );

  it('gives an imperfect letter the same score whatever the direction and the stroke count', () => {
    const [stroke] = transformStrokes(getStrokes('ล'), { scaleX: 0.6, scaleY: 1, rotation: 0.3 });
    const { score } = gradeStrokes('ล', [stroke]);
    expect(score).toBeGreaterThan(0.7);
    expect(gradeStrokes('ล', [[...stroke].reverse()]).score).toBeCloseTo(score, 5);
    expect(gradeStrokes('ล', [stroke.slice(60), stroke.slice(0, 61)]).score).toBeCloseTo(score, 5);
  });

  it('accepts the parts of a vowel form in any order', () => {
    expect(gradeStrokes('เ◌ือะ', [...getStrokes('เ◌ือะ')].reverse()).score).toBe(1);
  });

  it('fails a vowel form whose parts have changed sides', () => {
    const [left, right] = getStrokes('เ◌า');
    const strokes = [
      ...transformStrokes([left], { offsetX: 0.7 }),
      ...transformStrokes([right], { offsetX: -0.6 }),
    ];
    expect(gradeStrokes('เ◌า', strokes).score).toBe(0);
  });

  it('throws for a glyph without a template', () => {
    expect(() => gradeStrokes('A', [])).toThrow('No stroke template for glyph "A"');
  });
});
