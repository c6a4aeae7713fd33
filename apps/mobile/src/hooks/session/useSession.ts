import { useMutation, useQueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import type { Answer } from '../../domain/practice/answers';
import {
  advanceStep,
  applyAnswer,
  createSessionState,
  type Session,
  type SessionState,
} from '../../domain/practice/sessionState';
import { SAVE_FAILED_MESSAGE, useRepository, useRepositoryMutation } from '../useRepository';
import { useToast } from '../useToast';
import { finishSession, saveAnswer } from './sessionLifecycle';

interface SessionController {
  state: SessionState;
  isFinished: boolean;
  submitAnswer: (answer: Answer) => void;
  goToNextStep: () => void;
}

export function useSession(session: Session): SessionController {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [state, setState] = useState(() => createSessionState(session));
  const [isFinished, setIsFinished] = useState(false);
  const isLastStep = state.stepIndex === state.steps.length - 1;

  const answerWrite = useMutation({
    mutationFn: (answer: Answer) => saveAnswer(repository, session.id, state, answer),
    onError: () => showToast(SAVE_FAILED_MESSAGE),
  });

  // The session does not move on from an answer that is not stored.
  const completeStep = useRepositoryMutation(
    async () => {
      if (state.answer && !answerWrite.isSuccess) {
        await saveAnswer(repository, session.id, state, state.answer);
      }
      if (isLastStep) {
        await finishSession(repository, session);
      }
    },
    { invalidates: isLastStep ? ['progress'] : [] },
  );

  // The screens below refresh once, on leaving, and not after every answer.
  useEffect(
    () => () => {
      // No effect on a finished session. After a failure, the next launch abandons the session.
      repository.practice.endSession(session.id, 'abandoned').catch(noop);
      queryClient.invalidateQueries({ queryKey: ['progress'] });
    },
    [repository, queryClient, session.id],
  );

  return {
    state,
    isFinished,
    submitAnswer(answer) {
      setState(currentState => applyAnswer(currentState, answer));
      answerWrite.mutate(answer);
    },
    goToNextStep() {
      completeStep.run(undefined, () =>
        isLastStep ? setIsFinished(true) : setState(advanceStep(state)),
      );
    },
  };
}
