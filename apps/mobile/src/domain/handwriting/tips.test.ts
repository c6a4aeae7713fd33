import { createRandomSource } from '../../../../../tools/handwriting/random';
import { simulateTracing } from '../../../../../tools/handwriting/simulatedWriting';
import { getStrokeTemplate, TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { measureDistance, reverseStroke } from './geometry';
import { gradeDrawing } from './gradeDrawing';
import type { DrawingMode } from './types';

/** These signs have no taught direction. */
const DISPUTED_GLYPHS = ['ฺ', '฿', 'ํ', '๏'];
const GLYPHS = [...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS];

const getStrokes = (glyph: string) => getStrokeTemplate(glyph).strokes;

function reverseHead([stroke, ...otherStrokes]: Stroke[]): Stroke[] {
  const endIndex = stroke.findIndex(
    (point, index) => index > 0 && measureDistance(point, stroke[0]) < 1e-6,
  );
  return [
    [...reverseStroke(stroke.slice(0, endIndex + 1)), ...stroke.slice(endIndex + 1)],
    ...otherStrokes,
  ];
}

describe.each<DrawingMode>(['trace', 'free'])('tips in %s mode', mode => {
  const gradeStrokes = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode, strictness: 'normal' });

  it('are empty for every glyph that a finger traces as taught', () => {
    const random = createRandomSource(21);
    const hasTips = (glyph: string) =>
      gradeStrokes(glyph, simulateTracing(getStrokes(glyph), random)).tips.length > 0;
    expect(GLYPHS.filter(hasTips)).toEqual([]);
  });

  it('report the direction of every reversed glyph that has a taught one', () => {
    const isReported = (glyph: string) =>
      gradeStrokes(glyph, getStrokes(glyph).map(reverseStroke)).tips.includes('reversedDirection');
    expect(GLYPHS.filter(glyph => !isReported(glyph))).toEqual(DISPUTED_GLYPHS);
  });

  it('leave the score of a reversed letter unchanged', () => {
    expect(gradeStrokes('ก', getStrokes('ก').map(reverseStroke))).toMatchObject({
      score: 1,
      tips: ['wrongStart', 'reversedDirection'],
    });
  });

  it.each(['บ', 'ค', 'ด', 'อ', 'ง', '◌ุ', 'เ◌ือะ'])(
    'report only the head of %s when it is circled the wrong way',
    glyph => {
      expect(gradeStrokes(glyph, reverseHead(getStrokes(glyph))).tips).toEqual([
        'wrongLoopDirection',
      ]);
    },
  );

  it.each(['◌ุ', '์'])('are empty when %s starts elsewhere on its head', glyph => {
    const [stroke] = getStrokes(glyph);
    const strokes = [stroke.slice(Math.round(0.16 * stroke.length))];
    expect(gradeStrokes(glyph, strokes)).toMatchObject({ isCorrect: true, tips: [] });
  });

  it('report the direction of a reversed stroke that touches another', () => {
    const [body, stem] = getStrokes('◌ี');
    const strokes = [body.slice(3), reverseStroke(stem)];
    expect(gradeStrokes('◌ี', strokes).tips).toEqual(['reversedDirection']);
    expect(gradeStrokes('◌ี', [body.slice(3), stem]).tips).toEqual([]);
  });

  it('report a pen lift in a letter of one stroke', () => {
    const [stroke] = getStrokes('ม');
    expect(gradeStrokes('ม', [stroke.slice(0, 50), stroke.slice(50)]).tips).toEqual([
      'tooManyStrokes',
    ]);
  });

  it.each(['◌ะ', 'แ◌'])('report the start of %s when its second stroke comes first', glyph => {
    expect(gradeStrokes(glyph, [...getStrokes(glyph)].reverse()).tips).toEqual(['wrongStart']);
  });

  it.each(['ศ', 'ส'])('are empty for either direction of the tail of %s', glyph => {
    const [body, tail] = getStrokes(glyph);
    expect(gradeStrokes(glyph, [body, reverseStroke(tail)])).toMatchObject({ score: 1, tips: [] });
  });

  it.each(['◌๋', '◌ำ'])('are empty for either stroke order of %s', glyph => {
    expect(gradeStrokes(glyph, [...getStrokes(glyph)].reverse())).toMatchObject({
      score: 1,
      tips: [],
    });
  });

  it.each(['◌ึ', '๙'])('are empty for %s without a pen lift', glyph => {
    expect(gradeStrokes(glyph, [getStrokes(glyph).flat()])).toMatchObject({
      isCorrect: true,
      tips: [],
    });
  });
});
