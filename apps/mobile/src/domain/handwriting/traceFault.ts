import type { Stroke } from '../../data/strokes/types';
import { smoothStrokes } from './cleanInk';
import { measureTotalLength } from './geometry';
import type { DrawingFault, DrawingOverlay } from './types';

// As fractions of the length of the outline.
const MAXIMUM_STRAY_RATIO = 0.08;
const MAXIMUM_MISSING_RATIO = 0.08;
const FINISHED_LENGTH_RATIO = 0.8;
/** A shorter trace is a beginning, even if it resembles another glyph as the head of ม does ◌ุ. */
const RECOGNIZABLE_LENGTH_RATIO = 0.55;

/** Adds what only position shows to `shapeFault`: ink that follows the outline but stops early. */
export function findTraceFault(
  strokes: Stroke[],
  { modelStrokes, strayStrokes, missingStrokes }: DrawingOverlay,
  shapeFault: DrawingFault | null,
): DrawingFault | null {
  const outlineLength = measureTotalLength(modelStrokes);
  const measureRatio = (sections: Stroke[]): number => measureTotalLength(sections) / outlineLength;
  const minimumLengthRatio =
    shapeFault?.kind === 'otherCharacter' ? RECOGNIZABLE_LENGTH_RATIO : FINISHED_LENGTH_RATIO;
  const isUnfinished =
    measureRatio(missingStrokes) > MAXIMUM_MISSING_RATIO &&
    measureRatio(strayStrokes) <= MAXIMUM_STRAY_RATIO &&
    measureRatio(smoothStrokes(strokes)) < minimumLengthRatio;
  return isUnfinished ? { kind: 'unfinished' } : shapeFault;
}
