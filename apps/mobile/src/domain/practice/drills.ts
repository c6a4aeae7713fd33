import sortBy from 'lodash/sortBy';
import { listLookAlikes } from '../../data/confusables';
import { shuffleItems, type RandomSource } from '../../lib/random';
import type { ExerciseType } from '../progress/types';
import { buildQuestion } from './buildQuestion';
import type { QuestionContext } from './distractors';
import type { StudyItem } from './items';
import { getSubjectId, type Question, type Step } from './steps';

const REVERSE_FROM_MASTERY = 0.4;
const WRITING_FROM_MASTERY = 0.7;

/** Appends `round` in random order, without starting it on the subject that `steps` ends on. */
export function appendShuffledRound(
  steps: Step[],
  round: Step[],
  getRandomNumber: RandomSource,
): Step[] {
  const shuffledRound = shuffleItems(round, getRandomNumber);
  const lastStep = steps.at(-1);
  if (lastStep && round.length > 0 && getSubjectId(lastStep) === getSubjectId(shuffledRound[0])) {
    shuffledRound.reverse();
  }
  return [...steps, ...shuffledRound];
}

function chooseReviewExercise(mastery: number): ExerciseType {
  if (mastery >= WRITING_FROM_MASTERY) {
    return 'free';
  }
  return mastery >= REVERSE_FROM_MASTERY ? 'reverse' : 'recognise';
}

export function buildReviewSteps(dueItems: StudyItem[], context: QuestionContext): Step[] {
  return shuffleItems(dueItems, context.getRandomNumber).map(item =>
    buildQuestion(item, chooseReviewExercise(context.masteryById[item.itemId] ?? 0), context),
  );
}

/** The choice rounds include a third character; otherwise the answers would simply alternate. */
export function buildPairSteps(characterIds: string[], context: QuestionContext): Step[] {
  const pair = context.characters.filter(({ itemId }) => characterIds.includes(itemId));
  const lookAlikes = pair.flatMap(({ thai }) => listLookAlikes(thai));
  const otherCharacters = sortBy(
    context.characters.filter(
      item => item.character.kind === pair[0]?.character.kind && !pair.includes(item),
    ),
    ({ itemId }) => context.masteryById[itemId] === undefined,
    ({ thai }) => !lookAlikes.includes(thai),
  );
  const characters = [...pair, ...otherCharacters.slice(0, 1)];
  const pairContext = { ...context, characters, mixesKinds: true };
  const rounds: Step[][] = [
    pair.map(item => buildQuestion(item, 'trace', pairContext)),
    characters.map(item => buildQuestion(item, 'recognise', pairContext)),
    characters.map(item => buildQuestion(item, 'reverse', pairContext)),
    pair.map(item => buildQuestion(item, 'free', pairContext)),
  ];
  return rounds.reduce((steps, round) =>
    appendShuffledRound(steps, round, context.getRandomNumber),
  );
}

/** Keeps each question's distractors, which came from the original source, in a new order. */
export function buildRepeatSteps(
  questions: Question[],
  unavailableIds: string[],
  getRandomNumber: RandomSource,
): Step[] {
  const isAvailable = (id: string): boolean => !unavailableIds.includes(id);
  const availableQuestions = questions.filter(question => isAvailable(getSubjectId(question)));
  return shuffleItems(availableQuestions, getRandomNumber).map(question => {
    if (question.kind !== 'choice' || !question.choices.every(choice => choice.item)) {
      return question;
    }
    const choices = question.choices.filter(({ item }) => item && isAvailable(item.itemId));
    return { ...question, choices: shuffleItems(choices, getRandomNumber) };
  });
}
