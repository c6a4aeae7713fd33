import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import type { Analysis, WrittenComponent } from './analysis';
import { type Frame, reframeStrokes } from './frame';
import { resampleStrokes } from './geometry';
import { isPointCovered, rasterizeStrokes } from './overlapScore';
import type { DrawingOverlay } from './types';

/** The precision with which the ends of a marked section are located. */
const MARK_STEP = 0.02;

/** Returns the sections of `strokes` that lie outside the dilation of `coveringStrokes`. */
function findUncoveredSections(strokes: Stroke[], coveringStrokes: Stroke[]): Stroke[] {
  const raster = rasterizeStrokes(coveringStrokes);
  return resampleStrokes(strokes, MARK_STEP).flatMap(stroke => {
    const sections: Stroke[] = [];
    let startIndex = 0;
    for (let index = 0; index <= stroke.length; index++) {
      if (index === stroke.length || isPointCovered(stroke[index], raster)) {
        if (index > startIndex) {
          sections.push(stroke.slice(Math.max(0, startIndex - 1), index + 1));
        }
        startIndex = index + 1;
      }
    }
    return sections;
  });
}

/** Compares `ink` with `modelStrokes` where both lie. */
export function buildOverlay(ink: Stroke[], modelStrokes: Stroke[]): DrawingOverlay {
  return {
    modelStrokes,
    strayStrokes: findUncoveredSections(ink, modelStrokes),
    missingStrokes: findUncoveredSections(modelStrokes, ink),
  };
}

/** Unfinished ink is aligned with the section of the template that it corresponds to. */
function selectModel(
  { component, recognition }: WrittenComponent,
  isUnfinished: boolean,
): { strokes: Stroke[]; frame: Frame } {
  const reference = recognition.faulty?.reference;
  return isUnfinished && reference?.kind === 'unfinished'
    ? { strokes: getStrokeTemplate(reference.glyph).strokes, frame: reference.shape.frame }
    : component;
}

/** Moves the model under the ink. Accepted ink has no marks: its proportions are the writer's own. */
export function buildAlignedOverlay({ writtenComponents, fault }: Analysis): DrawingOverlay {
  const overlay: DrawingOverlay = { modelStrokes: [], strayStrokes: [], missingStrokes: [] };
  for (const written of writtenComponents) {
    const model = selectModel(written, fault?.kind === 'unfinished');
    const inkFrame = written.recognition.ink.frame;
    const moveToInk = (strokes: Stroke[]): Stroke[] =>
      reframeStrokes(strokes, model.frame, inkFrame);
    overlay.modelStrokes.push(...moveToInk(model.strokes));
    if (fault) {
      // Comparing at the size of the model keeps the tolerance proportional to the ink.
      const marks = buildOverlay(
        reframeStrokes(written.strokes, inkFrame, model.frame),
        model.strokes,
      );
      overlay.strayStrokes.push(...moveToInk(marks.strayStrokes));
      overlay.missingStrokes.push(...moveToInk(marks.missingStrokes));
    }
  }
  return overlay;
}
