import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { ScreenBody } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { toChoiceAnswer, type Answer } from '../../../domain/practice/answers';
import type { Choice } from '../../../domain/practice/steps';
import { ChoiceButton, isThaiLabel } from './ChoiceButton';
import { useFeedbackHeight } from './FeedbackPanel';

/** About how many characters fit a row of buttons. Latin labels may wrap once. */
const ROW_CAPACITIES = { thai: 22, latin: 60 };

function getColumnCount(choices: Choice[]): number {
  const columnCount = choices.length % 2 === 0 ? 2 : choices.length;
  const hasLongLabel = choices.some(
    ({ label }) =>
      label.length * columnCount > ROW_CAPACITIES[isThaiLabel(label) ? 'thai' : 'latin'],
  );
  return hasLongLabel ? 1 : columnCount;
}

interface ChoiceLayoutProps extends PropsWithChildren {
  instruction: string;
  choices: Choice[];
  onAnswer: (answer: Answer) => void;
}

/** A multiple-choice question. `children` are its prompt. */
export function ChoiceLayout({
  instruction,
  choices,
  onAnswer,
  children,
}: ChoiceLayoutProps): ReactNode {
  const feedbackHeight = useFeedbackHeight();
  const [selectedChoice, setSelectedChoice] = useState<Choice | null>(null);

  function selectChoice(choice: Choice): void {
    setSelectedChoice(firstChoice => firstChoice ?? choice);
    onAnswer(toChoiceAnswer(choice));
  }

  return (
    <ScreenBody className="pt-2">
      <Typography variant="label" color="tertiary" role="heading" className="text-center">
        {instruction}
      </Typography>
      <View role="group" aria-label="Question" className="grow justify-center py-1">
        {children}
      </View>
      <View role="group" aria-label="Choices" className="-mb-3">
        <Grid columnCount={getColumnCount(choices)} gapClassName="gap-2">
          {choices.map(choice => (
            <ChoiceButton
              key={choice.label}
              choice={choice}
              selectedChoice={selectedChoice}
              onPress={() => selectChoice(choice)}
            />
          ))}
        </Grid>
      </View>
      <View style={{ height: feedbackHeight }} />
    </ScreenBody>
  );
}
