import {
  buildContext,
  buildWordItem,
  getCharacterItem,
  getCharacterItems,
} from '../../../test/fixtures/practiceFixtures';
import { buildQuestion } from './buildQuestion';
import type { ChoiceQuestion } from './steps';

function listChoices(...parameters: Parameters<typeof buildQuestion>) {
  return (buildQuestion(...parameters) as ChoiceQuestion).choices;
}

function listSortedLabels(...parameters: Parameters<typeof buildQuestion>) {
  return listChoices(...parameters)
    .map(({ label }) => label)
    .sort();
}

describe('a character question', () => {
  test('offers four distinct characters of the same kind', () => {
    expect(listSortedLabels(getCharacterItem('◌่'), 'reverse', buildContext())).toEqual([
      '◌่',
      '◌้',
      '◌๊',
      '◌๋',
    ]);
  });

  test('offers two choices when only one other character is included', () => {
    const context = buildContext({ characters: getCharacterItems('ก ข ๑') });

    expect(listSortedLabels(getCharacterItem('ก'), 'reverse', context)).toEqual(['ก', 'ข']);
  });

  test('becomes a trace when no other character of its kind is included', () => {
    const context = buildContext({ characters: getCharacterItems('ก ๑') });

    expect(buildQuestion(getCharacterItem('ก'), 'recognise', context).exerciseType).toBe('trace');
  });

  test('puts the right answer at every index', () => {
    const context = buildContext();

    const indices = Array.from({ length: 40 }, () =>
      listChoices(getCharacterItem('ก'), 'recognise', context).findIndex(
        choice => choice.isCorrect,
      ),
    );

    expect(new Set(indices)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('offers a look-alike more often as mastery grows', () => {
    const countLookAlikes = (mastery: number) => {
      const context = buildContext({ masteryById: { ko_kai: mastery } });
      const labelLists = Array.from({ length: 200 }, () =>
        listSortedLabels(getCharacterItem('ก'), 'reverse', context),
      );
      return labelLists.filter(labels => labels.includes('ถ')).length;
    };

    expect(countLookAlikes(0)).toBeLessThan(30);
    expect(countLookAlikes(0.9)).toBeGreaterThan(120);
  });

  test('marks the class of a consonant as correct', () => {
    expect(listChoices(getCharacterItem('ข'), 'class', buildContext())).toEqual([
      { label: 'Low class', isCorrect: false },
      { label: 'Mid class', isCorrect: false },
      { label: 'High class', isCorrect: true },
    ]);
  });
});

describe('a word question', () => {
  const eat = buildWordItem('กิน', 'to eat');
  const commonWords = [
    buildWordItem('แมว', 'cat'),
    buildWordItem('หมา', 'dog'),
    buildWordItem('นก', 'bird'),
  ];

  test('takes the distractors that a small collection lacks from the next list', () => {
    const context = buildContext({
      wordLists: [[eat, buildWordItem('ไป', 'to go')], commonWords.slice(0, 2)],
    });

    expect(listSortedLabels(eat, 'recognise', context)).toEqual(['cat', 'dog', 'to eat', 'to go']);
  });

  test.each([
    ['the same meaning', [buildWordItem('ทาน', 'To eat')]],
    ['the same meaning and a qualifier', [buildWordItem('ทาน', 'to eat (polite)')]],
    ['the meaning as one of its senses', [buildWordItem('ทาน', 'alms; to eat')]],
    ['the same spelling', [buildWordItem('กิน', 'to use up')]],
    [
      'a homograph of the same meaning',
      [buildWordItem('ทาน', 'alms'), buildWordItem('ทาน', 'to eat')],
    ],
  ])('never offers a word with %s', (_, ambiguousWords) => {
    const context = buildContext({ wordLists: [[eat, ...ambiguousWords], commonWords] });

    expect(listSortedLabels(eat, 'recognise', context)).toEqual(['bird', 'cat', 'dog', 'to eat']);
  });

  test('marks only the tone of the word as correct', () => {
    const choices = listChoices(buildWordItem('ข้าว', 'rice'), 'tone', buildContext());

    expect(choices.filter(choice => choice.isCorrect).map(({ label }) => label)).toEqual([
      'Falling',
    ]);
  });
});
