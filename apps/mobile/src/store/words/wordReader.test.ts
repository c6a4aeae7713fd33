import { createTestStore, importWords } from '../../../test/fixtures/createTestStore';
import { buildFileWord, buildWordInput } from '../../../test/fixtures/storeFixtures';
import type { Word } from '../../domain/words/types';
import type { Repository, WordFilter } from '../types';

let repository: Repository;

beforeEach(async () => {
  ({ repository } = await createTestStore());
});

async function searchMeanings(query: string, filter: WordFilter = { kind: 'all' }) {
  const page = await repository.words.searchWords({ query, filter });
  return page.words.map(word => word.meaning);
}

const getIds = (words: Word[]): string[] => words.map(word => word.id);

describe('searchWords', () => {
  test.each([
    ['อาหาร', ['food', 'restaurant']],
    ['ข้าว', ['rice']],
    [' น\u0E4D้า\u200B', ['water']],
    ['nam', ['water']],
    ['naam', ['water']],
    ['sawatdi', ['hello']],
    ['khao', ['rice', 'news']],
    ['kàao', ['news', 'rice']],
    [' RICE ', ['rice']],
    ['eat', ['to eat', 'meat, beef']],
    ['thank', ['thank you', 'way']],
    ["'", []],
    ['?!…', []],
    ['thank  you!', ['thank you']],
    ['beef meat', ['meat, beef']],
    ['sawatdi!', ['hello']],
    ['ร้าน อาหาร', ['restaurant']],
    ['“ข้าว”', ['rice']],
    ['อาหาร rest', ['restaurant']],
    ['khao ข่าว', ['news']],
    ['ข้าว water', []],
  ])('finds %p with the best match first', async (query, expectedMeanings) => {
    expect(await searchMeanings(query)).toEqual(expectedMeanings);
  });

  test.each(['%', '_', '\\', "'; --"])('treats %p as plain text', async query => {
    await repository.words.createWord(buildWordInput({ meaning: `a${query}b` }));
    expect(await searchMeanings(query)).toEqual([`a${query}b`]);
  });

  test.each([
    ['don’t', { meaning: "don't" }],
    ['dont', { meaning: 'don’t' }],
    ['ice-cream', { meaning: 'ice cream' }],
    ['stir fry', { meaning: 'to stir-fry' }],
    ['cafe', { meaning: 'café' }],
    ['จริงๆ', { thai: 'จริง ๆ', meaning: 'really' }],
    ['ช้าง', { meaning: 'classifier for ช้าง' }],
  ])('%p finds %j', async (query, fields) => {
    await repository.words.createWord(buildWordInput(fields));
    expect(await searchMeanings(query)).toEqual([fields.meaning]);
  });

  test('ranks a meaning, a sense, a whole term, a prefix and a substring in that order', async () => {
    const meanings = ['beside', 'sideways', 'right (side)', 'edge; side?', 'side'];
    await importWords(
      repository,
      meanings.map(meaning => buildFileWord('ข้าง', meaning)),
    );
    expect(await searchMeanings('side')).toEqual([
      'side',
      'edge; side?',
      'right (side)',
      'sideways',
      'beside',
    ]);
  });

  test.each(['a', 'a ', 'ก'])('finds nothing for %p repeated 100,000 times', async text => {
    expect(await searchMeanings(text.repeat(100_000))).toEqual([]);
  });

  test('accepts a query of 150 terms', async () => {
    expect(await searchMeanings('y '.repeat(150))).toEqual(['thank you']);
  });

  test('ignores case outside ASCII', async () => {
    await repository.words.createWord(buildWordInput({ meaning: 'Кошка' }));
    expect(await searchMeanings('кОШ')).toEqual(['Кошка']);
  });

  test('lists own words, then common words by rank, then imported words', async () => {
    await importWords(repository, [buildFileWord('หมา', 'dog')]);
    await repository.words.createWord(buildWordInput());
    const meanings = await searchMeanings('');
    expect([...meanings.slice(0, 3), meanings.at(-1)]).toEqual([
      'cat',
      'hello',
      'restaurant',
      'dog',
    ]);
  });

  test('each filter selects its own words', async () => {
    await repository.words.createWord(buildWordInput({ meaning: 'own rice' }));
    const { id } = await importWords(repository, [buildFileWord('ข้าวผัด', 'fried rice')]);
    expect(await searchMeanings('', { kind: 'own' })).toEqual(['own rice']);
    expect(await searchMeanings('rice', { kind: 'builtin' })).toEqual(['rice']);
    expect(await searchMeanings('rice', { kind: 'collection', collectionId: id })).toEqual([
      'fried rice',
    ]);
  });

  test('pages hold every match once', async () => {
    const meanings = Array.from({ length: 100 }, (_, index) => `dog ${index}`);
    await importWords(
      repository,
      meanings.map(meaning => buildFileWord('หมา', meaning)),
    );
    const search = { query: 'dog', filter: { kind: 'all' } } as const;
    const first = await repository.words.searchWords(search);
    const second = await repository.words.searchWords({ ...search, offset: 50 });
    expect([first.nextOffset, second.nextOffset]).toEqual([50, null]);
    expect([...first.words, ...second.words].map(word => word.meaning)).toEqual(meanings);
  });
});

test('getWord returns null for an unknown id', async () => {
  expect(await repository.words.getWord('unknown')).toBeNull();
});

test('getWordsByIds keeps the requested order and skips unknown ids', async () => {
  const words = await repository.words.getWordsByIds(['water', 'unknown', 'food']);
  expect(getIds(words)).toEqual(['water', 'food']);
});

test('getCommonWordsInRange excludes the end index', async () => {
  expect(getIds(await repository.words.getCommonWordsInRange(2, 4))).toEqual(['food', 'rice']);
});

test('getCommonWordsByRank keeps the requested order', async () => {
  expect(getIds(await repository.words.getCommonWordsByRank([5, 0]))).toEqual(['water', 'hello']);
});

test('getCommonWordsBySpelling ignores own words', async () => {
  await repository.words.createWord(buildWordInput());
  const words = await repository.words.getCommonWordsBySpelling(['กิน', 'แมว', 'ข้าว']);
  expect(getIds(words)).toEqual(['eat', 'rice']);
});

test.each(['alms; to eat', 'to eat (polite)'])(
  'getIdsWithSharedMeaning finds "to eat" as a sense of %j',
  async meaning => {
    await repository.words.createWord(buildWordInput({ thai: 'ทาน', meaning }));
    expect(await repository.words.getIdsWithSharedMeaning(['eat'])).toEqual(['eat']);
  },
);

test('getIdsWithSharedMeaning ignores a meaning that is only part of a sense', async () => {
  await repository.words.createWord(buildWordInput({ thai: 'นา', meaning: 'rice field, paddy' }));
  expect(await repository.words.getIdsWithSharedMeaning(['rice'])).toEqual([]);
});

test('getIdsWithSharedMeaning returns the requested words that have a synonym', async () => {
  await repository.words.createWord(buildWordInput({ thai: 'ทาน', meaning: 'To eat' }));
  expect(await repository.words.getIdsWithSharedMeaning(['rice', 'eat'])).toEqual(['eat']);
});
