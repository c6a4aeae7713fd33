import { transformStrokes } from '../../../../../tools/handwriting/simulatedWriting';
import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import { findCenter, measureDistance, measureTotalLength, truncateStrokes } from './geometry';
import { gradeDrawing } from './gradeDrawing';
import type { DrawingMode } from './types';

const getStrokes = (glyph: string) => getStrokeTemplate(glyph).strokes;

function getOverlay(glyph: string, strokes: Stroke[], mode: DrawingMode = 'free') {
  return gradeDrawing({ glyph, strokes, mode, strictness: 'normal' }).overlay;
}

describe('overlay', () => {
  it('leaves the model of a trace where the outline was', () => {
    const strokes = transformStrokes(getStrokes('ก'), { offsetX: 0.02 });
    expect(getOverlay('ก', strokes, 'trace')).toEqual({
      modelStrokes: getStrokes('ก'),
      strayStrokes: [],
      missingStrokes: [],
    });
  });

  it.each(['ม', 'เ◌ือะ'])('moves the model of %s under small, off-center ink', glyph => {
    const strokes = transformStrokes(getStrokes(glyph), {
      scaleX: 0.5,
      offsetX: 0.2,
      offsetY: -0.2,
    });
    const inkPoints = strokes.flat();
    const distances = getOverlay(glyph, strokes)
      .modelStrokes.flat()
      .map((point, index) => measureDistance(point, inkPoints[index]));
    expect(Math.max(...distances)).toBeCloseTo(0, 2);
  });

  it('marks only the head as stray when ถ is written for ก', () => {
    const { strayStrokes } = getOverlay('ก', getStrokes('ถ'));
    expect(strayStrokes).toHaveLength(1);
    expect(measureDistance(findCenter(strayStrokes), { x: 0.4, y: 0.8 })).toBeLessThan(0.1);
  });

  it.each<DrawingMode>(['trace', 'free'])(
    'marks the right stem as missing from an unfinished ม in %s mode',
    mode => {
      const { strayStrokes, missingStrokes } = getOverlay(
        'ม',
        truncateStrokes(getStrokes('ม'), 0.75),
        mode,
      );
      expect(strayStrokes).toEqual([]);
      expect(findCenter(missingStrokes).x).toBeGreaterThan(0.75);
      expect(measureTotalLength(missingStrokes)).toBeGreaterThan(0.6);
    },
  );
});
