import { createSeededRandom } from '../../../test/createSeededRandom';
import { createTestStore } from '../../../test/fixtures/createTestStore';
import { buildWordItem, getCharacterItem } from '../../../test/fixtures/practiceFixtures';
import { CHARACTERS } from '../../data/characters';
import type { PracticeRequest, SessionRequest } from '../../domain/practice/requests';
import type { ChoiceQuestion } from '../../domain/practice/steps';
import { loadSteps } from './loadSteps';

const FOCUS_REQUEST: PracticeRequest = {
  kind: 'practice',
  exerciseType: 'reverse',
  length: 10,
  source: { kind: 'characters', characterKinds: ['digit'], focusId: 'digit_1' },
};

async function loadQuestions(request: SessionRequest, excludedIds: string[] = []) {
  const { repository } = await createTestStore();
  await repository.progress.setCharactersExcluded(excludedIds, true);
  return (await loadSteps(
    { repository, getRandomNumber: createSeededRandom(1) },
    request,
  )) as ChoiceQuestion[];
}

function listSortedLabels({ choices }: ChoiceQuestion) {
  return choices.map(({ label }) => label).sort();
}

test('a focus alternates with other characters of its kind', async () => {
  const questions = await loadQuestions(FOCUS_REQUEST);

  expect(questions.map(({ item }) => item.thai).join('')).toMatch(/^(๑[๐๒-๙]){5}$/);
});

test('a session does not start when its focus is excluded', async () => {
  expect(await loadQuestions(FOCUS_REQUEST, ['digit_1'])).toEqual([]);
});

test('words are studied even when all of their characters are excluded', async () => {
  const request: PracticeRequest = {
    ...FOCUS_REQUEST,
    source: { kind: 'commonWords', bandIndex: 0 },
  };

  expect(
    await loadQuestions(
      request,
      CHARACTERS.map(({ id }) => id),
    ),
  ).toHaveLength(10);
});

test('a drill on a consonant and a vowel offers both as choices', async () => {
  const questions = await loadQuestions({
    kind: 'pair',
    characterIds: [getCharacterItem('ว').itemId, 'sara_aa'],
  });

  const labels = listSortedLabels(
    questions.find(({ exerciseType }) => exerciseType === 'reverse')!,
  );

  expect(labels).toEqual(expect.arrayContaining(['ว', '◌า']));
});

describe('a repeat', () => {
  test('keeps the original distractors', async () => {
    const [question] = await loadQuestions(FOCUS_REQUEST);

    const [repeatedQuestion] = await loadQuestions({ kind: 'repeat', questions: [question] });

    expect(listSortedLabels(repeatedQuestion)).toEqual(listSortedLabels(question));
  });

  test('skips a character that has since been excluded', async () => {
    const [question] = await loadQuestions(FOCUS_REQUEST);

    expect(await loadQuestions({ kind: 'repeat', questions: [question] }, ['digit_1'])).toEqual([]);
  });

  test('skips a word that has since been deleted', async () => {
    const question = {
      kind: 'drawing',
      exerciseType: 'trace',
      item: buildWordItem('แมว', 'cat'),
    } as const;

    expect(await loadQuestions({ kind: 'repeat', questions: [question] })).toEqual([]);
  });
});
