import type { Word } from '../../domain/words/types';
import type { StoreContext } from '../storeContext';
import type { WordReader } from '../types';
import { searchWords } from './searchWords';
import { queryWords, WORD_COLUMNS } from './wordRows';

export function createWordReader(context: StoreContext): WordReader {
  /** `joinCondition` compares a word with `requested.value`, one element of `values`. */
  function getWordsInOrder(values: (string | number)[], joinCondition: string): Promise<Word[]> {
    return queryWords(
      context,
      `SELECT ${WORD_COLUMNS} FROM json_each(?) AS requested
       CROSS JOIN words ON ${joinCondition} ORDER BY requested.key`,
      [JSON.stringify(values)],
    );
  }

  function getWordsByIds(wordIds: string[]): Promise<Word[]> {
    return getWordsInOrder(wordIds, 'words.id = requested.value');
  }

  return {
    searchWords: search => searchWords(context, search),
    getWordsByIds,
    getWord: async wordId => (await getWordsByIds([wordId]))[0] ?? null,

    getCommonWordsInRange: (startIndex, endIndex) =>
      queryWords(
        context,
        `SELECT ${WORD_COLUMNS} FROM words
         WHERE rank_index >= ? AND rank_index < ? ORDER BY rank_index`,
        [startIndex, endIndex],
      ),

    getCommonWordsByRank: rankIndices =>
      getWordsInOrder(rankIndices, 'words.rank_index = requested.value'),

    getCommonWordsBySpelling: spellings =>
      getWordsInOrder(
        spellings,
        'words.rank_index = (SELECT min(rank_index) FROM words WHERE thai = requested.value)',
      ),

    async getIdsWithSharedMeaning(wordIds) {
      // The second SELECT searches inside the meanings that have several senses or a qualifier.
      const rows = await context.connection.execute<{ id: string }>(
        `WITH requested AS MATERIALIZED (
           SELECT id, thai, meaning_key, '| ' || meaning_key || ' |' AS sense_key
           FROM words WHERE id IN (SELECT value FROM json_each(?))
         )
         SELECT id FROM requested WHERE meaning_key IN (
           SELECT meaning_key FROM words WHERE meaning_key IN (SELECT meaning_key FROM requested)
           GROUP BY meaning_key HAVING count(DISTINCT thai) > 1
         )
         UNION
         SELECT requested.id FROM words CROSS JOIN requested
         WHERE words.meaning_key GLOB '*[,;/(]*'
           AND instr(words.meaning_search_key, sense_key) AND words.thai <> requested.thai`,
        [JSON.stringify(wordIds)],
      );
      return rows.map(row => row.id);
    },
  };
}
