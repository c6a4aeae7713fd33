export type ItemType = 'character' | 'word';

export const EXERCISE_TYPES = [
  'recognise',
  'reverse',
  'trace',
  'free',
  'class',
  'tone',
  'fonts',
] as const;

export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export interface ItemReference {
  itemType: ItemType;
  itemId: string;
}

export interface DailyActivity {
  /** The local calendar date, as yyyy-MM-dd. */
  date: string;
  answerCount: number;
}

export interface Activity {
  todayCount: number;
  /** In days. Yesterday's streak still counts until today ends. */
  streakLength: number;
  /** Oldest first, ending with today. */
  lastSevenDays: DailyActivity[];
}
