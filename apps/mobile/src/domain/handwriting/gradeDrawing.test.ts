import fc from 'fast-check';

import { transformStrokes } from '../../../../../tools/handwriting/simulatedWriting';
import { EVALUATION_GROUPS, getLookAlikes } from '../../../../../tools/handwriting/trials';
import { getStrokeTemplate, TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { divideStroke, truncateStrokes } from './geometry';
import { gradeDrawing, prepareGrader } from './gradeDrawing';
import { computeOverlapScore } from './overlapScore';
import type { DrawingMode, Strictness } from './types';

const GLYPHS = [...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS, '◌่', '◌๋'];
const LETTERS = TEMPLATE_CODE_POINTS.filter(glyph => /[ก-ฮ๐-๙]/.test(glyph));
const SETTINGS: [DrawingMode, Strictness][] = [
  ['trace', 'lenient'],
  ['trace', 'normal'],
  ['free', 'lenient'],
  ['free', 'normal'],
];

const getStrokes = (glyph: string) => getStrokeTemplate(glyph).strokes;

beforeAll(prepareGrader);

describe.each(SETTINGS)('gradeDrawing in %s mode on %s', (mode, strictness) => {
  const grade = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode, strictness });

  it('gives every template a score of 1', () => {
    expect(GLYPHS.filter(glyph => grade(glyph, getStrokes(glyph)).score !== 1)).toEqual([]);
  });

  it('scores a neat look-alike 0 and names it', () => {
    for (const glyph of EVALUATION_GROUPS.flat()) {
      for (const other of getLookAlikes(glyph)) {
        expect(grade(glyph, getStrokes(other))).toMatchObject({
          score: 0,
          fault: { kind: 'otherCharacter', glyph: other },
        });
      }
    }
  });

  it.each([
    ['level', 0.5],
    ['sloping', 0.65],
  ])('fails a %s horizontal line for every glyph', (_, endY) => {
    const line = [
      { x: 0.12, y: 0.5 },
      { x: 0.88, y: endY },
    ];
    expect(GLYPHS.filter(glyph => grade(glyph, [line]).isCorrect)).toEqual([]);
  });

  it('reports every letter that lacks its last quarter as unfinished', () => {
    const findFault = (glyph: string) =>
      grade(glyph, truncateStrokes(getStrokes(glyph), 0.75)).fault;
    expect(LETTERS.filter(glyph => findFault(glyph)?.kind !== 'unfinished')).toEqual([]);
  });

  it.each(['ก', 'ง', 'ร', '๒', 'เ◌า'])('scores a mirrored %s 0', glyph => {
    const strokes = transformStrokes(getStrokes(glyph), { scaleX: -1, scaleY: 1 });
    expect(grade(glyph, strokes)).toMatchObject({ score: 0, fault: { kind: 'mirrored' } });
  });

  it('scores a canvas that is filled in 0, as a scribble', () => {
    const zigzag = Array.from({ length: 20 }, (_, index) => ({
      x: 0.2 + 0.6 * (index % 2),
      y: index / 20,
    }));
    expect(grade('ฒ', [zigzag])).toMatchObject({ score: 0, fault: { kind: 'scribble' } });
  });

  it.each([
    ['แ◌ะ', 'เ◌ะ'],
    ['เ◌ีย', 'เ◌ือ'],
    ['ฦๅ', 'ฤๅ'],
  ])('names the vowel form %s when it is written for %s', (written, expected) => {
    expect(grade(expected, getStrokes(written)).fault).toEqual({
      kind: 'otherCharacter',
      glyph: written,
    });
  });

  it.each<[string, Stroke[]]>([
    ['no strokes', []],
    ['an empty stroke', [[]]],
    ['a dot', [[{ x: 0.5, y: 0.5 }]]],
  ])('reports %s as unfinished', (_, strokes) => {
    expect(grade('ก', strokes)).toMatchObject({ score: 0, fault: { kind: 'unfinished' } });
  });

  it('accepts a tap for the dot U+0E3A', () => {
    expect(grade('ฺ', [getStrokes('ฺ')[0].slice(0, 1)]).isCorrect).toBe(true);
  });

  it('accepts a letter with an accidental tap beside it', () => {
    expect(grade('ก', [[{ x: 0.95, y: 0.05 }], ...getStrokes('ก')])).toMatchObject({
      isCorrect: true,
      tips: [],
    });
  });

  it('accepts a letter that was gone over twice', () => {
    expect(grade('ก', [...getStrokes('ก'), ...getStrokes('ก')]).isCorrect).toBe(true);
  });

  it('accepts a letter of 10,000 points', () => {
    expect(grade('ฒ', [divideStroke(getStrokes('ฒ')[0], 9999)]).score).toBe(1);
  });

  it('fails strokes that oscillate so regularly that smoothing reduces them to a point', () => {
    const stroke = Array.from({ length: 201 }, (_, index) => ({ x: 0.5, y: index % 2 }));
    expect(grade('ก', [stroke, stroke]).score).toBe(0);
  });

  it('ignores points that are not finite', () => {
    const stroke = [{ x: NaN, y: 0 }, ...getStrokes('ก')[0], { x: 0, y: Infinity }];
    expect(grade('ก', [stroke]).score).toBe(1);
  });

  it('returns a consistent grade with a finite overlay for any ink', () => {
    const coordinate = fc.oneof(
      fc.double({ min: -1, max: 2 }),
      fc.nat(100).map(value => value / 100),
    );
    const strokes = fc.array(fc.array(fc.record({ x: coordinate, y: coordinate })));
    const property = fc.property(fc.constantFrom(...GLYPHS), strokes, (glyph, ink) => {
      const { score, isCorrect, fault, overlay } = grade(glyph, ink);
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
  const grade = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode: 'free', strictness: 'normal' });

  it('accepts a letter that runs off the canvas', () => {
    expect(
      grade('ม', transformStrokes(getStrokes('ม'), { offsetX: 0.4, offsetY: -0.3 })).score,
    ).toBe(1);
  });

  it.each([
    ['า', 'ๅ'],
    ['ๅ', '◌า'],
    ['ํ', '๐'],
    ['๐', 'ํ'],
    ['อ', '◌อ'],
  ])('accepts %s for %s, which differs only by size or position', (written, expected) => {
    expect(grade(expected, getStrokes(written)).isCorrect).toBe(true);
  });

  it('gives the same score whatever the direction and the stroke count', () => {
    const [stroke] = transformStrokes(getStrokes('ล'), { scaleX: 0.6, scaleY: 1, rotation: 0.3 });
    const { score } = grade('ล', [stroke]);
    expect(score).toBeGreaterThan(0.7);
    expect(grade('ล', [[...stroke].reverse()]).score).toBeCloseTo(score, 5);
    expect(grade('ล', [stroke.slice(60), stroke.slice(0, 61)]).score).toBeCloseTo(score, 1);
  });

  it('accepts the parts of a vowel form in any order', () => {
    expect(grade('เ◌ือะ', [...getStrokes('เ◌ือะ')].reverse()).score).toBe(1);
  });

  it('fails a vowel form whose parts have changed sides', () => {
    const [left, right] = getStrokes('เ◌า');
    const strokes = [
      ...transformStrokes([left], { offsetX: 0.7 }),
      ...transformStrokes([right], { offsetX: -0.6 }),
    ];
    expect(grade('เ◌า', strokes).score).toBe(0);
  });

  it('throws for a glyph without a template', () => {
    expect(() => grade('A', [])).toThrow('No stroke template for glyph "A"');
  });
});
