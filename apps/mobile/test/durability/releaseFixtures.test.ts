import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { importCollection, previewImport } from '../../src/transfer/importCollection';
import { createInMemoryRepository, type InMemoryRepository } from '../createInMemoryRepository';
import {
  createTestStore,
  installPackage,
  listMeanings,
  queryColumn,
  readClip,
} from '../fixtures/createTestStore';
import { buildFileWord } from '../fixtures/storeFixtures';

// Release 1.0 wrote these files. Never regenerate them: a failure here calls for a migration.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/release-1.0');
const CLIP_BYTES = 1637;
const EXPECTED_FOOD_WORDS = [
  ['ไม่ใส่ผักชี', 'no coriander 🌿', CLIP_BYTES],
  ['ข้าว', 'rice', undefined],
  ['ข้าวซอย', 'curry noodles', CLIP_BYTES],
];

const readFixture = (name: string): Buffer => readFileSync(path.join(FIXTURE_DIRECTORY, name));

async function describeWords(store: InMemoryRepository, collectionId: string): Promise<unknown[]> {
  const words = await store.repository.collections.listCollectionWords(collectionId);
  return words.map(word => [word.thai, word.meaning, readClip(store, word)?.length]);
}

describe('the database of release 1.0', () => {
  let store: InMemoryRepository;

  beforeEach(async () => {
    const clipNames = readdirSync(path.join(FIXTURE_DIRECTORY, 'audio'));
    store = await createInMemoryRepository({
      databaseBytes: readFixture('akson.sqlite'),
      files: new Map(
        clipNames.map(name => [`/documents/audio/${name}`, readFixture(`audio/${name}`)]),
      ),
      getCurrentTime: () => new Date('2027-01-09T09:00'),
    });
    await store.repository.files.removeUnusedFiles();
  });

  test('keeps its collections, words and clips', async () => {
    const [animals, food] = await store.repository.collections.listCollections();
    expect([animals.name, animals.wordCount, food.name]).toEqual(['Animals', 3, 'Food']);
    expect(await describeWords(store, food.id)).toEqual(EXPECTED_FOOD_WORDS);
    expect(store.files.size).toBe(3);
  });

  test('keeps its progress', async () => {
    const { progress } = store.repository;
    expect(queryColumn(store, 'SELECT count(*) FROM attempts')).toEqual([3]);
    expect(await progress.getCharacterMastery()).toEqual({ ko_kai: 0.21 });
    expect((await progress.getActivity()).streakLength).toBe(3);
    expect(await progress.countStudiedWords()).toBe(1);
    expect(await progress.getDueItems(1)).toEqual([{ itemType: 'character', itemId: 'ko_kai' }]);
    expect(await progress.getExcludedCharacterIds()).toEqual(['kho_khuat']);
    expect(await progress.getCompletedLessonIds()).toEqual(['first-words']);
    expect(await progress.getMostConfusedPairs(5)).toEqual([
      { firstId: 'ko_kai', secondId: 'tho_thung', mistakeCount: 1 },
    ]);
  });

  test('has search keys that still match', async () => {
    const search = { query: 'mai sai phak chi', filter: { kind: 'own' } } as const;
    expect((await store.repository.words.searchWords(search)).words).toHaveLength(1);
  });

  test('can still update its catalogue collection', async () => {
    const { repository } = store;
    const [entry] = await repository.catalogue.listEntries();
    expect(entry).toMatchObject({ version: 2, installedVersion: 1 });
    await installPackage(repository, [buildFileWord('ชะนี', 'gibbon')], entry);
    expect(await listMeanings(repository, entry.collectionId!)).toEqual([
      'gibbon',
      'no coriander 🌿',
    ]);
  });
});

test('an export of release 1.0 imports whole', async () => {
  const store = await createTestStore();
  store.files.set('/cache/import', readFixture('Food.thaiwords.json'));
  const { file } = await previewImport(store, '/cache/import');
  const { id } = await importCollection(store, file, { kind: 'new' });
  expect(await describeWords(store, id)).toEqual(EXPECTED_FOOD_WORDS);
});
