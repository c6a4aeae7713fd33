import { toComparisonKey } from '@akson/collection-format';
import chunk from 'lodash/chunk';
import { buildSearchKeys } from '../../domain/words/searchKeys';
import type { Word } from '../../domain/words/types';
import type { SqlExecutor, SqlValue } from '../../services/types';
import type { AudioFiles } from '../files/audioFiles';
import type { StoreContext } from '../storeContext';

/** A word as the database holds it: `audioPath` is relative to the documents directory. */
export type WordRow = Word;

export const WORD_COLUMNS = `words.id, words.thai, words.romanization, words.meaning, words.source,
  words.rank_index AS rankIndex, words.audio_path AS audioPath, words.audio_source AS audioSource`;

/** Bounds the time for which computing search keys blocks the JavaScript thread. */
const ROWS_PER_STATEMENT = 250;

export function resolveAudioPath(audioFiles: AudioFiles, row: WordRow): Word {
  return row.audioPath ? { ...row, audioPath: audioFiles.toAbsolutePath(row.audioPath) } : row;
}

/** `sql` must select `WORD_COLUMNS`. */
export async function queryWords(
  { connection, audioFiles }: StoreContext,
  sql: string,
  parameters: SqlValue[],
): Promise<Word[]> {
  const rows = await connection.execute<WordRow>(sql, parameters);
  return rows.map(row => resolveAudioPath(audioFiles, row));
}

/** Inserts each row, or overwrites the word with its id, which keeps that word's links and mastery. */
export async function upsertWords(
  transaction: SqlExecutor,
  rows: WordRow[],
  now: Date,
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const rowsWithKeys = batch.map(row => ({
      ...row,
      ...buildSearchKeys(row),
      meaningKey: toComparisonKey(row.meaning),
    }));
    // SQLite's grammar needs a WHERE clause between a SELECT and ON CONFLICT.
    await transaction.execute(
      `INSERT INTO words (id, thai, romanization, meaning, meaning_key, meaning_search_key,
         romanization_search_key, source, rank_index, audio_path, audio_source, created_at,
         updated_at)
       SELECT value ->> 'id', value ->> 'thai', value ->> 'romanization', value ->> 'meaning',
         value ->> 'meaningKey', value ->> 'meaningSearchKey', value ->> 'romanizationSearchKey',
         value ->> 'source', value ->> 'rankIndex', value ->> 'audioPath', value ->> 'audioSource',
         ?2, ?2
       FROM json_each(?1) WHERE TRUE
       ON CONFLICT (id) DO UPDATE SET
         thai = excluded.thai, romanization = excluded.romanization, meaning = excluded.meaning,
         meaning_key = excluded.meaning_key, meaning_search_key = excluded.meaning_search_key,
         romanization_search_key = excluded.romanization_search_key,
         source = excluded.source, rank_index = excluded.rank_index,
         audio_path = excluded.audio_path, audio_source = excluded.audio_source, updated_at = ?2`,
      [JSON.stringify(rowsWithKeys), now.getTime()],
    );
  }
}
