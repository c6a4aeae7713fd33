import { migrateDatabase } from '../../src/store/migrateDatabase';
import { MIGRATIONS } from '../../src/store/migrations';
import { openRepository } from '../../src/store/openRepository';
import { installCatalogueEntry } from '../../src/transfer/catalogue';
import { importCollection } from '../../src/transfer/importCollection';
import { createInMemoryStorage, type InMemoryStorage } from '../createInMemoryRepository';
import {
  answerOnce,
  createTestStore,
  installPackage,
  queryColumn,
  recordClip,
  takeSnapshot,
  type TestStore,
} from '../fixtures/createTestStore';
import { startTestServer, type TestServer } from '../fixtures/startTestServer';
import {
  buildAnswer,
  buildEntry,
  buildFile,
  buildFileWord,
  buildWordInput,
  buildWordList,
  TEST_COMMON_WORDS,
} from '../fixtures/storeFixtures';
import { injectFaults, type FaultMode } from './injectFaults';

// Sequential ids make the snapshots of separate runs comparable.
let mockNextId = 0;
jest.mock('../../src/lib/createUuid', () => ({ createUuid: () => `id-${mockNextId++}` }));
const FIRST_ID_OF_RUN = 1000;

const NEWER_FILE = buildFile([
  buildFileWord('หมา', 'dog', 'dog 2'),
  buildFileWord('ปลา', 'fish', 'fish 2'),
  buildFileWord('ข้าว', 'rice', 'rice 2'),
]);
const NEWER_MIGRATIONS = [
  ...MIGRATIONS,
  { version: 998, statements: ['ALTER TABLE words ADD note TEXT', `UPDATE words SET note = ''`] },
  { version: 999, statements: ['CREATE INDEX words_by_note ON words (note)'] },
];

let server: TestServer;
let initialStore: TestStore;
let databaseBytes: Uint8Array;
let collectionId: string;
let wordId: string;
let sessionId: string;

async function restartAndSnapshot(storage: InMemoryStorage): Promise<unknown> {
  const [version] = queryColumn(storage, 'SELECT version FROM word_list_version');
  const repository = await openRepository(storage, buildWordList([], Number(version)));
  await repository.files.removeUnusedFiles();
  expect(await repository.files.clearMissingAudio()).toBe(0);
  return takeSnapshot(storage);
}

beforeAll(async () => {
  server = await startTestServer();
  server.sendResponse = response => response.end(JSON.stringify(NEWER_FILE));
  initialStore = await createTestStore();
  const { repository } = initialStore;
  const words = [buildFileWord('หมา', 'dog', 'dog 1'), buildFileWord('นก', 'bird', 'bird 1')];
  ({ id: collectionId } = await installPackage(repository, words));
  const audioChange = await recordClip(initialStore, 'cat 1');
  ({ id: wordId } = await repository.words.createWord(buildWordInput({ audioChange })));
  await answerOnce(repository, { itemType: 'word', itemId: wordId });
  sessionId = String(queryColumn(initialStore, 'SELECT id FROM sessions')[0]);
  await restartAndSnapshot(initialStore);
  databaseBytes = await initialStore.sqlDriver.exportDatabase();
});

afterAll(() => server.stopServer());

type Operation = (store: TestStore) => Promise<unknown>;

async function buildRecordedWord(store: TestStore) {
  const audioChange = await recordClip(store, 'kitten');
  return buildWordInput({ meaning: 'kitten', collectionIds: [collectionId], audioChange });
}

const OPERATIONS: Record<string, Operation> = {
  'an import': store => importCollection(store, NEWER_FILE, { kind: 'new' }),
  'a merge': store => importCollection(store, NEWER_FILE, { kind: 'merge', collectionId }),
  'a catalogue update': store =>
    installCatalogueEntry(
      store,
      buildEntry(NEWER_FILE, { version: 2, packageUrl: `${server.baseUrl}/package` }),
    ),
  'caching the catalogue': store =>
    store.repository.catalogue.replaceEntries([buildEntry(NEWER_FILE)]),
  'a new word with a recording': async store =>
    store.repository.words.createWord(await buildRecordedWord(store)),
  'an edit with a recording': async store =>
    store.repository.words.updateWord(wordId, await buildRecordedWord(store)),
  'deleting a word': store => store.repository.words.deleteWord(wordId),
  'deleting a collection': store => store.repository.collections.deleteCollection(collectionId),
  'an answer': store =>
    store.repository.practice.recordAnswer(
      buildAnswer(sessionId, { questionIndex: 1, isCorrect: false, mistakenForId: 'tho_thung' }),
    ),
  'a reset': store => store.repository.progress.resetProgress(),
  'a word list update': store =>
    openRepository(store, buildWordList(TEST_COMMON_WORDS.slice(1), 2)),
};

/** Runs `operation` on a copy of the initial state, with one scheduled fault. */
async function runWithFault(operation: Operation, operationIndex: number, mode: FaultMode) {
  mockNextId = FIRST_ID_OF_RUN;
  const storage = await createTestStore({ databaseBytes, files: new Map(initialStore.files) });
  const faulty = { ...storage, ...injectFaults(storage) };
  const repository = await openRepository(faulty, buildWordList());
  const services = { ...storage.services, fileSystem: faulty.fileSystem };
  faulty.scheduleFault(operationIndex, mode);
  const [{ status }] = await Promise.allSettled([operation({ ...faulty, repository, services })]);
  return { storage, status, hasFaultOccurred: faulty.hasFaultOccurred() };
}

/** A rejection must leave the initial state, and only the final state may report success. */
async function expectAtomicity(
  operation: Operation,
  mode: FaultMode,
  readState: (storage: InMemoryStorage) => unknown,
): Promise<void> {
  const expectedStates = {
    rejected: takeSnapshot(initialStore),
    fulfilled: await readState((await runWithFault(operation, Infinity, mode)).storage),
  };
  expect(expectedStates.fulfilled).not.toEqual(expectedStates.rejected);
  for (let operationIndex = 0; ; operationIndex++) {
    const { storage, status, hasFaultOccurred } = await runWithFault(
      operation,
      operationIndex,
      mode,
    );
    expect({ operationIndex, state: await readState(storage) }).toEqual({
      operationIndex,
      state: expectedStates[status],
    });
    if (!hasFaultOccurred) {
      expect(operationIndex).toBeGreaterThan(2);
      return;
    }
  }
}

describe.each<FaultMode>(['error', 'crash'])('with each operation failing in turn (%s)', mode => {
  test.each(Object.keys(OPERATIONS))('%s is all or nothing after a restart', name =>
    expectAtomicity(OPERATIONS[name], mode, restartAndSnapshot),
  );

  test('a migration is all or nothing', () =>
    expectAtomicity(
      async store => migrateDatabase(await store.sqlDriver.openConnection(), NEWER_MIGRATIONS),
      mode,
      takeSnapshot,
    ));

  test('a failed first launch succeeds on retry', async () => {
    const expectedStore = await createTestStore();
    for (let operationIndex = 0, hasFailed = true; hasFailed; operationIndex++) {
      const storage = await createInMemoryStorage({ getCurrentTime: expectedStore.getCurrentTime });
      const faulty = { ...storage, ...injectFaults(storage) };
      faulty.scheduleFault(operationIndex, mode);
      const [{ status }] = await Promise.allSettled([openRepository(faulty, buildWordList())]);
      hasFailed = faulty.hasFaultOccurred();
      expect(status).toBe(hasFailed ? 'rejected' : 'fulfilled');
      await openRepository(storage, buildWordList());
      expect(takeSnapshot(storage)).toEqual(takeSnapshot(expectedStore));
    }
  });
});
