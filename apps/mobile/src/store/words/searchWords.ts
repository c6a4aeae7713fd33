import { toComparisonKey } from '@akson/collection-format';
import { normalizeThaiText, toRomanizationSearchKey } from '@akson/thai';
import type { StoreContext } from '../storeContext';
import type { WordFilter, WordPage, WordSearch } from '../types';
import { queryWords, WORD_COLUMNS } from './wordRows';

const PAGE_SIZE = 50;

// The parameters are ?1 to ?3: the query as Thai text, as a meaning key and as a romanisation key;
// ?4: the collection id; ?5: the offset. instr, unlike LIKE, has no wildcard characters.

const FILTER_CONDITIONS: Record<WordFilter['kind'], string> = {
  all: 'TRUE',
  own: `source = 'user'`,
  builtin: `source = 'builtin'`,
  collection: 'id IN (SELECT word_id FROM collection_words WHERE collection_id = ?4)',
};

const MATCH_CONDITION =
  '(instr(thai, ?1) OR instr(meaning_key, ?2) OR instr(romanization_key, ?3))';

/** "to eat (polite); food" becomes ", to eat, polite), food,", which delimits every sense alike. */
const SENSE_LIST = `', ' || replace(replace(meaning_key, ';', ','), ' (', ', ') || ','`;
const MATCHES_SENSE = `(instr(${SENSE_LIST}, ', ' || ?2 || ',')
  OR instr(${SENSE_LIST}, ', to ' || ?2 || ','))`;
const MATCHES_WHOLE_WORD = `instr(replace(${SENSE_LIST}, ',', ' '), ' ' || ?2 || ' ')`;
/** Far cheaper than the two above, so it is tested before them. */
const MATCHES_WORD_START = `(instr(meaning_key, ?2) = 1 OR instr(meaning_key, ' ' || ?2))`;

/** Lower is better. The romanisation key is lossy: "thank" has the same key as "taang". */
const MATCH_RANK = `CASE
  WHEN thai = ?1 OR meaning_key = ?2 OR romanization = ?2 THEN 0
  WHEN ${MATCHES_WORD_START} AND ${MATCHES_SENSE} THEN 1
  WHEN ${MATCHES_WORD_START} AND ${MATCHES_WHOLE_WORD} THEN 2
  WHEN romanization_key = ?3 THEN 3
  WHEN instr(thai, ?1) = 1 OR ${MATCHES_WORD_START} THEN 4
  WHEN instr(romanization_key, ?3) = 1 THEN 5
  ELSE 6
END`;

const LIST_ORDER = 'list_order, created_at DESC, rowid';

export async function searchWords(
  context: StoreContext,
  { query, filter, offset = 0 }: WordSearch,
): Promise<WordPage> {
  const thaiQuery = normalizeThaiText(query);
  const matchAndOrder =
    thaiQuery === ''
      ? `ORDER BY ${LIST_ORDER}`
      : `AND ${MATCH_CONDITION} ORDER BY ${MATCH_RANK}, ${LIST_ORDER}`;
  const words = await queryWords(
    context,
    `SELECT ${WORD_COLUMNS} FROM words WHERE ${FILTER_CONDITIONS[filter.kind]} ${matchAndOrder}
     LIMIT ${PAGE_SIZE + 1} OFFSET ?5`,
    [
      thaiQuery,
      toComparisonKey(query),
      // A query of separators alone has an empty key, which is a substring of every key.
      toRomanizationSearchKey(query) || null,
      filter.kind === 'collection' ? filter.collectionId : null,
      offset,
    ],
  );
  return {
    words: words.slice(0, PAGE_SIZE),
    nextOffset: words.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
