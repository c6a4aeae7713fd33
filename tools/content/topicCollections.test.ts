import { formatPronunciation, isThaiText, normalizeThaiText } from '@akson/thai';
import groupBy from 'lodash/groupBy';
import { parseSyllables } from '../../apps/catalogue/src/parseSyllables';
import { readCollections } from '../../apps/catalogue/src/readCollections';
import { SOURCE_DIRECTORY } from '../../apps/catalogue/src/sourceDirectory';
import { readAllWords } from './readAllWords';

const collections = readCollections(SOURCE_DIRECTORY);
const topicWords = collections.flatMap(collection => collection.words);

function findDuplicates<Item>(items: Item[], field: keyof Item & string): Item[][] {
  return Object.values(groupBy(items, field)).filter(group => group.length > 1);
}

describe('topic collections', () => {
  it('number at least 20', () => {
    expect(collections.length).toBeGreaterThanOrEqual(20);
  });

  it('have at least 30 words each', () => {
    expect(collections.filter(({ words }) => words.length < 30).map(({ id }) => id)).toEqual([]);
  });

  it.each(['title', 'order'] as const)('have no repeated %s', field => {
    expect(findDuplicates(collections, field)).toEqual([]);
  });

  it.each(['thai', 'meaning'] as const)('repeat no %s within one collection', field => {
    expect(collections.flatMap(({ words }) => findDuplicates(words, field))).toEqual([]);
  });

  it('agree with the common words and each other on every shared spelling', () => {
    expect(findDuplicates(readAllWords(), 'thai')).toEqual([]);
  });

  it('spell each word in normalized Thai', () => {
    expect(
      topicWords.filter(({ thai }) => !isThaiText(thai) || normalizeThaiText(thai) !== thai),
    ).toEqual([]);
  });

  it('spell each romanized syllable in its canonical form', () => {
    const romanizations = topicWords.map(word => word.romanization);
    expect(romanizations.flatMap(parseSyllables).map(formatPronunciation)).toEqual(
      romanizations.flatMap(romanization => romanization.split(/[- ]/)),
    );
  });

  it('write each meaning in at most 30 ASCII characters', () => {
    expect(topicWords.filter(word => !/^[ -~]{1,30}$/.test(word.meaning))).toEqual([]);
  });
});
