import type { Answer } from '../../domain/practice/answers';
import type { SessionRequest } from '../../domain/practice/requests';
import type { Session, SessionState } from '../../domain/practice/sessionState';
import { getSubjectId, type Step } from '../../domain/practice/steps';
import type { Repository } from '../../store/types';
import { loadSteps, type SessionDependencies } from './loadSteps';

async function markSharedMeanings({ words }: Repository, steps: Step[]): Promise<Step[]> {
  const wordIds = steps
    .filter(
      step =>
        step.kind === 'drawing' && step.exerciseType === 'free' && step.item.itemType === 'word',
    )
    .map(getSubjectId);
  if (wordIds.length === 0) {
    return steps;
  }
  const sharedIds = await words.getIdsWithSharedMeaning(wordIds);
  return steps.map(step =>
    sharedIds.includes(getSubjectId(step)) ? { ...step, hasSharedMeaning: true } : step,
  );
}

function toSourceKey(request: SessionRequest): string {
  if (request.kind === 'practice') {
    return Object.values(request.source).join(':');
  }
  return request.kind === 'lesson' ? `lesson:${request.lessonId}` : request.kind;
}

/** Resolves with null, and stores nothing, if `request` cannot start. */
export async function startSession(
  dependencies: SessionDependencies,
  request: SessionRequest,
): Promise<Session | null> {
  const { repository } = dependencies;
  const steps = await markSharedMeanings(repository, await loadSteps(dependencies, request));
  if (steps.length === 0) {
    return null;
  }
  const id = await repository.practice.startSession({
    exerciseType: request.kind === 'practice' ? request.exerciseType : 'mixed',
    source: toSourceKey(request),
    length: steps.length,
  });
  return { id, request, steps };
}

/** Idempotent per step. Signs and concepts have no mastery, so their answers are not stored. */
export async function saveAnswer(
  { practice }: Repository,
  sessionId: string,
  { steps, stepIndex }: SessionState,
  { isCorrect, score, mistakenFor }: Answer,
): Promise<void> {
  const step = steps[stepIndex];
  if (!('exerciseType' in step) || step.item.itemType === 'sign') {
    return;
  }
  await practice.recordAnswer({
    sessionId,
    questionIndex: stepIndex,
    itemType: step.item.itemType,
    itemId: step.item.itemId,
    exerciseType: step.exerciseType,
    isCorrect,
    score,
    mistakenForId: mistakenFor?.itemId ?? null,
  });
}

export async function finishSession(
  { practice, progress }: Repository,
  { id, request }: Session,
): Promise<void> {
  if (request.kind === 'lesson') {
    await progress.completeLesson(request.lessonId);
  }
  await practice.endSession(id, 'finished');
}
