import type { SessionRequest } from '../../domain/practice/requests';
import type { Session } from '../../domain/practice/sessionState';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useRepositoryMutation } from '../useRepository';
import { useUpdateSettings } from '../useSettings';
import { useToast } from '../useToast';
import { startSession } from './sessionLifecycle';

/** `openSession` replaces the default, which pushes the session screen. */
export function useStartSession(
  openSession?: (session: Session) => void,
): (request: SessionRequest) => void {
  const navigation = useStackNavigation();
  const { getRandomNumber } = useServices();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const start = useRepositoryMutation(
    (repository, request: SessionRequest) => startSession({ repository, getRandomNumber }, request),
    { invalidates: [] },
  );

  function handleStart(session: Session): void {
    const { request } = session;
    if (request.kind === 'practice' || request.kind === 'lesson') {
      updateSettings({ lastMode: request.kind === 'practice' ? request : { kind: 'course' } });
    }
    if (openSession) {
      openSession(session);
    } else {
      navigation.push('Session', { session });
    }
  }

  function handleRefusal(request: SessionRequest): void {
    if (request.kind === 'practice') {
      navigation.navigate('ExerciseSetup', request);
    } else {
      showToast('There is nothing to practise here right now');
    }
  }

  return request => {
    // The screen stays tappable during the transition to the session that a first tap started.
    if (navigation.isFocused()) {
      start.run(request, session => (session ? handleStart(session) : handleRefusal(request)));
    }
  };
}
