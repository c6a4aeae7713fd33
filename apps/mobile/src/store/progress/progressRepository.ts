import {
  getActivityDateRange,
  summarizeActivity,
  type ActiveDay,
} from '../../domain/progress/activity';
import type { ItemReference } from '../../domain/progress/types';
import type { SqlValue } from '../../services/types';
import type { StoreContext } from '../storeContext';
import type { ConfusedPair, MasteryById, ProgressRepository } from '../types';

/** The parameter is the current time. */
const IS_DUE = `due_at <= ? AND NOT (item_type = 'character' AND item_id IN (
  SELECT character_id FROM character_preferences WHERE is_excluded
))`;

/** attempts precedes sessions, which it references. */
const PROGRESS_TABLES = [
  'attempts',
  'sessions',
  'mastery',
  'active_days',
  'confused_pairs',
  'completed_lessons',
];

export function createProgressRepository(context: StoreContext): ProgressRepository {
  const { connection, getCurrentTime } = context;

  async function queryMastery(condition: string, parameters?: SqlValue[]): Promise<MasteryById> {
    const rows = await connection.execute<{ id: string; value: number }>(
      `SELECT item_id AS id, value FROM mastery WHERE ${condition}`,
      parameters,
    );
    return Object.fromEntries(rows.map(row => [row.id, row.value]));
  }

  async function countItems(condition: string, parameters?: SqlValue[]): Promise<number> {
    const [{ itemCount }] = await connection.execute<{ itemCount: number }>(
      `SELECT count(*) AS itemCount FROM mastery WHERE ${condition}`,
      parameters,
    );
    return itemCount;
  }

  async function queryIds(sql: string): Promise<string[]> {
    const rows = await connection.execute<{ id: string }>(sql);
    return rows.map(row => row.id);
  }

  return {
    getCharacterMastery: () => queryMastery(`item_type = 'character'`),

    getWordMastery: wordIds =>
      queryMastery(`item_type = 'word' AND item_id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(wordIds),
      ]),

    getExcludedCharacterIds: () =>
      queryIds('SELECT character_id AS id FROM character_preferences WHERE is_excluded'),

    async setCharactersExcluded(characterIds, isExcluded) {
      await connection.execute(
        `REPLACE INTO character_preferences (character_id, is_excluded, updated_at)
         SELECT value, ?, ? FROM json_each(?)`,
        [Number(isExcluded), getCurrentTime().getTime(), JSON.stringify(characterIds)],
      );
    },

    async getActivity() {
      const now = getCurrentTime();
      const activeDays = await connection.execute<ActiveDay>(
        `SELECT local_date AS date, answer_count AS answerCount,
           streak_length AS streakLength, streak_expires_at AS streakExpiresAt
         FROM active_days WHERE local_date BETWEEN ? AND ?`,
        getActivityDateRange(now),
      );
      return summarizeActivity(activeDays, now);
    },

    countStudiedWords: () => countItems(`item_type = 'word'`),

    getMostConfusedPairs: limit =>
      connection.execute<ConfusedPair>(
        `SELECT first_id AS firstId, second_id AS secondId, mistake_count AS mistakeCount
         FROM confused_pairs ORDER BY mistake_count DESC, first_id, second_id LIMIT ?`,
        [limit],
      ),

    countDueItems: () => countItems(IS_DUE, [getCurrentTime().getTime()]),

    getDueItems: limit =>
      connection.execute<ItemReference>(
        `SELECT item_type AS itemType, item_id AS itemId FROM mastery
         WHERE ${IS_DUE} ORDER BY due_at, item_type, item_id LIMIT ?`,
        [getCurrentTime().getTime(), limit],
      ),

    getCompletedLessonIds: () =>
      queryIds('SELECT lesson_id AS id FROM completed_lessons ORDER BY completed_at, rowid'),

    async completeLesson(lessonId) {
      await connection.execute(
        'INSERT OR IGNORE INTO completed_lessons (lesson_id, completed_at) VALUES (?, ?)',
        [lessonId, getCurrentTime().getTime()],
      );
    },

    resetProgress: () =>
      connection.runTransaction(async transaction => {
        for (const table of PROGRESS_TABLES) {
          await transaction.execute(`DELETE FROM ${table}`);
        }
      }),
  };
}
