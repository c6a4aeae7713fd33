import { addDays } from 'date-fns/addDays';
import sum from 'lodash/sum';
import { playSession } from '../dev/sampleData/playSession';
import { LESSONS } from '../src/data/course';
import { isMastered } from '../src/domain/progress/mastery';
import type { SessionRequest } from '../src/domain/practice/requests';
import type { Step } from '../src/domain/practice/steps';
import { createInMemoryRepository } from './createInMemoryRepository';
import { createSeededRandom } from './createSeededRandom';

async function createLearner(missProbability: number) {
  let currentTime = new Date(2027, 0, 1, 18);
  const getRandomNumber = createSeededRandom(3);
  const { repository } = await createInMemoryRepository({ getCurrentTime: () => currentTime });
  return {
    progress: repository.progress,
    advanceDays: (dayCount: number) => (currentTime = addDays(currentTime, dayCount)),
    playSession: (request: SessionRequest) =>
      playSession(
        { repository, getRandomNumber },
        request,
        () => getRandomNumber() >= missProbability,
      ),
  };
}

describe('a learner who takes a lesson a day and then reviews for 60 days', () => {
  let learner: Awaited<ReturnType<typeof createLearner>>;
  const dailyReviews: Step[][] = [];

  beforeAll(async () => {
    learner = await createLearner(0.05);
    for (const { id } of LESSONS) {
      await learner.playSession({ kind: 'review' });
      await learner.playSession({ kind: 'lesson', lessonId: id });
      learner.advanceDays(1);
    }
    for (let dayIndex = 0; dayIndex < 60; dayIndex++) {
      dailyReviews.push(await learner.playSession({ kind: 'review' }));
      learner.advanceDays(1);
    }
  });

  test('completes all 24 lessons', async () => {
    expect(await learner.progress.getCompletedLessonIds()).toHaveLength(24);
  });

  test('has answered every character', async () => {
    expect(Object.keys(await learner.progress.getCharacterMastery())).toHaveLength(90);
  });

  test('masters at least 70 characters', async () => {
    const masteries = Object.values(await learner.progress.getCharacterMastery());

    expect(masteries.filter(isMastered).length).toBeGreaterThanOrEqual(70);
  });

  test('is asked to write from memory in review', () => {
    expect(dailyReviews.flat()).toContainEqual(expect.objectContaining({ exerciseType: 'free' }));
  });

  test('has less to review in the last ten days than in the first ten', () => {
    const lengths = dailyReviews.map(steps => steps.length);

    expect(sum(lengths.slice(-10))).toBeLessThan(sum(lengths.slice(0, 10)));
  });
});

test('a review after a year away has the ordinary length of 20', async () => {
  const learner = await createLearner(0);
  for (const { id } of LESSONS.slice(0, 10)) {
    await learner.playSession({ kind: 'lesson', lessonId: id });
  }
  learner.advanceDays(365);

  expect(await learner.playSession({ kind: 'review' })).toHaveLength(20);
});

test('a flawless first lesson masters its four characters', async () => {
  const learner = await createLearner(0);

  await learner.playSession({ kind: 'lesson', lessonId: 'first-words' });

  expect(
    Object.values(await learner.progress.getCharacterMastery()).filter(isMastered),
  ).toHaveLength(4);
});
