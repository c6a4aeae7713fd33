import { toComparisonKey, type CollectionFile } from '@akson/collection-format';
import type { InstalledWord } from '../../domain/words/importRules';
import type { SqlExecutor } from '../../services/types';
import { WORD_COLUMNS, type WordRow } from '../words/wordRows';

/** Where the learner's word and a built-in word have the same key, the learner's comes last. */
export function findDuplicateWords(
  executor: SqlExecutor,
  file: CollectionFile,
): Promise<WordRow[]> {
  const keys = file.words.map(word => [word.thai, toComparisonKey(word.meaning)]);
  return executor.execute<WordRow>(
    `SELECT ${WORD_COLUMNS} FROM json_each(?)
     CROSS JOIN words ON thai = value ->> 0 AND meaning_key = value ->> 1
     ORDER BY source <> 'builtin'`,
    [JSON.stringify(keys)],
  );
}

export function findInstalledWords(
  executor: SqlExecutor,
  catalogueId: string,
): Promise<InstalledWord[]> {
  return executor.execute<InstalledWord>(
    `SELECT ${WORD_COLUMNS}, catalogue_word_key AS catalogueWordKey,
       (SELECT count(*) FROM collection_words WHERE word_id = words.id) AS collectionCount
     FROM collections
     JOIN collection_words ON collection_id = collections.id
     JOIN words ON words.id = word_id
     WHERE catalogue_id = ? AND catalogue_word_key IS NOT NULL`,
    [catalogueId],
  );
}
