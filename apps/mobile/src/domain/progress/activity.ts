import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import type { Activity, DailyActivity } from './types';

export interface ActiveDay extends DailyActivity {
  /** The first date of the run of consecutive active days that contains `date`. */
  streakStartDate: string;
}

const WEEK_START_OFFSET = -6;

/** Returns the local calendar date `dayOffset` days after `time`, as yyyy-MM-dd. */
export function toLocalDate(time: Date, dayOffset = 0): string {
  return formatISO(addDays(time, dayOffset), { representation: 'date' });
}

/**
 * The inclusive range of dates that `summarizeActivity` needs. It ends tomorrow, a date on which a
 * learner who has flown west may already have practised.
 */
export function getActivityDateRange(now: Date): [string, string] {
  return [toLocalDate(now, WEEK_START_OFFSET), toLocalDate(now, 1)];
}

function getStreakLength(day: ActiveDay): number {
  return differenceInCalendarDays(parseISO(day.date), parseISO(day.streakStartDate)) + 1;
}

export function summarizeActivity(activeDays: ActiveDay[], now: Date): Activity {
  const getDailyActivity = (dayOffset: number): DailyActivity => {
    const date = toLocalDate(now, dayOffset);
    return { date, answerCount: activeDays.find(day => day.date === date)?.answerCount ?? 0 };
  };
  const yesterday = toLocalDate(now, -1);
  const streakLengths = activeDays.filter(day => day.date >= yesterday).map(getStreakLength);
  return {
    todayCount: getDailyActivity(0).answerCount,
    streakLength: Math.max(0, ...streakLengths),
    lastSevenDays: range(WEEK_START_OFFSET, 1).map(getDailyActivity),
  };
}
