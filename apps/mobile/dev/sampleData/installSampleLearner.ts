import { subDays } from 'date-fns/subDays';
import { LESSONS } from '../../src/data/course';
import type { SessionRequest } from '../../src/domain/practice/requests';
import type { Services } from '../../src/services/types';
import { openRepository } from '../../src/store/openRepository';
import { createSettingsStore } from '../../src/store/settings';
import type { Repository } from '../../src/store/types';
import { playSession } from './playSession';

const HISTORY_DAY_COUNT = 6;
const MISS_PROBABILITY = 0.15;

const OWN_WORDS = [
  { thai: 'ไม่ใส่ผักชี', romanization: 'mâi sài pàk-chii', meaning: 'no coriander' },
  { thai: 'ขนมครก', romanization: 'kà-nǒm-krók', meaning: 'coconut pancakes' },
  { thai: 'ตลาดน้ำ', romanization: '', meaning: 'floating market' },
  { thai: 'จิ้งจก', romanization: 'jîng-jòk', meaning: 'house gecko' },
];

async function addOwnWords({ words, collections }: Repository): Promise<void> {
  const { id } = await collections.createCollection('Evening class');
  for (const fields of OWN_WORDS) {
    await words.createWord({ ...fields, collectionIds: [id], audioChange: { kind: 'keep' } });
  }
}

/** Fills empty storage with a few own words and a week of lessons and reviews. */
export async function installSampleLearner(services: Services): Promise<void> {
  let currentTime = new Date();
  const repository = await openRepository({ ...services, getCurrentTime: () => currentTime });
  const { getRandomNumber } = services;
  await repository.progress.setCharactersExcluded(['kho_khuat', 'kho_khon'], true);
  await addOwnWords(repository);

  for (let dayIndex = 0; dayIndex < HISTORY_DAY_COUNT; dayIndex++) {
    const daysAgo = HISTORY_DAY_COUNT - 1 - dayIndex;
    currentTime = subDays(new Date(), daysAgo);
    const lesson: SessionRequest = { kind: 'lesson', lessonId: LESSONS[dayIndex].id };
    // Today's review is left for the developer.
    const requests: SessionRequest[] = daysAgo === 0 ? [lesson] : [{ kind: 'review' }, lesson];
    for (const request of requests) {
      await playSession(
        { repository, getRandomNumber },
        request,
        () => getRandomNumber() >= MISS_PROBABILITY,
      );
    }
  }
  createSettingsStore(services.keyValueStore).updateSettings({
    hasSeenWelcome: true,
    lastMode: { kind: 'course' },
  });
}
