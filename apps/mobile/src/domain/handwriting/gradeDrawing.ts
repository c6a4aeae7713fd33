import { getStrokeTemplate } from '../../data/strokes';
import { cleanInk } from './cleanInk';
import { warpStrokes } from './elasticMatch';
import { denormalizeStrokes, reframeStrokes } from './frame';
import { measureTotalLength } from './geometry';
import { computeOverlapScore } from './overlapScore';
import { getAllAcceptedReferences, getCanonicalGlyph } from './references';
import { describeShape } from './shape';
import { findShapeFault, recognizeShape } from './shapeFault';
import type { Drawing, DrawingGrade } from './types';

const PASSING_SCORES = { lenient: 0.55, normal: 0.7 };
const LIMITS = {
  lenient: { rivalRatio: 1.2, unfinishedRatio: 1.2, distance: 0.5 },
  normal: { rivalRatio: 1.05, unfinishedRatio: 1.1, distance: 0.47 },
};

/** Builds the reference shapes, which the first `gradeDrawing` call otherwise does. */
export function prepareGrader(): void {
  getAllAcceptedReferences();
}

export function gradeDrawing({ glyph, strokes, mode, strictness }: Drawing): DrawingGrade {
  const template = getStrokeTemplate(glyph);
  const ink = cleanInk(strokes);
  const overlay = { modelStrokes: template.strokes, strayStrokes: [], missingStrokes: [] };
  if (measureTotalLength(ink) < 0.03) {
    return { score: 0, isCorrect: false, fault: { kind: 'unfinished' }, tips: [], overlay };
  }
  const shape = describeShape(ink);
  const recognition = recognizeShape(shape, getCanonicalGlyph(glyph), getAllAcceptedReferences());
  const fault = findShapeFault(shape, recognition, LIMITS[strictness]);
  const { match, reference } = recognition.expected;
  if (mode === 'free') {
    overlay.modelStrokes = reframeStrokes(
      template.strokes,
      describeShape(template.strokes).frame,
      shape.frame,
    );
  }
  if (fault) {
    return { score: 0, isCorrect: false, fault, tips: [], overlay };
  }
  const score =
    mode === 'trace'
      ? computeOverlapScore(ink, template.strokes)
      : computeOverlapScore(
          denormalizeStrokes(warpStrokes(shape.strokes, match), reference.shape.frame),
          reference.strokes,
        );
  const isCorrect = score >= PASSING_SCORES[strictness];
  return { score, isCorrect, fault: isCorrect ? null : { kind: 'offShape' }, tips: [], overlay };
}
