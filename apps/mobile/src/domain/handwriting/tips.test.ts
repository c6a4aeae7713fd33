import { createRandomSource } from '../../../../../tools/handwriting/random';
import { simulateTracing } from '../../../../../tools/handwriting/simulatedWriting';
import { getStrokeTemplate, TEMPLATE_CODE_POINTS, VOWEL_FORM_GLYPHS } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { measureDistance } from './geometry';
import { gradeDrawing } from './gradeDrawing';
import type { DrawingMode } from './types';

/** These signs have no taught direction. */
const DISPUTED_GLYPHS = ['ฺ', '฿', 'ํ', '๏'];
const GLYPHS = [...TEMPLATE_CODE_POINTS, ...VOWEL_FORM_GLYPHS];

const getStrokes = (glyph: string) => getStrokeTemplate(glyph).strokes;
const reverseStroke = (stroke: Stroke) => [...stroke].reverse();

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
  const grade = (glyph: string, strokes: Stroke[]) =>
    gradeDrawing({ glyph, strokes, mode, strictness: 'normal' });

  it('are empty for every glyph that a finger traces as taught', () => {
    const random = createRandomSource(21);
    const hasTips = (glyph: string) =>
      grade(glyph, simulateTracing(getStrokes(glyph), random)).tips.length > 0;
    expect(GLYPHS.filter(hasTips)).toEqual([]);
  });

  it('report the direction of every reversed glyph that has a taught one', () => {
    const isReported = (glyph: string) =>
      grade(glyph, getStrokes(glyph).map(reverseStroke)).tips.includes('reversedDirection');
    expect(GLYPHS.filter(glyph => !isReported(glyph))).toEqual(DISPUTED_GLYPHS);
  });

  it('leave the score of a reversed letter unchanged', () => {
    expect(grade('ก', getStrokes('ก').map(reverseStroke))).toMatchObject({
      score: 1,
      tips: ['wrongStart', 'reversedDirection'],
    });
  });

  it.each(['บ', 'ค', 'ด', 'อ', 'ง', '◌ุ', 'เ◌ือะ'])(
    'report only the head of %s when it is circled the wrong way',
    glyph => {
      expect(grade(glyph, reverseHead(getStrokes(glyph))).tips).toEqual(['wrongLoopDirection']);
    },
  );

  it('report a pen lift in a letter of one stroke', () => {
    const [stroke] = getStrokes('ม');
    expect(grade('ม', [stroke.slice(0, 50), stroke.slice(50)]).tips).toEqual(['tooManyStrokes']);
  });

  it.each(['◌ะ', 'แ◌'])('report the start of %s when its second stroke comes first', glyph => {
    expect(grade(glyph, [...getStrokes(glyph)].reverse()).tips).toEqual(['wrongStart']);
  });

  it.each(['ศ', 'ส'])('are empty for either direction of the tail of %s', glyph => {
    const [body, tail] = getStrokes(glyph);
    expect(grade(glyph, [body, reverseStroke(tail)])).toMatchObject({ score: 1, tips: [] });
  });

  it.each(['◌๋', '◌ำ'])('are empty for either stroke order of %s', glyph => {
    expect(grade(glyph, [...getStrokes(glyph)].reverse())).toMatchObject({ score: 1, tips: [] });
  });

  it.each(['◌ึ', '๙'])('are empty for %s without a pen lift', glyph => {
    expect(grade(glyph, [getStrokes(glyph).flat()])).toMatchObject({ isCorrect: true, tips: [] });
  });
});
