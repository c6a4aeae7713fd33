import type { CommonWord, CommonWordList } from '../../data/commonWordList';
import type { SqlExecutor } from '../../services/types';
import type { StoreContext } from '../storeContext';
import { upsertWords, WORD_COLUMNS, type WordRow } from './wordRows';

/** Carries over the audio that imports gave to built-in words. */
async function buildRows(transaction: SqlExecutor, words: CommonWord[]): Promise<WordRow[]> {
  const rowsWithAudio = await transaction.execute<WordRow>(
    `SELECT ${WORD_COLUMNS} FROM words WHERE source = 'builtin' AND audio_path IS NOT NULL`,
  );
  const rowsById = new Map(rowsWithAudio.map(row => [row.id, row]));
  return words.map((word, rankIndex) => ({
    ...word,
    source: 'builtin',
    rankIndex,
    audioPath: rowsById.get(word.id)?.audioPath ?? null,
    audioSource: rowsById.get(word.id)?.audioSource ?? null,
  }));
}

/**
 * Loads and installs `wordList` only if its version differs from the installed one. A word that the
 * list has dropped stays, without a rank, if the learner has collected or studied it.
 */
export async function installCommonWords(
  { connection, getCurrentTime }: StoreContext,
  wordList: CommonWordList,
): Promise<void> {
  const [installed] = await connection.execute<{ version: number }>(
    'SELECT version FROM word_list_version',
  );
  if (installed.version === wordList.version) {
    return;
  }
  const words = await wordList.loadWords();
  await connection.runTransaction(async transaction => {
    await transaction.execute('UPDATE words SET rank_index = NULL WHERE rank_index IS NOT NULL');
    await upsertWords(transaction, await buildRows(transaction, words), getCurrentTime());
    await transaction.execute(
      `DELETE FROM words WHERE source = 'builtin' AND rank_index IS NULL AND audio_path IS NULL
         AND id NOT IN (SELECT word_id FROM collection_words)
         AND id NOT IN (SELECT item_id FROM mastery WHERE item_type = 'word')`,
    );
    await transaction.execute('UPDATE word_list_version SET version = ?', [wordList.version]);
  });
}
