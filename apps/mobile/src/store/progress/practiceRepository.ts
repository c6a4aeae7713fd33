import { createUuid } from '../../lib/createUuid';
import type { StoreContext } from '../storeContext';
import type { PracticeRepository } from '../types';
import { recordAnswer } from './recordAnswer';

/** A session that is still active at launch belongs to a process that was killed. */
export async function abandonActiveSessions(context: StoreContext): Promise<void> {
  await context.connection.execute(
    `UPDATE sessions SET state = 'abandoned', ended_at = ? WHERE state = 'active'`,
    [context.getCurrentTime().getTime()],
  );
}

export function createPracticeRepository(context: StoreContext): PracticeRepository {
  const { connection, getCurrentTime } = context;
  return {
    async startSession({ exerciseType, source, length }) {
      const sessionId = createUuid();
      await connection.execute(
        `INSERT INTO sessions (id, exercise_type, source, length, state, started_at)
         VALUES (?, ?, ?, ?, 'active', ?)`,
        [sessionId, exerciseType, source, length, getCurrentTime().getTime()],
      );
      return sessionId;
    },

    async endSession(sessionId, state) {
      await connection.execute(
        `UPDATE sessions SET state = ?, ended_at = ? WHERE id = ? AND state = 'active'`,
        [state, getCurrentTime().getTime(), sessionId],
      );
    },

    recordAnswer: answer =>
      connection.runTransaction(transaction => recordAnswer(transaction, answer, getCurrentTime())),
  };
}
