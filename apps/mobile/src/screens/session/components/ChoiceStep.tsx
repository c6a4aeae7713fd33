import type { ReactNode } from 'react';
import { getItemNoun } from '../../../domain/practice/labels';
import type { ChoiceQuestion } from '../../../domain/practice/steps';
import { ChoiceLayout } from './ChoiceLayout';
import { ChoicePrompt } from './ChoicePrompt';
import { ReadingAid } from './ReadingAid';
import { FeedbackPanel } from './FeedbackPanel';
import { ItemAnswer, ToneAnswer } from './ItemAnswer';
import type { StepControls } from './stepControls';

function getInstruction({ exerciseType, item, asksPronunciation }: ChoiceQuestion): string {
  switch (exerciseType) {
    case 'recognise':
      if (item.itemType === 'word') {
        return asksPronunciation ? 'Read this word' : 'What does this word mean?';
      }
      return `Which ${getItemNoun(item)} is this?`;
    case 'reverse':
      return `Pick the ${getItemNoun(item)}`;
    case 'class':
      return 'Which class is this consonant?';
    case 'tone':
      return 'Which tone does this word have?';
    case 'fonts':
      return 'Which letter is on this sign?';
  }
}

export function ChoiceStep({
  question,
  answer,
  onAnswer,
  onNext,
}: StepControls & { question: ChoiceQuestion }): ReactNode {
  const { item, choices, exerciseType } = question;
  const correctLabel = choices.find(choice => choice.isCorrect)?.label;
  return (
    <>
      <ChoiceLayout instruction={getInstruction(question)} choices={choices} onAnswer={onAnswer}>
        <ChoicePrompt question={question} />
      </ChoiceLayout>
      {answer && (
        <FeedbackPanel
          isCorrect={answer.isCorrect}
          announcement={`The answer is ${correctLabel}`}
          link={<ReadingAid item={item} />}
          onNext={onNext}
        >
          {exerciseType === 'tone' && item.itemType === 'word' ? (
            <ToneAnswer item={item} />
          ) : (
            <ItemAnswer item={item} />
          )}
        </FeedbackPanel>
      )}
    </>
  );
}
