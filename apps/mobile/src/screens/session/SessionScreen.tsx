import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from '../../components/FadeIn';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { LinearProgress } from '../../components/LinearProgress';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { Step } from '../../domain/practice/steps';
import { useSession } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { ChoiceStep } from './components/ChoiceStep';
import { ConceptCheckStep, ConceptStep } from './components/ConceptSteps';
import { DrawingStep } from './components/DrawingStep';
import { IntroductionStep } from './components/IntroductionStep';
import type { StepControls } from './components/stepControls';

const FILL_PARENT = { flex: 1 };

function StepContent({ step, ...controls }: StepControls & { step: Step }): ReactNode {
  switch (step.kind) {
    case 'introduction':
      return <IntroductionStep item={step.item} onNext={controls.onNext} />;
    case 'concept':
      return <ConceptStep concept={step.concept} onNext={controls.onNext} />;
    case 'conceptCheck':
      return <ConceptCheckStep question={step} {...controls} />;
    case 'choice':
      return <ChoiceStep question={step} {...controls} />;
    case 'drawing':
      return <DrawingStep question={step} {...controls} />;
  }
}

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>): ReactNode {
  const { session } = route.params;
  const { state, isFinished, submitAnswer, goToNextStep } = useSession(session);
  const { steps, stepIndex, answer, results } = state;

  // An effect, so that the guard is already inactive when the screen is replaced.
  useEffect(() => {
    if (isFinished) {
      navigation.replace('Summary', { request: session.request, results });
    }
  }, [isFinished, navigation, session.request, results]);

  return (
    <Screen hasBottomInset={false}>
      <View className="min-h-12 flex-row items-center gap-2 pl-2 pr-gutter">
        <IconButton icon={X} label="Leave session" onPress={navigation.goBack} />
        <View className="mr-2 flex-1">
          <LinearProgress
            label="Session progress"
            fraction={(stepIndex + (answer ? 1 : 0)) / steps.length}
          />
        </View>
        <Typography variant="label" color="tertiary">
          {stepIndex + 1} / {steps.length}
        </Typography>
      </View>
      <FadeIn key={stepIndex} style={FILL_PARENT}>
        <StepContent
          step={steps[stepIndex]}
          answer={answer}
          onAnswer={submitAnswer}
          onNext={goToNextStep}
        />
      </FadeIn>
      <LeaveGuard
        isActive={!isFinished}
        title="Discard this session?"
        message={
          session.request.kind === 'lesson'
            ? 'Your answers are kept, but the lesson will start again next time.'
            : 'The answers you have already given are kept.'
        }
        cancelTitle="Keep practising"
      />
    </Screen>
  );
}
