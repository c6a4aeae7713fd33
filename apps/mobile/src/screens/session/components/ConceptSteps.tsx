import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { ThaiText } from '../../../components/ThaiText';
import { Typography } from '../../../components/Typography';
import { LargeWord } from '../../../components/words/LargeWord';
import { findCharacterByGlyph } from '../../../data/characters';
import type { Concept } from '../../../data/course/types';
import { toCharacterItem } from '../../../domain/practice/items';
import type { ConceptQuestion } from '../../../domain/practice/steps';
import type { Pronounceable } from '../../../hooks/toUtterance';
import { CardLayout } from './CardLayout';
import { ChoiceLayout } from './ChoiceLayout';
import { FeedbackPanel } from './FeedbackPanel';
import type { StepControls } from './stepControls';

function toPronounceable(thai: string): Pronounceable {
  const character = findCharacterByGlyph(thai);
  return character ? toCharacterItem(character) : thai;
}

export function ConceptStep({
  concept,
  onNext,
}: {
  concept: Concept;
  onNext: () => void;
}): ReactNode {
  return (
    <CardLayout label="New idea" onNext={onNext}>
      <Typography variant="display">{concept.title}</Typography>
      <Typography>{concept.explanation}</Typography>
      <View>
        {concept.examples.map(({ thai, romanization, note }) => (
          <Row
            key={thai}
            title={romanization}
            caption={note}
            leading={
              <View className="min-w-24 items-center rounded-card bg-muted px-3">
                <ThaiText size="large" isFixedSize>
                  {thai}
                </ThaiText>
              </View>
            }
          >
            <SpeakerButton item={toPronounceable(thai)} label={`Play ${romanization}`} isPlain />
          </Row>
        ))}
      </View>
    </CardLayout>
  );
}

export function ConceptCheckStep({
  question,
  answer,
  onAnswer,
  onNext,
}: StepControls & { question: ConceptQuestion }): ReactNode {
  const { check } = question.concept;
  return (
    <>
      <ChoiceLayout instruction="Check the idea" choices={question.choices} onAnswer={onAnswer}>
        <Typography variant="title" className="text-center">
          {check.question}
        </Typography>
        {check.thai !== null && <LargeWord thai={check.thai} className="text-center" />}
      </ChoiceLayout>
      {answer && (
        <FeedbackPanel
          isCorrect={answer.isCorrect}
          announcement={check.explanation}
          onNext={onNext}
        >
          <Typography className="flex-1">{check.explanation}</Typography>
        </FeedbackPanel>
      )}
    </>
  );
}
