import { MAX_ROMANIZATION_LENGTH } from '@akson/collection-format';
import { parseSearchQuery, type SearchQuery } from '../../domain/words/searchKeys';
import type { SqlValue } from '../../services/types';
import type { StoreContext } from '../storeContext';
import type { WordFilter, WordPage, WordSearch } from '../types';
import { queryWords, WORD_COLUMNS } from './wordRows';

const PAGE_SIZE = 50;
/** No field of a word is longer, so a longer query matches nothing. */
const MAX_QUERY_LENGTH = MAX_ROMANIZATION_LENGTH;

const UNSPACED_THAI = `replace(thai, ' ', '')`;
const LIST_ORDER = 'list_order, created_at DESC, rowid';

/** Adds `value` to the statement's parameters and returns its placeholder. */
type BindValue = (value: SqlValue) => string;

function buildFilterCondition(filter: WordFilter, bindValue: BindValue): string {
  switch (filter.kind) {
    case 'all':
      return 'TRUE';
    case 'own':
      return `source = 'user'`;
    case 'builtin':
      return `source = 'builtin'`;
    case 'collection':
      return `id IN (
        SELECT word_id FROM collection_words WHERE collection_id = ${bindValue(filter.collectionId)}
      )`;
  }
}

/**
 * A word matches if its meaning contains the query literally, or if it matches both the query's
 * Thai and its other terms. instr, unlike LIKE, has no wildcard characters.
 */
function buildMatchCondition(query: SearchQuery, bindValue: BindValue): string {
  const conditions: string[] = [];
  if (query.thai !== '') {
    conditions.push(`instr(${UNSPACED_THAI}, ${bindValue(query.thai)})`);
  }
  if (query.terms.length > 0) {
    const hasRomanization = `instr(romanization_search_key, ${bindValue(query.romanizationKey)})`;
    const hasEveryTerm = query.terms
      .map(term => `instr(meaning_search_key, ${bindValue(` ${term}`)})`)
      .join(' AND ');
    conditions.push(`(${hasRomanization} OR (${hasEveryTerm}))`);
  }
  const hasLiteralText = `instr(meaning_key, ${bindValue(query.literalText)})`;
  return `(${hasLiteralText} OR (${conditions.join(' AND ') || 'FALSE'}))`;
}

/**
 * Lower is better. Meanings rank above romanization keys, which are lossy: "thank" has the same key
 * as "taang".
 */
function buildMatchRank(query: SearchQuery, bindValue: BindValue): string {
  // An absent part is bound as NULL, which matches nothing. An empty string would match every row.
  const thai = bindValue(query.thai || null);
  const phrase = bindValue(query.terms.join(' ') || null);
  const romanizationKey = bindValue(query.romanizationKey || null);
  const matchPhrase = (prefix: string, suffix: string): string =>
    `instr(meaning_search_key, '${prefix}' || ${phrase} || '${suffix}')`;
  const isSense = `${matchPhrase('| ', ' |')} OR ${matchPhrase('| to ', ' |')}`;
  const isWholeTerm = matchPhrase(' ', ' ');
  const isTermPrefix = matchPhrase(' ', '');
  return `CASE
    WHEN ${bindValue(query.literalText)} IN (thai, meaning_key, romanization) THEN 0
    WHEN ${UNSPACED_THAI} = ${thai} OR ${isSense} THEN 1
    WHEN ${isWholeTerm} THEN 2
    WHEN romanization_search_key = ${romanizationKey} THEN 3
    WHEN instr(thai, ${thai}) = 1 OR ${isTermPrefix} THEN 4
    WHEN instr(romanization_search_key, ${romanizationKey}) = 1 THEN 5
    ELSE 6
  END`;
}

export async function searchWords(context: StoreContext, search: WordSearch): Promise<WordPage> {
  const { filter, offset = 0 } = search;
  const query = parseSearchQuery(search.query);
  if (query.literalText.length > MAX_QUERY_LENGTH) {
    return { words: [], nextOffset: null };
  }
  const parameters: SqlValue[] = [];
  const bindValue: BindValue = value => {
    parameters.push(value);
    return `?${parameters.length}`;
  };
  let condition = buildFilterCondition(filter, bindValue);
  let order = LIST_ORDER;
  if (query.literalText !== '') {
    condition += ` AND ${buildMatchCondition(query, bindValue)}`;
    order = `${buildMatchRank(query, bindValue)}, ${LIST_ORDER}`;
  }
  const words = await queryWords(
    context,
    `SELECT ${WORD_COLUMNS} FROM words WHERE ${condition}
     ORDER BY ${order} LIMIT ${PAGE_SIZE + 1} OFFSET ${bindValue(offset)}`,
    parameters,
  );
  return {
    words: words.slice(0, PAGE_SIZE),
    nextOffset: words.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
