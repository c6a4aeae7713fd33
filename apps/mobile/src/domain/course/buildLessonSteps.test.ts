import fc from 'fast-check';
import { createSeededRandom } from '../../../test/createSeededRandom';
import {
  buildContext,
  buildWord,
  listAdjacentRepeats,
} from '../../../test/fixtures/practiceFixtures';
import { CHARACTERS } from '../../data/characters';
import commonWords from '../../data/commonWords.json';
import { getLesson, LESSONS } from '../../data/course';
import type { Lesson } from '../../data/course/types';
import { listIncludedCharacters, toWordItem } from '../practice/items';
import { getSubjectId, type Step } from '../practice/steps';
import { buildLessonSteps } from './buildLessonSteps';

const ALL_IDS = CHARACTERS.map(({ id }) => id);

function buildSteps(lesson: Lesson, excludedIds: string[] = [], seed = 1) {
  const words = lesson.words.map(thai =>
    toWordItem(
      buildWord(
        thai,
        commonWords.find(word => word.thai === thai),
      ),
    ),
  );
  const context = buildContext({
    characters: listIncludedCharacters(excludedIds),
    wordLists: [words],
    getRandomNumber: createSeededRandom(seed),
  });
  return buildLessonSteps(lesson, words, context);
}

function listStepTypes(steps: Step[], thai: string) {
  return steps
    .filter(step => 'item' in step && step.item.thai === thai)
    .map(step => ('exerciseType' in step ? step.exerciseType : step.kind));
}

function assertForAnyLesson(assertSteps: (steps: Step[], excludedIds: string[]) => void) {
  fc.assert(
    fc.property(
      fc.constantFrom(...LESSONS),
      fc.subarray(ALL_IDS),
      fc.nat(),
      (lesson, excludedIds, seed) =>
        assertSteps(buildSteps(lesson, excludedIds, seed), excludedIds),
    ),
    { seed: 7, numRuns: 400 },
  );
}

test('every character is met, recognised, traced, picked by name and written, in that order', () => {
  const steps = LESSONS.flatMap(lesson => buildSteps(lesson));

  const sequences = CHARACTERS.map(({ glyph }) =>
    listStepTypes(steps, glyph).slice(0, 5).join(' '),
  );

  expect(new Set(sequences)).toEqual(new Set(['introduction recognise trace reverse free']));
});

test('a sign is only met and traced', () => {
  expect(listStepTypes(buildSteps(getLesson('signs')), 'ๆ')).toEqual(['introduction', 'trace']);
});

test('lesson 1 ends with reading three words and writing one', () => {
  expect(buildSteps(LESSONS[0]).slice(-4)).toMatchObject([
    { asksPronunciation: true, item: { thai: 'นา' } },
    { asksPronunciation: true, item: { thai: 'ยา' } },
    { asksPronunciation: true, item: { thai: 'งาน' } },
    { kind: 'drawing', item: { thai: 'นา' } },
  ]);
});

test('a lesson whose characters are all excluded keeps its cards and its words', () => {
  expect(buildSteps(LESSONS[0], ALL_IDS).map(({ kind }) => kind)).toEqual([
    'concept',
    'conceptCheck',
    'concept',
    'conceptCheck',
    'choice',
    'choice',
    'choice',
    'drawing',
  ]);
});

test('no item appears twice in a row, whatever is excluded', () => {
  assertForAnyLesson(steps => {
    expect(
      listAdjacentRepeats(steps.filter(({ kind }) => kind !== 'concept').map(getSubjectId)),
    ).toEqual([]);
  });
});

test('an excluded character is neither a question nor a choice', () => {
  assertForAnyLesson((steps, excludedIds) => {
    const choiceIds = steps.flatMap(step =>
      'choices' in step ? step.choices.map(({ item }) => item?.itemId) : [],
    );
    const shownIds = [...steps.map(getSubjectId), ...choiceIds];

    expect(excludedIds.filter(id => shownIds.includes(id))).toEqual([]);
  });
});
