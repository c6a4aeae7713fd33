import { createHash } from 'node:crypto';
import { printTable } from '../benchmark/printTable';
import { readPronunciationDictionary } from './pronunciationDictionary';
import { readTsvRows } from './readTsvRows';
import {
  scoreOneSyllableTones,
  scoreWholeWords,
  type DictionaryEntry,
  type Score,
} from './scoreRomanization';

const FREQUENT_WORD_COUNT = 2000;

/** Half of the rarer words, chosen by hash. Tune no rule on these, so that they test the rules. */
function isHeldOut([thai]: DictionaryEntry): boolean {
  return createHash('sha256').update(thai).digest()[0] % 2 === 1;
}

function groupEntries(
  entries: DictionaryEntry[],
  rankedWords: string[],
): Record<string, DictionaryEntry[]> {
  const frequentWords = new Set(rankedWords.slice(0, FREQUENT_WORD_COUNT));
  const rarerWords = new Set(rankedWords.slice(FREQUENT_WORD_COUNT));
  const rarerEntries = entries.filter(([thai]) => rarerWords.has(thai));
  const unrankedEntries = entries.filter(
    ([thai]) => !frequentWords.has(thai) && !rarerWords.has(thai),
  );
  return {
    [`Top ${FREQUENT_WORD_COUNT}`]: entries.filter(([thai]) => frequentWords.has(thai)),
    'Lower ranks': rarerEntries,
    'Lower ranks, held out': rarerEntries.filter(isHeldOut),
    Unranked: unrankedEntries,
    'Unranked, held out': unrankedEntries.filter(isHeldOut),
  };
}

function formatScore({ correctCount, totalCount }: Score): string {
  return totalCount === 0
    ? 'no words'
    : `${((100 * correctCount) / totalCount).toFixed(1)}% (${correctCount}/${totalCount})`;
}

const [pronunciationsPath, frequencyPath] = process.argv.slice(2);
if (frequencyPath === undefined) {
  console.error('Usage: npm run evaluate:romanization -- PRONUNCIATIONS.tsv FREQUENCY.tsv');
  process.exit(2);
}

const entriesByGroup = groupEntries(
  [...readPronunciationDictionary(pronunciationsPath)],
  readTsvRows(frequencyPath, ['thai', 'count']).map(([thai]) => thai),
);
printTable(
  ['Words by frequency', 'Whole word', 'Tone of one-syllable words'],
  Object.entries(entriesByGroup).map(([groupName, entries]) => [
    groupName,
    formatScore(scoreWholeWords(entries)),
    formatScore(scoreOneSyllableTones(entries)),
  ]),
);
