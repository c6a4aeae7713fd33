import {
  createTestStore,
  importWords,
  listClipContents,
  listMeanings,
  queryColumn,
  type TestStore,
} from '../../../test/fixtures/createTestStore';
import { buildFileWord, buildWordInput } from '../../../test/fixtures/storeFixtures';
import type { CollectionRepository } from '../types';

let store: TestStore;
let collections: CollectionRepository;

beforeEach(async () => {
  store = await createTestStore();
  ({ collections } = store.repository);
});

test('lists collections newest first, with word counts', async () => {
  const food = await collections.createCollection(' Food ');
  await collections.createCollection('Empty');
  await collections.addWords(food.id, ['rice', 'water']);
  expect(await collections.listCollections()).toMatchObject([
    { name: 'Empty', origin: 'user', wordCount: 0 },
    { name: 'Food', origin: 'user', wordCount: 2 },
  ]);
});

test('renames a collection', async () => {
  const { id } = await collections.createCollection('Food');
  await collections.renameCollection(id, "Mum's dishes");
  expect((await collections.getCollection(id))?.name).toBe("Mum's dishes");
});

test('refuses a blank name', async () => {
  await expect(collections.createCollection(' ')).rejects.toThrow('Enter a name');
});

test('appends words in order and skips those already present', async () => {
  const { id } = await collections.createCollection('Food');
  await collections.addWords(id, ['water', 'rice']);
  await collections.addWords(id, ['news', 'water', 'food']);
  expect(await listMeanings(store.repository, id)).toEqual(['water', 'rice', 'news', 'food']);
});

test('adds no word if one of them does not exist', async () => {
  const { id } = await collections.createCollection('Food');
  await expect(collections.addWords(id, ['rice', 'unknown'])).rejects.toThrow('FOREIGN KEY');
  expect(await listMeanings(store.repository, id)).toEqual([]);
});

test('removing a word from a collection keeps the word', async () => {
  const { id } = await importWords(store.repository, [buildFileWord('หมา', 'dog')]);
  const [word] = await collections.listCollectionWords(id);
  await collections.removeWord(id, word.id);
  expect(await listMeanings(store.repository, id)).toEqual([]);
  expect(await store.repository.words.getWord(word.id)).toEqual(word);
});

test('deletion removes only imported words that are in no other collection', async () => {
  await store.repository.words.createWord(buildWordInput());
  await importWords(store.repository, [buildFileWord('นก', 'bird', 'bird clip')]);
  const { id } = await importWords(store.repository, [
    buildFileWord('ข้าว', 'rice'),
    buildFileWord('แมว', 'cat'),
    buildFileWord('นก', 'bird'),
    buildFileWord('หมา', 'dog', 'dog clip'),
  ]);
  expect(await collections.countWordsDeletedWithCollection(id)).toBe(1);

  await collections.deleteCollection(id);

  expect(await collections.getCollection(id)).toBeNull();
  expect(
    queryColumn(store, `SELECT meaning FROM words WHERE meaning IN ('rice', 'cat', 'bird', 'dog')`),
  ).toEqual(['rice', 'cat', 'bird']);
  expect(listClipContents(store)).toEqual(['bird clip']);
});
