import { getStrokeTemplate } from '../../data/strokes';
import type { Stroke } from '../../data/strokes/types';
import type { Analysis, WrittenComponent } from './analysis';
import { type Frame, reframeStrokes } from './frame';
import { refineInkFrame } from './frameRefinement';
import { measureTotalLength, resampleStrokes } from './geometry';
import { isPointCovered, rasterizeStrokes } from './overlapScore';
import type { DrawingFault, DrawingOverlay } from './types';

/** The precision with which the ends of a marked section are located. */
const MARK_STEP = 0.02;
const MAXIMUM_MARK_POINT_COUNT = 1000;
/** Ink farther than this from the expected glyph shares no section with it to align by. */
const MAXIMUM_RELATED_DISTANCE = 0.55;

/** Returns the sections of `strokes` that lie outside the dilation of `coveringStrokes`. */
function findUncoveredSections(strokes: Stroke[], coveringStrokes: Stroke[]): Stroke[] {
  const raster = rasterizeStrokes(coveringStrokes);
  const step = Math.max(MARK_STEP, measureTotalLength(strokes) / MAXIMUM_MARK_POINT_COUNT);
  return resampleStrokes(strokes, step).flatMap(stroke => {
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

/** `modelFrame` and `inkFrame` locate the same section in `modelStrokes` and in the ink. */
interface Alignment {
  modelStrokes: Stroke[];
  modelFrame: Frame;
  inkFrame: Frame;
}

function findAlignment(
  { component, recognition }: WrittenComponent,
  fault: DrawingFault | null,
): Alignment {
  const { expected, faulty } = recognition;
  // This also covers another glyph that is a section of the expected one, as เ◌า is of เ◌าะ.
  if (fault && faulty?.reference.kind === 'unfinished' && faulty.distance < expected.distance) {
    const { reference } = faulty;
    const modelStrokes = getStrokeTemplate(reference.glyph).strokes;
    return { modelStrokes, modelFrame: reference.shape.frame, inkFrame: recognition.ink.frame };
  }
  const isRelated = expected.distance < MAXIMUM_RELATED_DISTANCE;
  const inkFrame = fault && isRelated ? refineInkFrame(recognition) : recognition.ink.frame;
  return { modelStrokes: component.strokes, modelFrame: component.frame, inkFrame };
}

/** Moves the model under the ink. Accepted ink has no marks: its proportions are the writer's own. */
export function buildAlignedOverlay({ writtenComponents, fault }: Analysis): DrawingOverlay {
  const overlay: DrawingOverlay = { modelStrokes: [], strayStrokes: [], missingStrokes: [] };
  for (const written of writtenComponents) {
    const { modelStrokes, modelFrame, inkFrame } = findAlignment(written, fault);
    const moveToInk = (strokes: Stroke[]): Stroke[] =>
      reframeStrokes(strokes, modelFrame, inkFrame);
    overlay.modelStrokes.push(...moveToInk(modelStrokes));
    if (fault) {
      // Comparing at the size of the model keeps the tolerance proportional to the ink.
      const marks = buildOverlay(
        reframeStrokes(written.strokes, inkFrame, modelFrame),
        modelStrokes,
      );
      overlay.strayStrokes.push(...moveToInk(marks.strayStrokes));
      overlay.missingStrokes.push(...moveToInk(marks.missingStrokes));
    }
  }
  return overlay;
}
