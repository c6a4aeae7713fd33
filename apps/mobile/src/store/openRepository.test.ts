import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import {
  answerOnce,
  createTestStore,
  importWords,
  listMeanings,
  queryColumn,
  readClip,
  recordClip,
  startSession,
  takeSnapshot,
  type TestStore,
} from '../../test/fixtures/createTestStore';
import {
  buildFileWord,
  buildWordInput,
  buildWordList,
  TEST_COMMON_WORDS,
} from '../../test/fixtures/storeFixtures';
import { NewerDatabaseError } from './errors';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { openRepository } from './openRepository';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

test('a first launch installs the common words and nothing else', async () => {
  const freshStore = await createInMemoryRepository();
  expect(queryColumn(freshStore, `SELECT source || count(*) FROM words GROUP BY source`)).toEqual([
    'builtin2000',
  ]);
  expect(await freshStore.repository.collections.listCollections()).toEqual([]);
});

test('a launch sets temp_store to MEMORY, so that SQLite needs no temporary directory', () => {
  expect(queryColumn(store, 'PRAGMA temp_store')).toEqual([2]);
});

test('a later launch does not load the word list', async () => {
  const loadWords = jest.fn();
  await openRepository(store, { version: 1, loadWords });
  expect(loadWords).not.toHaveBeenCalled();
});

test('a launch abandons the sessions that were left active', async () => {
  await store.repository.practice.endSession(await startSession(store.repository), 'finished');
  await startSession(store.repository);
  await openRepository(store, buildWordList());
  expect(queryColumn(store, 'SELECT state FROM sessions')).toEqual(['finished', 'abandoned']);
});

test('a database from a newer release is refused and left unchanged', async () => {
  await startSession(store.repository);
  store.database.run('PRAGMA user_version = 999');
  const snapshot = takeSnapshot(store);
  await expect(openRepository(store, buildWordList([], 2))).rejects.toThrow(NewerDatabaseError);
  expect(takeSnapshot(store)).toEqual(snapshot);
});

test('only pending migrations run, in order', async () => {
  await migrateDatabase(await store.sqlDriver.openConnection(), [
    ...MIGRATIONS,
    { version: 998, statements: ['CREATE TABLE notes (text TEXT)'] },
    { version: 999, statements: [`INSERT INTO notes VALUES ('migrated')`] },
  ]);
  expect(queryColumn(store, 'SELECT text FROM notes')).toEqual(['migrated']);
  expect(queryColumn(store, 'PRAGMA user_version')).toEqual([999]);
});

describe('a newer word list', () => {
  test('changes text and rank but keeps mastery, links and audio', async () => {
    const collection = await importWords(store.repository, [buildFileWord('ข้าว', 'rice', 'clip')]);
    await answerOnce(store.repository, { itemType: 'word', itemId: 'rice' });
    const rice = { id: 'rice', thai: 'ข้าว', romanization: 'kâao', meaning: 'rice, meal' };
    const repository = await openRepository(store, buildWordList([rice], 2));
    const [word] = await repository.collections.listCollectionWords(collection.id);
    expect([word.meaning, word.rankIndex, readClip(store, word)]).toEqual([
      'rice, meal',
      0,
      'clip',
    ]);
    expect(await repository.progress.getWordMastery(['rice'])).toEqual({ rice: 0.3 });
  });

  test('drops only the words that the learner never collected or studied', async () => {
    await importWords(store.repository, [buildFileWord('ข้าว', 'rice')]);
    await answerOnce(store.repository, { itemType: 'word', itemId: 'water' });
    await openRepository(store, buildWordList([], 2));
    expect(queryColumn(store, 'SELECT id FROM words ORDER BY id')).toEqual(['rice', 'water']);
  });

  test('can add a word that the learner already has, which stays theirs to edit', async () => {
    const audioChange = await recordClip(store, 'mine');
    const { id } = await store.repository.words.createWord(buildWordInput({ audioChange }));
    const cat = { id: 'cat', thai: 'แมว', romanization: 'mɛɛo', meaning: 'cat' };
    const repository = await openRepository(store, buildWordList([cat, ...TEST_COMMON_WORDS], 2));
    const ownWord = await repository.words.updateWord(id, buildWordInput({ meaning: 'CAT' }));
    const collection = await importWords(repository, [buildFileWord('แมว', 'cat')]);
    expect(readClip(store, ownWord)).toBe('mine');
    expect(await repository.words.getCommonWordsByRank([0])).toMatchObject([cat]);
    expect(await listMeanings(repository, collection.id)).toEqual(['CAT']);
  });
});
