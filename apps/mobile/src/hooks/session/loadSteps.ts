import difference from 'lodash/difference';
import { getCharacter } from '../../data/characters';
import { getLesson } from '../../data/course';
import { buildLessonSteps } from '../../domain/course/buildLessonSteps';
import { buildQuestion } from '../../domain/practice/buildQuestion';
import { chooseItems } from '../../domain/practice/chooseItems';
import type { QuestionContext } from '../../domain/practice/distractors';
import { buildPairSteps, buildRepeatSteps, buildReviewSteps } from '../../domain/practice/drills';
import { hasGlyphToDraw } from '../../domain/practice/eligibility';
import {
  listIncludedCharacters,
  toCharacterItem,
  toWordItem,
  type WordItem,
} from '../../domain/practice/items';
import type { PracticeRequest, SessionRequest } from '../../domain/practice/requests';
import type { Question, Step } from '../../domain/practice/steps';
import type { ItemType } from '../../domain/progress/types';
import type { RandomSource } from '../../lib/random';
import type { Repository } from '../../store/types';
import { loadEligibility, loadWordItems } from './loadEligibility';

/** However many items are due, one review asks no more than this. */
const REVIEW_LENGTH = 20;

export interface SessionDependencies {
  repository: Repository;
  getRandomNumber: RandomSource;
}

async function loadQuestionContext(
  { repository, getRandomNumber }: SessionDependencies,
  words: WordItem[],
): Promise<QuestionContext> {
  const { progress } = repository;
  const [excludedIds, characterMastery, wordMastery, commonWords] = await Promise.all([
    progress.getExcludedCharacterIds(),
    progress.getCharacterMastery(),
    progress.getWordMastery(words.map(({ itemId }) => itemId)),
    words.length > 0 ? loadWordItems(repository, { kind: 'commonWords', bandIndex: 0 }) : [],
  ]);
  return {
    characters: listIncludedCharacters(excludedIds),
    wordLists: [words, commonWords],
    masteryById: { ...characterMastery, ...wordMastery },
    getRandomNumber,
  };
}

async function loadPracticeSteps(
  dependencies: SessionDependencies,
  request: PracticeRequest,
): Promise<Step[]> {
  const { items, error } = await loadEligibility(dependencies.repository, request);
  if (error !== null) {
    return [];
  }
  const { source, length, exerciseType } = request;
  const context = await loadQuestionContext(
    dependencies,
    items.filter(item => item.itemType === 'word'),
  );
  const focusId = source.kind === 'characters' ? source.focusId : undefined;
  return chooseItems(items, { length, focusId }, context).map(item =>
    buildQuestion(item, exerciseType, context),
  );
}

async function loadLessonSteps(
  dependencies: SessionDependencies,
  lessonId: string,
): Promise<Step[]> {
  const lesson = getLesson(lessonId);
  const words = (await dependencies.repository.words.getCommonWordsBySpelling(lesson.words)).map(
    toWordItem,
  );
  const context = await loadQuestionContext(dependencies, words);
  return buildLessonSteps(lesson, words, { ...context, wordLists: [words] });
}

async function loadReviewSteps(dependencies: SessionDependencies): Promise<Step[]> {
  const { repository } = dependencies;
  const dueItems = await repository.progress.getDueItems(REVIEW_LENGTH);
  const listIds = (itemType: ItemType): string[] =>
    dueItems.filter(item => item.itemType === itemType).map(({ itemId }) => itemId);
  const characters = listIds('character').map(getCharacter).map(toCharacterItem);
  const words = (await repository.words.getWordsByIds(listIds('word'))).map(toWordItem);
  return buildReviewSteps(
    [...characters, ...words],
    await loadQuestionContext(dependencies, words),
  );
}

async function loadWritingSteps(
  { repository }: SessionDependencies,
  wordId: string,
): Promise<Step[]> {
  const words = (await repository.words.getWordsByIds([wordId])).map(toWordItem);
  return words
    .filter(hasGlyphToDraw)
    .map(item => ({ kind: 'drawing', exerciseType: 'trace', item }));
}

/** From the summary, the learner may have excluded a missed character or deleted a missed word. */
async function loadRepeatSteps(
  { repository, getRandomNumber }: SessionDependencies,
  questions: Question[],
): Promise<Step[]> {
  const wordIds = questions.flatMap(question =>
    'item' in question && question.item.itemType === 'word' ? [question.item.itemId] : [],
  );
  const storedIds = (await repository.words.getWordsByIds(wordIds)).map(({ id }) => id);
  const excludedIds = await repository.progress.getExcludedCharacterIds();
  return buildRepeatSteps(
    questions,
    [...excludedIds, ...difference(wordIds, storedIds)],
    getRandomNumber,
  );
}

/** Resolves with no steps if `request` cannot start. */
export async function loadSteps(
  dependencies: SessionDependencies,
  request: SessionRequest,
): Promise<Step[]> {
  switch (request.kind) {
    case 'practice':
      return loadPracticeSteps(dependencies, request);
    case 'lesson':
      return loadLessonSteps(dependencies, request.lessonId);
    case 'review':
      return loadReviewSteps(dependencies);
    case 'pair':
      return buildPairSteps(request.characterIds, await loadQuestionContext(dependencies, []));
    case 'word':
      return loadWritingSteps(dependencies, request.wordId);
    case 'repeat':
      return loadRepeatSteps(dependencies, request.questions);
  }
}
