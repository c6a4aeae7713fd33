import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import { readTsvRows } from '../romanization/readTsvRows';
import { enforceMinimumShare, formatShare, readPathArgument } from './commandLine';
import { readAllWords } from './readAllWords';
import { sharesContentWord } from './sharesContentWord';

/** Synonyms, British spellings and descriptions of particles are correct without any overlap. */
const MINIMUM_OVERLAP_SHARE = 0.85;

const rows = readTsvRows(readPathArgument('check:meanings'), ['thai', 'part_of_speech', 'english']);
const glossByThai = mapValues(
  groupBy(rows, ([thai]) => thai),
  senses => senses.map(([, , english]) => english).join('; '),
);
const words = readAllWords();
const [listedWords, unlistedWords] = partition(words, word => word.thai in glossByThai);
const [matches, mismatches] = partition(listedWords, ({ thai, meaning }) =>
  sharesContentWord(meaning, glossByThai[thai]),
);

for (const { thai, meaning } of unlistedWords) {
  console.log(`unchecked\t${thai}\t${meaning}`);
}
for (const { thai, meaning } of mismatches) {
  console.log(`mismatch\t${thai}\t${meaning}\t${glossByThai[thai]}`);
}
console.log(`Words that the dictionary lists: ${formatShare(listedWords.length, words.length)}`);
enforceMinimumShare(
  'Listed meanings that share a word with a gloss',
  matches.length,
  listedWords.length,
  MINIMUM_OVERLAP_SHARE,
);
