import sumBy from 'lodash/sumBy';
import commonWords from '../../apps/mobile/src/data/commonWords.json';
import { readTsvRows } from '../romanization/readTsvRows';
import { enforceMinimumShare, readPathArgument } from './commandLine';

/** Size of the Thai National Corpus. Its frequency list is truncated, so the counts sum to less. */
const CORPUS_TOKEN_COUNT = 32_700_000;
const MINIMUM_COVERAGE = 0.8;

const rows = readTsvRows(readPathArgument('check:coverage'), ['thai', 'count']);
const spellings = new Set(commonWords.map(word => word.thai));
const coveredTokenCount = sumBy(rows, ([thai, count]) => (spellings.has(thai) ? Number(count) : 0));

enforceMinimumShare(
  'Corpus tokens that the common words cover',
  coveredTokenCount,
  CORPUS_TOKEN_COUNT,
  MINIMUM_COVERAGE,
);
