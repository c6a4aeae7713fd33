import { formatISO } from 'date-fns/formatISO';
import range from 'lodash/range';
import type { Activity, DailyActivity } from './types';

export interface ActiveDay extends DailyActivity {
  /** The streak's length up to and including `date`. */
  streakLength: number;
  /**
   * The end of the next day in the time zone where the learner answered. A flight east can skip a
   * calendar date, and the streak survives that until this time.
   */
  streakExpiresAt: number;
}

const WEEK_START_OFFSET = -6;

/** Uses the date alone: the same time of day may not exist on a day that starts daylight saving. */
export function getLocalDayStart(time: Date, dayOffset: number): Date {
  return new Date(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset);
}

/** Returns the local calendar date `dayOffset` days after `time`, as yyyy-MM-dd. */
export function toLocalDate(time: Date, dayOffset = 0): string {
  return formatISO(getLocalDayStart(time, dayOffset), { representation: 'date' });
}

/**
 * The inclusive range of dates that `summarizeActivity` needs. It ends tomorrow, a date on which a
 * learner who has flown west may already have practised.
 */
export function getActivityDateRange(now: Date): [string, string] {
  return [toLocalDate(now, WEEK_START_OFFSET), toLocalDate(now, 1)];
}

export function getStreakExpiryTime(answerTime: Date): number {
  return getLocalDayStart(answerTime, 2).getTime();
}

export function summarizeActivity(activeDays: ActiveDay[], now: Date): Activity {
  const getDailyActivity = (dayOffset: number): DailyActivity => {
    const date = toLocalDate(now, dayOffset);
    return { date, answerCount: activeDays.find(day => day.date === date)?.answerCount ?? 0 };
  };
  const yesterday = toLocalDate(now, -1);
  const streakLengths = activeDays
    .filter(day => day.date >= yesterday || day.streakExpiresAt > now.getTime())
    .map(day => day.streakLength);
  return {
    todayCount: getDailyActivity(0).answerCount,
    streakLength: Math.max(0, ...streakLengths),
    lastSevenDays: range(WEEK_START_OFFSET, 1).map(getDailyActivity),
  };
}
