import {
  answerOnce,
  createTestStore,
  queryColumn,
  startSession,
  type TestStore,
} from '../../../test/fixtures/createTestStore';
import { buildAnswer } from '../../../test/fixtures/storeFixtures';
import type { Repository } from '../types';

let store: TestStore;
let repository: Repository;

beforeEach(async () => {
  store = await createTestStore();
  ({ repository } = store);
});

test('mastery becomes 0.7 of its previous value plus 0.3 of the score', async () => {
  await answerOnce(repository);
  await answerOnce(repository, { score: 0.8 });
  expect(await repository.progress.getCharacterMastery()).toEqual({
    ko_kai: expect.closeTo(0.45, 10),
  });
});

test('a double tap records one answer', async () => {
  const sessionId = await startSession(repository);
  await Promise.all([
    repository.practice.recordAnswer(buildAnswer(sessionId)),
    repository.practice.recordAnswer(buildAnswer(sessionId, { isCorrect: false })),
  ]);
  expect(await repository.progress.getCharacterMastery()).toEqual({ ko_kai: 0.3 });
  expect(queryColumn(store, 'SELECT is_correct FROM attempts')).toEqual([1]);
  expect((await repository.progress.getActivity()).todayCount).toBe(1);
});

test('an attempt stores its local date and what it was taken for', async () => {
  store.setTime('2027-01-08T23:59');
  await answerOnce(repository, { isCorrect: false, mistakenForId: 'tho_thung' });
  expect(queryColumn(store, `SELECT local_date || ' ' || mistaken_for_id FROM attempts`)).toEqual([
    '2027-01-08 tho_thung',
  ]);
});

test('a finished session cannot become abandoned', async () => {
  const sessionId = await startSession(repository);
  await repository.practice.endSession(sessionId, 'finished');
  await repository.practice.endSession(sessionId, 'abandoned');
  expect(queryColumn(store, 'SELECT state FROM sessions')).toEqual(['finished']);
});

test('an answer for a word deleted during the session counts only toward the day', async () => {
  await answerOnce(repository, { itemType: 'word', itemId: 'deleted' });
  expect(await repository.progress.countStudiedWords()).toBe(0);
  expect((await repository.progress.getActivity()).todayCount).toBe(1);
});
