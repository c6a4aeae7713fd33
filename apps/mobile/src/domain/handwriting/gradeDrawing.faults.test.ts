import { transformStrokes } from '../../../../../tools/handwriting/simulatedWriting';
import { EVALUATION_GROUPS, getConfusableGlyphs } from '../../../../../tools/handwriting/trials';
import {
  createPolyline,
  getStrokes,
  GLYPHS,
  GRADER_SETTINGS,
} from '../../../test/fixtures/handwritingFixtures';
import { TEMPLATE_CODE_POINTS } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { truncateStrokes } from './geometry';
import { gradeDrawing, prepareGrader } from './gradeDrawing';

const LETTERS = TEMPLATE_CODE_POINTS.filter(glyph => /[ก-ฮ๐-๙]/.test(glyph));

beforeAll(prepareGrader);

describe.each(GRADER_SETTINGS)('faults in %s mode on %s', (mode, strictness) => {
  const gradeStrokes = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode, strictness });

  it('scores the template of a confusable glyph 0 and names it', () => {
    for (const glyph of EVALUATION_GROUPS.flat()) {
      for (const other of getConfusableGlyphs(glyph)) {
        expect(gradeStrokes(glyph, getStrokes(other))).toMatchObject({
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
    expect(GLYPHS.filter(glyph => gradeStrokes(glyph, [line]).isCorrect)).toEqual([]);
  });

  it('reports every letter that lacks its last quarter as unfinished', () => {
    const findFault = (glyph: string) =>
      gradeStrokes(glyph, truncateStrokes(getStrokes(glyph), 0.75)).fault;
    expect(LETTERS.filter(glyph => findFault(glyph)?.kind !== 'unfinished')).toEqual([]);
  });

  it.each(['ก', 'ง', 'ร', '๒', 'เ◌า'])('scores a mirrored %s 0', glyph => {
    const strokes = transformStrokes(getStrokes(glyph), { scaleX: -1, scaleY: 1 });
    expect(gradeStrokes(glyph, strokes)).toMatchObject({ score: 0, fault: { kind: 'mirrored' } });
  });

  it.each(['ต', 'ม', 'อ', '◌ี'])('scores a vertically mirrored %s 0', glyph => {
    const strokes = transformStrokes(getStrokes(glyph), { scaleY: -1 });
    expect(gradeStrokes(glyph, strokes)).toMatchObject({ score: 0, fault: { kind: 'mirrored' } });
  });

  it.each([
    ['square', [createPolyline([0.2, 0.1, 0.8, 0.1, 0.8, 0.9, 0.2, 0.9, 0.2, 0.1])]],
    ['triangle', [createPolyline([0.5, 0.1, 0.85, 0.9, 0.15, 0.9, 0.5, 0.1])]],
    ['cross', [createPolyline([0.2, 0.1, 0.8, 0.9]), createPolyline([0.8, 0.1, 0.2, 0.9])]],
  ])('fails a %s for the glyphs that are nearest to it', (_, strokes) => {
    const glyphs = [...'ฎฏถบยอซพห', '◌ิ'];
    expect(glyphs.filter(glyph => gradeStrokes(glyph, strokes).isCorrect)).toEqual([]);
  });

  it.each(['๚', '๛', '๏', '฿', '๎'])('reports the untaught sign %s as offShape', sign => {
    expect(gradeStrokes('ม', getStrokes(sign))).toMatchObject({
      score: 0,
      fault: { kind: 'offShape' },
    });
  });

  it.each([
    ['ํ', '๐'],
    ['ๅ', 'า'],
  ])('names the sign %s as %s, which has the same shape', (sign, glyph) => {
    expect(gradeStrokes('ม', getStrokes(sign)).fault).toEqual({ kind: 'otherCharacter', glyph });
  });

  it('reports the head of ◌ุ alone as unfinished, not as a circular sign', () => {
    const strokes = truncateStrokes(getStrokes('◌ุ'), 0.75);
    expect(gradeStrokes('◌ุ', strokes).fault).toEqual({ kind: 'unfinished' });
  });

  it('scores a canvas that is filled in 0, as a scribble', () => {
    const zigzag = Array.from({ length: 20 }, (_, index) => ({
      x: 0.2 + 0.6 * (index % 2),
      y: index / 20,
    }));
    expect(gradeStrokes('ฒ', [zigzag])).toMatchObject({ score: 0, fault: { kind: 'scribble' } });
  });

  it.each([
    ['แ◌ะ', 'เ◌ะ'],
    ['เ◌ีย', 'เ◌ือ'],
    ['ฦๅ', 'ฤๅ'],
  ])('names the vowel form %s when it is written for %s', (written, expected) => {
    expect(gradeStrokes(expected, getStrokes(written)).fault).toEqual({
      kind: 'otherCharacter',
      glyph: written,
    });
  });

  it.each<[string, Stroke[]]>([
    ['no strokes', []],
    ['an empty stroke', [[]]],
    ['a dot', [[{ x: 0.5, y: 0.5 }]]],
  ])('reports %s as unfinished', (_, strokes) => {
    expect(gradeStrokes('ก', strokes)).toMatchObject({ score: 0, fault: { kind: 'unfinished' } });
  });
});
