import { type Bounds, measureBounds } from './glyphShapes';
import {
  getStrokeTemplate,
  hasStrokeTemplate,
  TEMPLATE_CODE_POINTS,
  VOWEL_FORM_GLYPHS,
} from './index';

const GLYPHS = [...new Set([...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS])];
const MARKS = TEMPLATE_CODE_POINTS.filter(codePoint => /\p{Mn}/u.test(codePoint));
const SPACING_CODE_POINTS = TEMPLATE_CODE_POINTS.filter(codePoint => !MARKS.includes(codePoint));
const PLACEHOLDER_GLYPHS = [...MARKS, ...VOWEL_FORM_GLYPHS.filter(glyph => glyph.includes('◌'))];

function measureMargin({ minX, maxX, minY, maxY }: Bounds): number {
  return Math.min(minX, minY, 1 - maxX, 1 - maxY);
}

describe('template lookup', () => {
  it('lists the 87 assigned code points of the Thai block', () => {
    const block = Array.from({ length: 128 }, (_, index) => String.fromCharCode(0x0e00 + index));
    expect(TEMPLATE_CODE_POINTS).toEqual(
      block.filter(codePoint => /\p{Assigned}/u.test(codePoint)),
    );
    expect(TEMPLATE_CODE_POINTS).toHaveLength(87);
  });

  it('lists 32 distinct vowel forms', () => {
    expect(new Set(VOWEL_FORM_GLYPHS).size).toBe(32);
  });

  it.each(['', 'a', ' ', '◌', '◌ก', 'กา', '\u0E3B', 'constructor'])('rejects "%s"', glyph => {
    expect(hasStrokeTemplate(glyph)).toBe(false);
    expect(() => getStrokeTemplate(glyph)).toThrow(`No stroke template for glyph "${glyph}"`);
  });

  it('memoizes templates', () => {
    expect(getStrokeTemplate('ก')).toBe(getStrokeTemplate('ก'));
  });

  it.each(MARKS)('resolves ◌%s to the template of the bare mark', mark => {
    const glyph = `◌${mark}`;
    expect(getStrokeTemplate(glyph)).toEqual({ ...getStrokeTemplate(mark), glyph });
  });
});

describe('template layout', () => {
  it.each(GLYPHS)('keeps %s inside the box', glyph => {
    expect(measureMargin(measureBounds(getStrokeTemplate(glyph).strokes))).toBeGreaterThan(0.05);
  });

  it.each(SPACING_CODE_POINTS)('scales %s to 0.8 of the box', codePoint => {
    const { minX, maxX, minY, maxY } = measureBounds(getStrokeTemplate(codePoint).strokes);
    expect(Math.max(maxX - minX, maxY - minY)).toBeCloseTo(0.8);
  });

  it.each(PLACEHOLDER_GLYPHS)('separates the placeholder of %s from ink and edges', glyph => {
    const { placeholder, strokes } = getStrokeTemplate(glyph);
    const { center, radius } = placeholder!;
    const distances = strokes.flat().map(({ x, y }) => Math.hypot(x - center.x, y - center.y));
    expect(Math.min(...distances) - radius).toBeGreaterThan(0.05);
    expect(measureMargin(measureBounds([[center]])) - radius).toBeGreaterThan(0.05);
  });

  it.each([
    ['บ', 0, 1],
    ['ป', 0, 1.4],
    ['ฤ', -0.4, 1],
  ])(
    'spans %s from %d to %d body heights above the baseline',
    (glyph, expectedBottom, expectedTop) => {
      const { strokes, baselineY, bodyHeightY } = getStrokeTemplate(glyph);
      const { minY, maxY } = measureBounds(strokes);
      expect((baselineY - maxY) / (baselineY - bodyHeightY)).toBeCloseTo(expectedBottom, 1);
      expect((baselineY - minY) / (baselineY - bodyHeightY)).toBeCloseTo(expectedTop, 1);
    },
  );

  it('lists the parts of a compound vowel in writing order', () => {
    expect(getStrokeTemplate('เ◌ือะ').parts).toMatchObject([
      { codePoint: 'เ', strokeIndices: [0] },
      { codePoint: 'ื', strokeIndices: [1, 2, 3] },
      { codePoint: 'อ', strokeIndices: [4] },
      { codePoint: 'ะ', strokeIndices: [5, 6] },
    ]);
  });

  it('arranges a compound vowel before, above and after its placeholder', () => {
    const { strokes, placeholder, bodyHeightY } = getStrokeTemplate('เ◌ีย');
    const [leading, arch, , trailing] = strokes.map(stroke => measureBounds([stroke]));
    expect(leading.maxX).toBeLessThan(placeholder!.center.x);
    expect((arch.minX + arch.maxX) / 2).toBeCloseTo(placeholder!.center.x);
    expect(arch.maxY).toBeLessThan(bodyHeightY);
    expect(trailing.minX).toBeGreaterThan(placeholder!.center.x);
  });
});
