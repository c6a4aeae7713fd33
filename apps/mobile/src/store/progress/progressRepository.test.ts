import {
  answerOnce,
  createTestStore,
  listMeanings,
  queryColumn,
  type TestStore,
} from '../../../test/fixtures/createTestStore';
import { buildWordInput } from '../../../test/fixtures/storeFixtures';
import type { AnswerInput, ProgressRepository } from '../types';

let store: TestStore;
let progress: ProgressRepository;

beforeEach(async () => {
  store = await createTestStore();
  ({ progress } = store.repository);
});

async function answerAt(localTime: string, answer?: Partial<AnswerInput>): Promise<void> {
  store.setTime(localTime);
  await answerOnce(store.repository, answer);
}

function recordMistake(itemId: string, mistakenForId: string): Promise<unknown> {
  return answerOnce(store.repository, { itemId, mistakenForId, isCorrect: false });
}

test.each([
  ['is 0 without answers', [], '01-08', 0],
  ['grows once per day', ['01-07', '01-08', '01-08'], '01-08', 2],
  ['still shows until the next day ends', ['01-06', '01-07'], '01-08', 2],
  ['ends after a day without answers', ['01-05', '01-06'], '01-08', 0],
  ['restarts after a gap', ['01-05', '01-06', '01-08'], '01-08', 1],
  ['continues into the next month', ['02-27', '02-28', '03-01'], '03-01', 3],
  ['survives a flight back to the previous date', ['01-07', '01-08', '01-09'], '01-08', 3],
  ['joins two streaks when travel fills the gap', ['01-06', '01-08', '01-07', '01-09'], '01-09', 4],
  ['ignores a date set far ahead by mistake', ['06-01', '06-02', '01-08'], '01-08', 1],
])('the streak %s', async (_, answerDates, today, expectedLength) => {
  for (const date of answerDates) {
    await answerAt(`2027-${date}T00:00`);
  }
  store.setTime(`2027-${today}T23:59`);
  expect((await progress.getActivity()).streakLength).toBe(expectedLength);
});

test('the streak counts past the seven days that are listed', async () => {
  for (let day = 10; day <= 31; day++) {
    await answerAt(`2027-03-${day}T23:30`);
  }
  expect((await progress.getActivity()).streakLength).toBe(22);
});

test('activity lists the last seven days, including those without answers', async () => {
  for (const day of ['01', '02', '08', '08']) {
    await answerAt(`2027-01-${day}T09:00`);
  }
  const { todayCount, lastSevenDays } = await progress.getActivity();
  expect(todayCount).toBe(2);
  expect(lastSevenDays[0].date).toBe('2027-01-02');
  expect(lastSevenDays.map(day => day.answerCount)).toEqual([1, 0, 0, 0, 0, 0, 2]);
});

test('sets several exclusions at once', async () => {
  await progress.setCharactersExcluded(['a', 'b', 'c'], true);
  await progress.setCharactersExcluded(['b', 'd'], false);
  expect(await progress.getExcludedCharacterIds()).toEqual(['a', 'c']);
});

test('confused pairs count both directions and only characters', async () => {
  await recordMistake('a', 'b');
  await recordMistake('c', 'd');
  await recordMistake('d', 'c');
  await recordMistake('e', 'e');
  await answerOnce(store.repository, {
    itemType: 'word',
    itemId: 'rice',
    mistakenForId: 'news',
    isCorrect: false,
  });
  expect(await progress.getMostConfusedPairs(5)).toEqual([
    { firstId: 'c', secondId: 'd', mistakeCount: 2 },
    { firstId: 'a', secondId: 'b', mistakeCount: 1 },
  ]);
});

test('due items come most overdue first, up to the limit', async () => {
  await answerAt('2027-01-02T10:00', { itemId: 'second' });
  await answerAt('2027-01-01T10:00', { itemType: 'word', itemId: 'rice' });
  await answerAt('2027-01-03T10:00', { itemId: 'third' });
  await answerAt('2027-01-08T10:00', { itemId: 'not due' });
  expect(await progress.countDueItems()).toBe(3);
  expect(await progress.getDueItems(2)).toEqual([
    { itemType: 'word', itemId: 'rice' },
    { itemType: 'character', itemId: 'second' },
  ]);
});

test('an excluded character is not due until it is included again', async () => {
  await answerAt('2027-01-01T10:00');
  store.setTime('2027-02-01T10:00');
  await progress.setCharactersExcluded(['ko_kai'], true);
  expect([await progress.countDueItems(), await progress.getDueItems(10)]).toEqual([0, []]);
  await progress.setCharactersExcluded(['ko_kai'], false);
  expect(await progress.countDueItems()).toBe(1);
});

test('attempts for a deleted word are hidden but still count toward the streak', async () => {
  const { id } = await store.repository.words.createWord(buildWordInput());
  await answerAt('2027-01-08T10:00', { itemType: 'word', itemId: id, isCorrect: false });
  store.setTime('2027-01-09T10:00');
  expect([await progress.countStudiedWords(), await progress.countDueItems()]).toEqual([1, 1]);

  await store.repository.words.deleteWord(id);

  expect([await progress.countStudiedWords(), await progress.countDueItems()]).toEqual([0, 0]);
  expect((await progress.getActivity()).streakLength).toBe(1);
  expect(queryColumn(store, 'SELECT item_id FROM attempts')).toEqual([id]);
});

test('a lesson completed twice is listed once', async () => {
  for (const lessonId of ['second', 'first', 'second']) {
    await progress.completeLesson(lessonId);
  }
  expect(await progress.getCompletedLessonIds()).toEqual(['second', 'first']);
});

describe('resetProgress', () => {
  test('clears attempts, sessions, mastery, the streak, reviews and lessons', async () => {
    await recordMistake('a', 'b');
    await progress.completeLesson('first');
    store.setTime('2027-01-09T10:00');
    await progress.resetProgress();
    expect(queryColumn(store, 'SELECT id FROM attempts UNION SELECT id FROM sessions')).toEqual([]);
    expect(await progress.getCharacterMastery()).toEqual({});
    expect((await progress.getActivity()).streakLength).toBe(0);
    expect(await progress.countDueItems()).toBe(0);
    expect(await progress.getMostConfusedPairs(5)).toEqual([]);
    expect(await progress.getCompletedLessonIds()).toEqual([]);
  });

  test('keeps words, collections and exclusions', async () => {
    const { id } = await store.repository.collections.createCollection('Pets');
    await store.repository.words.createWord(buildWordInput({ collectionIds: [id] }));
    await progress.setCharactersExcluded(['a'], true);
    await progress.resetProgress();
    expect(await listMeanings(store.repository, id)).toEqual(['cat']);
    expect(await progress.getExcludedCharacterIds()).toEqual(['a']);
  });
});
