import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { PressableSurface } from '../../../components/PressableSurface';
import { Typography } from '../../../components/Typography';
import { EXERCISE_LABELS } from '../../../domain/practice/labels';
import type { ExerciseType } from '../../../domain/progress/types';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { EXERCISE_PREVIEWS } from './exercisePreviews';

const MAIN_EXERCISES = ['recognise', 'reverse', 'trace', 'free'] as const;
const READING_EXERCISES = ['class', 'tone', 'fonts'] as const;

const CAPTIONS: Record<ExerciseType, string> = {
  recognise: 'See it, say what it is',
  reverse: 'Pick the Thai for it',
  trace: 'Draw over the outline',
  free: 'Write it from memory',
  class: 'Sort letters',
  tone: 'Apply rules',
  fonts: 'Read signs',
};

interface ExercisePickerProps {
  value: ExerciseType;
  onChange: (exerciseType: ExerciseType) => void;
}

interface ExerciseCardProps extends PropsWithChildren, ExercisePickerProps {
  exerciseType: ExerciseType;
}

function ExerciseCard({ exerciseType, value, onChange, children }: ExerciseCardProps): ReactNode {
  const isSelected = exerciseType === value;
  return (
    <PressableSurface
      role="radio"
      label={EXERCISE_LABELS[exerciseType]}
      accessibilityHint={CAPTIONS[exerciseType]}
      aria-checked={isSelected}
      onPress={() => onChange(exerciseType)}
      className={clsx(
        'grow rounded-card',
        isSelected ? 'border-2 border-brand bg-brand-subtle' : 'border border-line bg-surface p-px',
      )}
    >
      <View className="py-2 pl-3 pr-1">
        {children}
        <Typography variant="heading">{EXERCISE_LABELS[exerciseType]}</Typography>
        <Typography variant="caption" color="secondary">
          {CAPTIONS[exerciseType]}
        </Typography>
      </View>
    </PressableSurface>
  );
}

export function ExercisePicker(props: ExercisePickerProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View role="radiogroup" aria-label="Exercise" className="gap-2">
      <Grid columnCount={2} gapClassName="gap-2">
        {MAIN_EXERCISES.map(exerciseType => (
          <ExerciseCard key={exerciseType} exerciseType={exerciseType} {...props}>
            {!isShortScreen && (
              <View aria-hidden className="h-11 flex-row items-center gap-2">
                {EXERCISE_PREVIEWS[exerciseType]}
              </View>
            )}
          </ExerciseCard>
        ))}
      </Grid>
      <Grid columnCount={3} gapClassName="gap-2">
        {READING_EXERCISES.map(exerciseType => (
          <ExerciseCard key={exerciseType} exerciseType={exerciseType} {...props} />
        ))}
      </Grid>
    </View>
  );
}
