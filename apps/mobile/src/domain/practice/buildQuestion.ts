import uniqBy from 'lodash/uniqBy';
import { shuffleItems } from '../../lib/random';
import type { ExerciseType } from '../progress/types';
import { CLASS_LABELS, CONSONANT_CLASSES, TONE_LABELS, TONES } from '../reading/labels';
import { findToneDrillSyllable } from '../reading/readWord';
import { pickDistractors, type QuestionContext } from './distractors';
import type { StudyItem, WordItem } from './items';
import type { Choice, ChoiceQuestion, DrawingQuestion } from './steps';

type ChoiceText = Pick<Choice, 'label' | 'caption'>;

function toThaiText({ thai }: StudyItem): ChoiceText {
  return { label: thai };
}

function toMeaningText({ meaning }: StudyItem): ChoiceText {
  return { label: meaning };
}

function toNameText({ romanization, meaning }: StudyItem): ChoiceText {
  return { label: romanization ?? '', caption: meaning };
}

function buildItemChoices(
  answer: StudyItem,
  toText: (item: StudyItem) => ChoiceText,
  context: QuestionContext,
): Choice[] {
  const choices = [answer, ...pickDistractors(answer, context)].map(item => ({
    ...toText(item),
    item,
    isCorrect: item === answer,
  }));
  return shuffleItems(uniqBy(choices, 'label'), context.getRandomNumber);
}

function buildClassChoices(item: StudyItem): Choice[] {
  const expectedClass = item.itemType === 'character' ? item.character.consonantClass : null;
  return CONSONANT_CLASSES.map(consonantClass => ({
    label: CLASS_LABELS[consonantClass],
    isCorrect: consonantClass === expectedClass,
  }));
}

function buildToneChoices(item: StudyItem): Choice[] {
  const expectedTone = item.itemType === 'word' ? findToneDrillSyllable(item.word)?.tone : null;
  return TONES.map(tone => ({ label: TONE_LABELS[tone], tone, isCorrect: tone === expectedTone }));
}

function buildChoices(
  item: StudyItem,
  exerciseType: ChoiceQuestion['exerciseType'],
  context: QuestionContext,
): Choice[] {
  switch (exerciseType) {
    case 'recognise':
      return buildItemChoices(item, item.itemType === 'word' ? toMeaningText : toNameText, context);
    case 'reverse':
    case 'fonts':
      return buildItemChoices(item, toThaiText, context);
    case 'class':
      return buildClassChoices(item);
    case 'tone':
      return buildToneChoices(item);
  }
}

/** An item for which `context` has no distractor is traced instead. */
export function buildQuestion(
  item: StudyItem,
  exerciseType: ExerciseType,
  context: QuestionContext,
): ChoiceQuestion | DrawingQuestion {
  if (exerciseType === 'trace' || exerciseType === 'free') {
    return { kind: 'drawing', exerciseType, item };
  }
  const choices = buildChoices(item, exerciseType, context);
  return choices.length > 1
    ? { kind: 'choice', exerciseType, item, choices }
    : { kind: 'drawing', exerciseType: 'trace', item };
}

/** Asks for a word's pronunciation, which a learner can work out without knowing its meaning. */
export function buildReadingQuestion(item: WordItem, context: QuestionContext): ChoiceQuestion {
  const choices = buildItemChoices(item, toNameText, context);
  return { kind: 'choice', exerciseType: 'recognise', item, choices, asksPronunciation: true };
}
