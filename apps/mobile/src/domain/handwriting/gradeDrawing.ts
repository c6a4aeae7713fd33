import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke, StrokeTemplate } from '../../data/strokes/types';
import { type Analysis, analyzeStrokes } from './analysis';
import { cleanInk, removeTaps } from './cleanInk';
import { alignStrokes } from './elasticMatch';
import { denormalizeStrokes } from './frame';
import { centerStrokesOn } from './geometry';
import { findDotFault, findInkFault } from './inkFault';
import { computeOverlapScore } from './overlapScore';
import { buildAlignedOverlay, buildOverlay } from './overlay';
import { getAllReferences, PHINTHU } from './references';
import { findTips } from './tips';
import { findTraceFault } from './traceFault';
import type { Drawing, DrawingFault, DrawingGrade, Strictness } from './types';

export const PASSING_SCORES: Record<Strictness, number> = { lenient: 0.55, normal: 0.7 };

type Verdict = Pick<DrawingGrade, 'score' | 'isCorrect' | 'fault'>;
type Assessment = Omit<DrawingGrade, 'tips'>;

/** A clear fault scores 0. Without one, the score alone decides. */
function decideVerdict(
  clearFault: DrawingFault | null,
  strictness: Strictness,
  computeScore: () => number,
): Verdict {
  const score = clearFault ? 0 : computeScore();
  const isCorrect = score >= PASSING_SCORES[strictness];
  return { score, isCorrect, fault: isCorrect ? null : (clearFault ?? { kind: 'offShape' }) };
}

function assessUnaligned(
  { strokes, strictness }: Drawing,
  modelStrokes: Stroke[],
  fault: DrawingFault | null,
): Assessment {
  const verdict = decideVerdict(fault, strictness, () =>
    computeOverlapScore(strokes, modelStrokes),
  );
  return { ...verdict, overlay: buildOverlay(strokes, modelStrokes) };
}

function assessTrace(
  { strokes, strictness }: Drawing,
  template: StrokeTemplate,
  analysis: Analysis,
): Assessment {
  const overlay = buildOverlay(strokes, template.strokes);
  const fault = findTraceFault(strokes, overlay, analysis.fault);
  const verdict = decideVerdict(fault, strictness, () =>
    computeOverlapScore(strokes, template.strokes),
  );
  return { ...verdict, overlay };
}

/** Warps each component onto its nearest accepted shape, at its position in the template. */
function computeAlignedScore({ writtenComponents }: Analysis): number {
  const alignedInk = writtenComponents.flatMap(({ component, recognition: { ink, expected } }) =>
    denormalizeStrokes(
      alignStrokes(ink, expected.reference.shape, expected.match),
      component.frame,
    ),
  );
  const modelStrokes = writtenComponents.flatMap(({ component, recognition: { expected } }) =>
    denormalizeStrokes(expected.reference.shape.strokes, component.frame),
  );
  return computeOverlapScore(alignedInk, modelStrokes);
}

function assessFreeDrawing({ strictness }: Drawing, analysis: Analysis): Assessment {
  const verdict = decideVerdict(analysis.fault, strictness, () => computeAlignedScore(analysis));
  return { ...verdict, overlay: buildAlignedOverlay({ ...analysis, fault: verdict.fault }) };
}

/** Builds the reference shapes, which the first call of `gradeDrawing` otherwise does. */
export function prepareGrader(): void {
  getAllReferences();
}

/** Grades ink against the stroke template of `glyph`. Throws if the glyph has no template. */
export function gradeDrawing(rawDrawing: Drawing): DrawingGrade {
  const drawing = { ...rawDrawing, strokes: cleanInk(rawDrawing.strokes) };
  const { glyph, mode, strictness } = drawing;
  const template = getStrokeTemplate(glyph);
  if (glyph.endsWith(PHINTHU) && drawing.strokes.length > 0) {
    const dot =
      mode === 'free' ? centerStrokesOn(template.strokes, drawing.strokes) : template.strokes;
    return { ...assessUnaligned(drawing, dot, findDotFault(drawing.strokes)), tips: [] };
  }
  const strokes = removeTaps(drawing.strokes);
  const inkFault = findInkFault(strokes);
  if (inkFault) {
    return { ...assessUnaligned(drawing, template.strokes, inkFault), tips: [] };
  }
  const analysis = analyzeStrokes(glyph, strokes, strictness);
  const assessment =
    mode === 'trace'
      ? assessTrace(drawing, template, analysis)
      : assessFreeDrawing(drawing, analysis);
  const tips = analysis.fault ? [] : findTips(template, strokes, analysis.writtenComponents);
  return { ...assessment, tips };
}
