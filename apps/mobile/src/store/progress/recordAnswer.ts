import { getStreakExpiryTime, toLocalDate } from '../../domain/progress/activity';
import { calculateMastery } from '../../domain/progress/mastery';
import { scheduleReview, type ReviewCard } from '../../domain/progress/reviewSchedule';
import { createUuid } from '../../lib/createUuid';
import type { SqlExecutor } from '../../services/types';
import type { AnswerInput } from '../types';

async function isAnswerRecorded(transaction: SqlExecutor, answer: AnswerInput): Promise<boolean> {
  const attempts = await transaction.execute(
    'SELECT id FROM attempts WHERE session_id = ? AND question_index = ?',
    [answer.sessionId, answer.questionIndex],
  );
  return attempts.length > 0;
}

async function updateMastery(
  transaction: SqlExecutor,
  { itemType, itemId, isCorrect, score }: AnswerInput,
  now: Date,
): Promise<void> {
  const [previous] = await transaction.execute<ReviewCard & { value: number }>(
    `SELECT value, stability, difficulty, last_seen_at AS lastSeenAt, due_at AS dueAt
     FROM mastery WHERE item_type = ? AND item_id = ?`,
    [itemType, itemId],
  );
  const mastery = calculateMastery(previous?.value ?? 0, score);
  const { stability, difficulty, lastSeenAt, dueAt } = scheduleReview(
    previous ?? null,
    isCorrect,
    now,
  );
  // A catalogue update can delete a word while a session is asking it.
  await transaction.execute(
    `REPLACE INTO mastery (item_type, item_id, value, stability, difficulty, last_seen_at, due_at)
     SELECT ?1, ?2, ?3, ?4, ?5, ?6, ?7
     WHERE ?1 = 'character' OR EXISTS (SELECT 1 FROM words WHERE id = ?2)`,
    [itemType, itemId, mastery, stability, difficulty, lastSeenAt, dueAt],
  );
}

async function insertAttempt(
  transaction: SqlExecutor,
  answer: AnswerInput,
  now: Date,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO attempts (id, session_id, question_index, item_type, item_id, exercise_type,
       is_correct, score, mistaken_for_id, answered_at, local_date)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      createUuid(),
      answer.sessionId,
      answer.questionIndex,
      answer.itemType,
      answer.itemId,
      answer.exerciseType,
      Number(answer.isCorrect),
      answer.score,
      answer.mistakenForId,
      now.getTime(),
      toLocalDate(now),
    ],
  );
}

/** Returns the length of the streak that today continues, or 0 if there is none. */
async function getPreviousStreakLength(transaction: SqlExecutor, now: Date): Promise<number> {
  const [{ streakLength }] = await transaction.execute<{ streakLength: number | null }>(
    `SELECT max(streak_length) AS streakLength FROM active_days
     WHERE local_date = ? OR (local_date = ? AND streak_expires_at > ?)`,
    [toLocalDate(now, -1), toLocalDate(now, -2), now.getTime()],
  );
  return streakLength ?? 0;
}

async function updateActiveDays(transaction: SqlExecutor, now: Date): Promise<void> {
  const streakLength = (await getPreviousStreakLength(transaction, now)) + 1;
  await transaction.execute(
    `INSERT INTO active_days (local_date, answer_count, streak_length, streak_expires_at)
     VALUES (?, 1, ?, ?)
     ON CONFLICT (local_date) DO UPDATE SET answer_count = answer_count + 1`,
    [toLocalDate(now), streakLength, getStreakExpiryTime(now)],
  );
  // After a flight west, tomorrow can be active already, and today can fill the gap before it.
  await transaction.execute(
    `UPDATE active_days
     SET streak_length = (SELECT streak_length + 1 FROM active_days WHERE local_date = ?)
     WHERE local_date = ?`,
    [toLocalDate(now), toLocalDate(now, 1)],
  );
}

async function incrementConfusionCount(
  transaction: SqlExecutor,
  { itemType, itemId, isCorrect, mistakenForId }: AnswerInput,
): Promise<void> {
  if (isCorrect || itemType !== 'character' || !mistakenForId || mistakenForId === itemId) {
    return;
  }
  await transaction.execute(
    `INSERT INTO confused_pairs (first_id, second_id, mistake_count)
     VALUES (min(?1, ?2), max(?1, ?2), 1)
     ON CONFLICT (first_id, second_id) DO UPDATE SET mistake_count = mistake_count + 1`,
    [itemId, mistakenForId],
  );
}

export async function recordAnswer(
  transaction: SqlExecutor,
  answer: AnswerInput,
  now: Date,
): Promise<void> {
  if (await isAnswerRecorded(transaction, answer)) {
    return;
  }
  await insertAttempt(transaction, answer, now);
  await updateMastery(transaction, answer, now);
  await updateActiveDays(transaction, now);
  await incrementConfusionCount(transaction, answer);
}
