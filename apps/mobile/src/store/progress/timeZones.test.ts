import { runInThisContext } from 'node:vm';
import {
  answerOnce,
  createTestStore,
  type TestStore,
} from '../../../test/fixtures/createTestStore';

// Jest gives tests a copy of process.env, and only the original changes the time zone.
const environment: Record<string, string> = runInThisContext('process.env');
const INITIAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const BANGKOK = 'Asia/Bangkok';
const LOS_ANGELES = 'America/Los_Angeles';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

afterAll(() => {
  environment.TZ = INITIAL_TIME_ZONE;
});

function setClock(timeZone: string, localTime: string): void {
  environment.TZ = timeZone;
  store.setTime(`2027-${localTime}`);
}

async function recordAnswers(timeZone: string, localTimes: string[]): Promise<void> {
  for (const localTime of localTimes) {
    setClock(timeZone, localTime);
    await answerOnce(store.repository);
  }
}

async function getStreakLength(): Promise<number> {
  return (await store.repository.progress.getActivity()).streakLength;
}

test('a date skipped by a flight east neither ends nor lengthens the streak', async () => {
  await recordAnswers(LOS_ANGELES, ['01-06T20:00', '01-07T22:00']);
  setClock(BANGKOK, '01-09T08:00');
  expect(await getStreakLength()).toBe(2);
  await recordAnswers(BANGKOK, ['01-09T08:00', '01-09T22:00']);
  expect(await getStreakLength()).toBe(3);
});

test('a day missed in both time zones ends the streak', async () => {
  await recordAnswers(LOS_ANGELES, ['01-06T20:00', '01-07T22:00']);
  await recordAnswers(BANGKOK, ['01-09T15:00']);
  expect(await getStreakLength()).toBe(1);
});

test('a date repeated by a flight west counts once', async () => {
  await recordAnswers(BANGKOK, ['01-07T20:00', '01-08T01:00']);
  await recordAnswers(LOS_ANGELES, ['01-07T23:00', '01-08T09:00']);
  expect(await getStreakLength()).toBe(2);
});

test.each([
  ['a 25-hour day', 'Europe/London', ['10-30T00:10', '10-31T23:50', '11-01T23:50']],
  ['a day without midnight', 'America/Santiago', ['09-04T00:30', '09-05T01:30', '09-06T00:30']],
  ['a day without 23:30', 'America/Nuuk', ['03-26T23:30', '03-27T12:00', '03-28T23:30']],
])('the streak continues across %s', async (_, timeZone, localTimes) => {
  await recordAnswers(timeZone, localTimes);
  expect(await getStreakLength()).toBe(3);
});
