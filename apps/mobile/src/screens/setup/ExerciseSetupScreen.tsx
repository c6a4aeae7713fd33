import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Typography } from '../../components/Typography';
import type { Eligibility } from '../../domain/practice/eligibility';
import { SESSION_LENGTHS } from '../../domain/practice/requests';
import { useEligibility } from '../../hooks/session/useEligibility';
import { useStartSession } from '../../hooks/session/useStartSession';
import { formatCount } from '../../lib/format';
import type { ScreenProps } from '../../navigation/routes';
import { ExercisePicker } from './components/ExercisePicker';
import { SourcePicker } from './components/SourcePicker';
import { createSetupState, toPracticeRequest, type SetupState } from './setupState';

const LENGTH_OPTIONS = SESSION_LENGTHS.map(value => ({ value, title: String(value) }));

function EligibilityMessage({ items, error, note }: Eligibility): ReactNode {
  if (error !== null) {
    return <Notice isError title={error} detail={note ?? undefined} />;
  }
  return (
    <Typography variant="caption" color="tertiary" className="text-center">
      {formatCount(items.length, items[0].itemType)} to choose from, weakest most often
      {note === null ? '' : `\n${note}`}
    </Typography>
  );
}

export function ExerciseSetupScreen({
  route,
  navigation,
}: ScreenProps<'ExerciseSetup'>): ReactNode {
  const [state, setState] = useState(() => createSetupState(route.params));
  const updateState = (changes: Partial<SetupState>): void => setState({ ...state, ...changes });
  const request = toPracticeRequest(state);
  const eligibility = useEligibility(request);
  const startSession = useStartSession(session => navigation.replace('Session', { session }));
  return (
    <Screen>
      <ScreenHeader title="Practice" />
      <ScreenBody className="gap-4 pt-1">
        <Section title="Exercise">
          <ExercisePicker
            value={state.exerciseType}
            onChange={exerciseType => updateState({ exerciseType })}
          />
        </Section>
        <Section title="Study">
          <SourcePicker request={request} onChange={updateState} />
        </Section>
        <Section title="Length">
          <SegmentedControl
            label="Length"
            options={LENGTH_OPTIONS}
            value={state.length}
            onChange={length => updateState({ length })}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        {eligibility && <EligibilityMessage {...eligibility} />}
        <Button
          title="Start"
          isDisabled={eligibility?.error !== null}
          onPress={() => startSession(request)}
        />
      </ScreenFooter>
    </Screen>
  );
}
