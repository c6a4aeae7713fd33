import { LESSONS } from '../../data/course';
import { findNextLesson, getKnownCharacterIds } from './courseProgress';

test.each([
  ['nothing is done', [], 'first-words'],
  ['earlier lessons were skipped', ['leading-vowels'], 'silent-initial'],
  ['only skipped lessons remain', ['first-words', 'obsolete-letters'], 'upper-vowels'],
  ['every lesson is done', LESSONS.map(({ id }) => id), undefined],
])('finds the next lesson when %s', (_, completedIds, expectedId) => {
  expect(findNextLesson(completedIds)?.id).toBe(expectedId);
});

test('a character is known from a mastery of 0.8, or when it is excluded', () => {
  expect(getKnownCharacterIds({ ko_kai: 0.8, kho_khai: 0.79 }, ['sara_aa'])).toEqual(
    new Set(['ko_kai', 'sara_aa']),
  );
});
