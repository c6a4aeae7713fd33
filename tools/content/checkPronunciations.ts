import partition from 'lodash/partition';
import {
  readPronunciationDictionary,
  isSamePronunciation,
} from '../romanization/pronunciationDictionary';
import { enforceMinimumShare, formatShare, readPathArgument } from './commandLine';
import { matchesConcatenation } from './matchesConcatenation';
import { readAllWords } from './readAllWords';

const MINIMUM_MATCH_SHARE = 0.99;

const dictionary = readPronunciationDictionary(readPathArgument('check:pronunciations'));
const [listedWords, unlistedWords] = partition(readAllWords(), word => dictionary.has(word.thai));
const [matches, mismatches] = partition(listedWords, ({ thai, romanization }) =>
  dictionary.get(thai)?.some(variant => isSamePronunciation(variant, romanization)),
);
const [concatenations, uncheckedWords] = partition(unlistedWords, ({ thai, romanization }) =>
  matchesConcatenation(thai, romanization, dictionary),
);

for (const { thai, romanization } of uncheckedWords) {
  console.log(`unchecked\t${thai}\t${romanization}`);
}
for (const { thai, romanization } of mismatches) {
  console.log(`mismatch\t${thai}\t${romanization}\t${dictionary.get(thai)?.join(', ')}`);
}
console.log(
  `Unlisted compounds and phrases that match word by word: ${formatShare(concatenations.length, unlistedWords.length)}`,
);
enforceMinimumShare(
  'Listed words that match a variant',
  matches.length,
  listedWords.length,
  MINIMUM_MATCH_SHARE,
);
