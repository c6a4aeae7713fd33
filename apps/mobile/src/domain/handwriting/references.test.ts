import { getHandwrittenForms } from '../../data/handwrittenForms';
import { TEMPLATE_CODE_POINTS } from '../../data/strokes';
import { mapPoints } from './geometry';
import { gradeDrawing } from './gradeDrawing';
import { getFaultyReferences } from './references';

describe('reference shapes', () => {
  it('accept every handwritten form for its own glyph', () => {
    const rejectedGlyphs = TEMPLATE_CODE_POINTS.filter(glyph =>
      getHandwrittenForms(glyph).some(form => {
        const strokes = mapPoints(form, ({ x, y }) => ({ x: x / 110, y: y / 110 }));
        return !gradeDrawing({ glyph, strokes, mode: 'free', strictness: 'normal' }).isCorrect;
      }),
    );
    expect(rejectedGlyphs).toEqual([]);
  });

  it.each(['ค', 'ด', 'ถ', 'อ', '๑'])(
    'reject the mirror image of every handwritten form of %s',
    glyph => {
      const acceptedForms = getHandwrittenForms(glyph).filter(form => {
        const strokes = mapPoints(form, ({ x, y }) => ({ x: 1 - x / 110, y: y / 110 }));
        return gradeDrawing({ glyph, strokes, mode: 'free', strictness: 'lenient' }).isCorrect;
      });
      expect(acceptedForms).toEqual([]);
    },
  );

  it('omit the faulty variants of a straight stroke, which have its own shape', () => {
    expect(getFaultyReferences('่')).toEqual([]);
  });
});
