import type { ReactNode } from 'react';
import { Glyph } from '../../../components/characters/Glyph';
import { Typography } from '../../../components/Typography';
import { describeGrade, describePass } from '../../../domain/practice/drawingFeedback';
import { toDisplayGlyph } from '../../../domain/practice/items';
import type { DrawingQuestion } from '../../../domain/practice/steps';
import { FeedbackPanel } from './FeedbackPanel';
import { AnswerTile, ItemAnswer } from './ItemAnswer';
import { ReadingAid } from './ReadingAid';
import type { DrawingState } from './useDrawing';

interface DrawingFeedbackProps {
  question: DrawingQuestion;
  drawing: DrawingState;
  isCorrect: boolean;
  onNext: () => void;
}

export function DrawingFeedback({
  question,
  drawing,
  isCorrect,
  onNext,
}: DrawingFeedbackProps): ReactNode {
  const { item } = question;
  const reviewedGlyph = drawing.gradedGlyphs[drawing.glyphIndex];
  const advice = describeGrade(reviewedGlyph);
  return (
    <FeedbackPanel
      isCorrect={isCorrect}
      title={isCorrect ? describePass(drawing.gradedGlyphs) : undefined}
      announcement={advice ?? item.thai}
      link={<ReadingAid item={item} />}
      onNext={onNext}
    >
      {advice === null ? (
        <ItemAnswer item={item} />
      ) : (
        <>
          <AnswerTile>
            <Glyph glyph={toDisplayGlyph(reviewedGlyph.glyph)} boxSize={58} />
          </AnswerTile>
          <Typography variant="detail" className="flex-1">
            {advice}
          </Typography>
        </>
      )}
    </FeedbackPanel>
  );
}
