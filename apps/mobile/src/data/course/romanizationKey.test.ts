import { analyzeWord } from '@akson/thai';
import difference from 'lodash/difference';
import commonWords from '../commonWords.json';
import { ROMANIZATION_KEY } from './romanizationKey';

const ENTRIES = ROMANIZATION_KEY.flatMap(({ entries }) => entries);

function removeToneAccents(romanization: string): string {
  return romanization.normalize('NFD').replace(/\p{Mark}/gu, '');
}

test('the romanization of each example fits its spelling', () => {
  expect(
    ENTRIES.filter(
      entry => analyzeWord(entry.exampleThai, entry.exampleRomanization)?.basis !== 'checked',
    ),
  ).toEqual([]);
});

test('each example contains its symbol', () => {
  const mismatches = ENTRIES.filter(
    ({ symbol, exampleRomanization }) =>
      !exampleRomanization.includes(symbol) &&
      !removeToneAccents(exampleRomanization).includes(symbol),
  );

  expect(mismatches).toEqual([]);
});

test('has an entry for every vowel spelling in the common words', () => {
  const vowelSpellings = commonWords.flatMap(
    ({ romanization }) => removeToneAccents(romanization).match(/[aeiouʉɛɔə]+/g) ?? [],
  );

  expect(
    difference(
      [...new Set(vowelSpellings)],
      ENTRIES.map(({ symbol }) => symbol),
    ),
  ).toEqual([]);
});
