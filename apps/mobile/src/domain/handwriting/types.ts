import type { Stroke } from '../../data/strokes/types';

export type DrawingMode = 'trace' | 'free';

export type Strictness = 'lenient' | 'normal';

export interface Drawing {
  /** A bare code point or a Character's glyph. */
  glyph: string;
  strokes: Stroke[];
  mode: DrawingMode;
  strictness: Strictness;
}

export type DrawingFault =
  | { kind: 'otherCharacter'; glyph: string }
  | { kind: 'mirrored' }
  | { kind: 'unfinished' }
  | { kind: 'scribble' }
  | { kind: 'offShape' };

export type DrawingTip =
  'wrongStart' | 'reversedDirection' | 'wrongLoopDirection' | 'tooManyStrokes';

/** Shapes for the feedback picture, in the coordinates of the learner's ink. */
export interface DrawingOverlay {
  /** The template, aligned to the ink. */
  modelStrokes: Stroke[];
  /** The parts of the ink that lie off the template. */
  strayStrokes: Stroke[];
  /** The parts of `modelStrokes` that the ink does not cover. */
  missingStrokes: Stroke[];
}

export interface DrawingGrade {
  score: number;
  isCorrect: boolean;
  /** Null exactly when `isCorrect` is true. */
  fault: DrawingFault | null;
  tips: DrawingTip[];
  overlay: DrawingOverlay;
}
