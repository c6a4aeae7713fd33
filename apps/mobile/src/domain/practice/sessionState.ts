import uniqBy from 'lodash/uniqBy';
import type { Answer } from './answers';
import type { StudyItem } from './items';
import type { SessionRequest } from './requests';
import { getSubjectId, isQuestion, type Question, type Step } from './steps';

/** The number of steps between a miss and its retry. */
const RETRY_GAP = 3;

export interface Session {
  id: string;
  request: SessionRequest;
  steps: Step[];
}

export interface Result {
  question: Question;
  answer: Answer;
}

export interface SessionState {
  steps: Step[];
  stepIndex: number;
  /** The answer to the current step, once it is given. */
  answer: Answer | null;
  /** Excludes retries. */
  results: Result[];
  retriesMisses: boolean;
}

export function createSessionState({ request, steps }: Session): SessionState {
  return {
    steps,
    stepIndex: 0,
    answer: null,
    results: [],
    retriesMisses: request.kind === 'lesson',
  };
}

function insertRetry(steps: Step[], missedIndex: number): Step[] {
  const retry = { ...steps[missedIndex], isRetry: true };
  const hasOtherSubject = (step?: Step): boolean =>
    !step || getSubjectId(step) !== getSubjectId(retry);

  const firstIndex = Math.min(missedIndex + 1 + RETRY_GAP, steps.length);
  for (let index = firstIndex; index <= steps.length; index++) {
    const previousStep = steps[index - 1];
    if (
      isQuestion(previousStep) &&
      hasOtherSubject(previousStep) &&
      hasOtherSubject(steps[index])
    ) {
      return [...steps.slice(0, index), retry, ...steps.slice(index)];
    }
  }
  const separator = steps.findLast(step => isQuestion(step) && hasOtherSubject(step));
  return separator ? [...steps, { ...separator, isRetry: true }, retry] : steps;
}

/** Ignores a second answer to the same step. */
export function applyAnswer(state: SessionState, answer: Answer): SessionState {
  const step = state.steps[state.stepIndex];
  if (state.answer !== null || !isQuestion(step)) {
    return state;
  }
  if (step.isRetry) {
    return { ...state, answer };
  }
  const needsRetry = state.retriesMisses && !answer.isCorrect;
  return {
    ...state,
    answer,
    results: [...state.results, { question: step, answer }],
    steps: needsRetry ? insertRetry(state.steps, state.stepIndex) : state.steps,
  };
}

export function advanceStep(state: SessionState): SessionState {
  return { ...state, stepIndex: state.stepIndex + 1, answer: null };
}

/** Returns the first miss of each subject. */
export function listMisses(results: Result[]): Result[] {
  const misses = results.filter(({ answer }) => !answer.isCorrect);
  return uniqBy(misses, ({ question }) => getSubjectId(question));
}

export function listItemsWithoutMiss(results: Result[]): StudyItem[] {
  const missedIds = listMisses(results).map(({ question }) => getSubjectId(question));
  const items = results.flatMap(({ question }) => ('item' in question ? [question.item] : []));
  return uniqBy(items, 'itemId')
    .filter(item => item.itemType !== 'sign')
    .filter(({ itemId }) => !missedIds.includes(itemId));
}
