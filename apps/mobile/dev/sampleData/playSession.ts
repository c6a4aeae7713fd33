import { toChoiceAnswer, type Answer } from '../../src/domain/practice/answers';
import type { SessionRequest } from '../../src/domain/practice/requests';
import {
  advanceStep,
  applyAnswer,
  createSessionState,
} from '../../src/domain/practice/sessionState';
import { isQuestion, type Question, type Step } from '../../src/domain/practice/steps';
import type { SessionDependencies } from '../../src/hooks/session/loadSteps';
import { finishSession, saveAnswer, startSession } from '../../src/hooks/session/sessionLifecycle';

function createAnswer(question: Question, isCorrect: boolean): Answer {
  const choice =
    'choices' in question && question.choices.find(option => option.isCorrect === isCorrect);
  return choice
    ? toChoiceAnswer(choice)
    : { isCorrect, score: isCorrect ? 0.95 : 0, mistakenFor: null };
}

/** Plays a whole session without screens, and returns its steps, retries included. */
export async function playSession(
  dependencies: SessionDependencies,
  request: SessionRequest,
  answersCorrectly: (question: Question) => boolean,
): Promise<Step[]> {
  const session = await startSession(dependencies, request);
  if (session === null) {
    return [];
  }
  let state = createSessionState(session);
  while (state.stepIndex < state.steps.length) {
    const step = state.steps[state.stepIndex];
    if (isQuestion(step)) {
      const answer = createAnswer(step, answersCorrectly(step));
      await saveAnswer(dependencies.repository, session.id, state, answer);
      state = applyAnswer(state, answer);
    }
    state = advanceStep(state);
  }
  await finishSession(dependencies.repository, session);
  return state.steps;
}
