import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { findSign } from '../../data/characters';
import { getConcept } from '../../data/course';
import type { Concept, Lesson } from '../../data/course/types';
import { shuffleItems } from '../../lib/random';
import { buildQuestion, buildReadingQuestion } from '../practice/buildQuestion';
import type { QuestionContext } from '../practice/distractors';
import { appendShuffledRound } from '../practice/drills';
import { toSignItem, type CharacterItem, type SignItem, type WordItem } from '../practice/items';
import { getSubjectId, type Step } from '../practice/steps';
import { listEarlierGlyphs } from './courseProgress';

type NewItem = CharacterItem | SignItem;

/** How many characters are introduced before the first question on them. */
const BATCH_SIZE = 2;

function listNewItems(lesson: Lesson, includedCharacters: CharacterItem[]): NewItem[] {
  return lesson.glyphs.flatMap((glyph): NewItem[] => {
    const sign = findSign(glyph);
    return sign ? [toSignItem(sign)] : includedCharacters.filter(item => item.thai === glyph);
  });
}

function listCharacters(items: NewItem[]): CharacterItem[] {
  return items.filter(item => item.itemType === 'character');
}

/** A single remaining item joins the previous batch, since alone it would repeat. */
function splitIntoBatches(items: NewItem[]): NewItem[][] {
  const batches = chunk(items, BATCH_SIZE);
  return batches.at(-1)?.length === 1
    ? [...batches.slice(0, -2), batches.slice(-2).flat()]
    : batches;
}

/** Offers characters already met, and one other where `item` is the first of its kind. */
function buildChoiceStep(
  item: CharacterItem,
  exerciseType: 'recognise' | 'reverse',
  introducedCharacters: CharacterItem[],
  context: QuestionContext,
): Step {
  const isAlternative = (other: CharacterItem): boolean =>
    other !== item && other.character.kind === item.character.kind;
  const characters = introducedCharacters.some(isAlternative)
    ? introducedCharacters
    : context.characters.filter(isAlternative).slice(0, 1);
  return buildQuestion(item, exerciseType, { ...context, characters });
}

function buildCharacterSteps(
  newItems: NewItem[],
  earlierCharacters: CharacterItem[],
  context: QuestionContext,
): Step[] {
  const steps: Step[] = [];
  const introducedCharacters = [...earlierCharacters];
  for (const batch of splitIntoBatches(newItems)) {
    introducedCharacters.push(...listCharacters(batch));
    steps.push(
      ...batch.map((item): Step => ({ kind: 'introduction', item })),
      ...listCharacters(batch).map(item =>
        buildChoiceStep(item, 'recognise', introducedCharacters, context),
      ),
      ...batch.map((item): Step => ({ kind: 'drawing', exerciseType: 'trace', item })),
    );
  }
  const recallRounds = [
    listCharacters(newItems).map(item =>
      buildChoiceStep(item, 'reverse', introducedCharacters, context),
    ),
    listCharacters(newItems).map(item => buildQuestion(item, 'free', context)),
    // A fifth correct answer is the first that can master a character.
    listCharacters(newItems).map(item =>
      buildChoiceStep(item, 'recognise', introducedCharacters, context),
    ),
  ];
  return recallRounds.reduce(
    (allSteps, round) => appendShuffledRound(allSteps, round, context.getRandomNumber),
    steps,
  );
}

function buildConceptSteps(concept: Concept): Step[] {
  const choices = concept.check.choices.map((label, index) => ({
    label,
    isCorrect: index === concept.check.answerIndex,
  }));
  return [
    { kind: 'concept', concept },
    { kind: 'conceptCheck', concept, choices },
  ];
}

function separateRepeats(steps: Step[], separators: Step[]): Step[] {
  return steps.flatMap((step, index) => {
    const isRepeat =
      'item' in step && index > 0 && getSubjectId(step) === getSubjectId(steps[index - 1]);
    return isRepeat ? [separators[index % separators.length], step] : [step];
  });
}

/** `words` are the lesson's words, in order. Characters outside `context.characters` are skipped. */
export function buildLessonSteps(
  lesson: Lesson,
  words: WordItem[],
  context: QuestionContext,
): Step[] {
  const earlierGlyphs = listEarlierGlyphs(lesson);
  const earlierCharacters = context.characters.filter(({ thai }) => earlierGlyphs.includes(thai));
  const characterSteps = buildCharacterSteps(
    listNewItems(lesson, context.characters),
    earlierCharacters,
    context,
  );
  const readingSteps = words.map(word => buildReadingQuestion(word, context));
  const revisionSteps = shuffleItems(earlierCharacters, context.getRandomNumber)
    .slice(0, characterSteps.length)
    .map(item => buildChoiceStep(item, 'recognise', earlierCharacters, context));
  const [openingConcepts, laterConcepts] = partition(
    lesson.conceptIds.map(getConcept),
    concept => concept.isOpening,
  );
  return [
    ...openingConcepts.flatMap(buildConceptSteps),
    ...separateRepeats(characterSteps, revisionSteps.length > 0 ? revisionSteps : readingSteps),
    ...laterConcepts.flatMap(buildConceptSteps),
    ...readingSteps,
    buildQuestion(words[0], 'trace', context),
  ];
}
