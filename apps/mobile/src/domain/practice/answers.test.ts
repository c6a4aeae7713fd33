import { buildWordItem, getCharacterItem } from '../../../test/fixtures/practiceFixtures';
import type { DrawingGrade } from '../handwriting/types';
import { toChoiceAnswer, toDrawingAnswer } from './answers';

test('a wrong choice records the character that was chosen', () => {
  expect(
    toChoiceAnswer({ label: 'gɔɔ gài', isCorrect: false, item: getCharacterItem('ก') }),
  ).toEqual({
    isCorrect: false,
    score: 0,
    mistakenFor: { itemId: 'ko_kai', label: 'ก' },
  });
});

test('a wrong drawing records the character that it resembles', () => {
  const grade = { score: 0, fault: { kind: 'otherCharacter', glyph: 'ี' } } as DrawingGrade;

  expect(toDrawingAnswer(getCharacterItem('◌ิ'), [grade], 'normal').mistakenFor).toEqual({
    itemId: 'sara_ii',
    label: '◌ี',
  });
});

test.each([
  ['lenient', true],
  ['normal', false],
] as const)('a word that averages 0.625 on %s has isCorrect %s', (strictness, isCorrect) => {
  const grades = [{ score: 1 }, { score: 0.25 }] as DrawingGrade[];

  expect(toDrawingAnswer(buildWordItem('นา', 'field'), grades, strictness)).toEqual({
    isCorrect,
    score: 0.625,
    mistakenFor: null,
  });
});
