import {
  createTestStore,
  importWords,
  listClipContents,
  readClip,
  recordClip,
  type TestStore,
} from '../../../test/fixtures/createTestStore';
import {
  buildFile,
  buildFileWord,
  buildWordInput,
  buildWordList,
} from '../../../test/fixtures/storeFixtures';
import { openRepository } from '../openRepository';

const WORDS = [buildFileWord('นก', 'bird', 'bird clip'), buildFileWord('หมา', 'dog', 'dog clip')];

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

describe('removeUnusedFiles', () => {
  test('removes unreferenced files from the audio directory only', async () => {
    await importWords(store.repository, WORDS);
    const paths = ['/documents/audio/orphan.m4a', '/documents/akson.sqlite', '/cache/other'];
    paths.forEach(path => store.files.set(path, Uint8Array.of(1)));
    await store.repository.files.removeUnusedFiles();
    expect(paths.map(path => store.files.has(path))).toEqual([false, true, true]);
    expect(listClipContents(store)).toEqual(['bird clip', 'dog clip']);
  });

  test('spares the clips of an import in progress', async () => {
    const cleanUps: Promise<void>[] = [];
    await store.repository.imports.importFile(buildFile(WORDS), { kind: 'new' }, () => {
      cleanUps.push(store.repository.files.removeUnusedFiles());
    });
    await Promise.all(cleanUps);
    expect(cleanUps).toHaveLength(2);
    expect(listClipContents(store)).toEqual(['bird clip', 'dog clip']);
  });

  test('spares a recording that is not saved yet', async () => {
    const audioChange = await recordClip(store, 'unsaved');
    await store.repository.files.removeUnusedFiles();
    const word = await store.repository.words.createWord(buildWordInput({ audioChange }));
    expect(readClip(store, word)).toBe('unsaved');
  });

  test('removes the temporary files of an earlier launch', async () => {
    await recordClip(store, 'unsaved');
    const repository = await openRepository(store, buildWordList());
    await repository.files.removeUnusedFiles();
    expect(store.files.size).toBe(0);
  });
});

test('clearMissingAudio clears only the words whose clip is gone', async () => {
  const { collections, files } = store.repository;
  const { id } = await importWords(store.repository, WORDS);
  const [bird] = await collections.listCollectionWords(id);
  store.files.delete(bird.audioPath!);
  expect(await files.clearMissingAudio()).toBe(1);
  expect(await collections.listCollectionWords(id)).toMatchObject([
    { audioPath: null, audioSource: null },
    { audioSource: 'file' },
  ]);
});
