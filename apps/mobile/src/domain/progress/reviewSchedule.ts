import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import once from 'lodash/once';
import { fsrs, Rating } from 'ts-fsrs';
import { getLocalDayStart } from './activity';

/** An item's FSRS memory state. Times are in milliseconds since the epoch. */
export interface ReviewCard {
  stability: number;
  difficulty: number;
  lastSeenAt: number;
  dueAt: number;
}

/**
 * Answers closer together than this count as one review, even across midnight, and no item comes
 * due sooner.
 */
const MIN_REVIEW_INTERVAL_MS = 8 * millisecondsInHour;
const INTERVAL_DAYS_AFTER_MISS = 1;

// Without short-term scheduling, a correct answer after zero elapsed days leaves stability as it is.
const getScheduler = once(() => fsrs({ enable_short_term: false }));

function getElapsedDays(card: ReviewCard | null, answeredAt: number): number {
  const elapsedMs = card ? answeredAt - card.lastSeenAt : 0;
  return elapsedMs < MIN_REVIEW_INTERVAL_MS ? 0 : elapsedMs / millisecondsInDay;
}

/** `card` is null for an item's first answer. */
export function scheduleReview(card: ReviewCard | null, isCorrect: boolean, now: Date): ReviewCard {
  const scheduler = getScheduler();
  const answeredAt = now.getTime();
  const elapsedDays = getElapsedDays(card, answeredAt);
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(card, elapsedDays, rating);
  const intervalDays = isCorrect
    ? scheduler.next_interval(stability, elapsedDays)
    : INTERVAL_DAYS_AFTER_MISS;
  const dueDayStart = getLocalDayStart(now, intervalDays).getTime();
  return {
    stability,
    difficulty,
    lastSeenAt: answeredAt,
    dueAt: Math.max(dueDayStart, answeredAt + MIN_REVIEW_INTERVAL_MS),
  };
}
