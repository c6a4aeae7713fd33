import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { Stroke } from '../../../data/strokes/types';
import { gradeDrawing, prepareGrader } from '../../../domain/handwriting/gradeDrawing';
import { toDrawingAnswer, type Answer } from '../../../domain/practice/answers';
import { findInitialReviewIndex, type GradedGlyph } from '../../../domain/practice/drawingFeedback';
import { listGlyphsToDraw } from '../../../domain/practice/eligibility';
import type { DrawingQuestion } from '../../../domain/practice/steps';
import { useSetting } from '../../../hooks/useSettings';

const GRADER_PRELOAD_DELAY_MILLISECONDS = 500;

export interface DrawingState {
  /** One glyph for a character; one for each code point of a word. */
  glyphs: string[];
  gradedGlyphs: GradedGlyph[];
  isComplete: boolean;
  /** The glyph being drawn or, once all are complete, the one being reviewed. */
  glyphIndex: number;
  reviewGlyph: (glyphIndex: number) => void;
  /** The ink that has not been submitted yet. */
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  submitGlyph: () => void;
}

export function useDrawing(
  { item, exerciseType }: DrawingQuestion,
  onAnswer: (answer: Answer) => void,
): DrawingState {
  const strictness = useSetting('strictness');
  const [gradedGlyphs, setGradedGlyphs] = useState<GradedGlyph[]>([]);
  const [glyphIndex, setGlyphIndex] = useState(0);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const glyphs = listGlyphsToDraw(item);

  // The grader's first use is slow, so it happens once the canvas is visible and not on Submit.
  useEffect(() => {
    const timer = setTimeout(prepareGrader, GRADER_PRELOAD_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  function submitGlyph(): void {
    const glyph = glyphs[glyphIndex];
    const grade = gradeDrawing({ glyph, strokes, mode: exerciseType, strictness });
    const allGraded = [...gradedGlyphs, { glyph, strokes, grade }];
    setGradedGlyphs(allGraded);
    setStrokes([]);
    if (allGraded.length < glyphs.length) {
      setGlyphIndex(allGraded.length);
    } else {
      setGlyphIndex(findInitialReviewIndex(allGraded));
      onAnswer(
        toDrawingAnswer(
          item,
          allGraded.map(graded => graded.grade),
          strictness,
        ),
      );
    }
  }

  const isComplete = gradedGlyphs.length === glyphs.length;
  return {
    glyphs,
    gradedGlyphs,
    isComplete,
    glyphIndex,
    reviewGlyph: setGlyphIndex,
    strokes,
    setStrokes,
    submitGlyph,
  };
}
