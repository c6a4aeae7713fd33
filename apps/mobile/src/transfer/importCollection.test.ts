import {
  createTestStore,
  readClip,
  recordClip,
  takeSnapshot,
  type TestStore,
} from '../../test/fixtures/createTestStore';
import { buildFile, buildFileWord, buildWordInput } from '../../test/fixtures/storeFixtures';
import { exportCollection } from './exportCollection';
import { importCollection, previewImport } from './importCollection';

const PATH = '/cache/any name.txt';
const FILE = buildFile([
  buildFileWord('แมว', 'cat', 'meow'),
  buildFileWord('แมว', 'Cat'),
  buildFileWord('ข้าว', 'RICE'),
  buildFileWord('น้ำ', 'water'),
]);

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
  store.files.set(PATH, Buffer.from(`\uFEFF${JSON.stringify(FILE)}`));
});

test('the preview counts words, audio and duplicates, and changes nothing', async () => {
  const snapshot = takeSnapshot(store);
  expect(await previewImport(store, PATH)).toMatchObject({
    name: 'Animals',
    wordCount: 3,
    audioCount: 1,
    duplicateCount: 2,
    sameNameCollection: null,
  });
  expect(takeSnapshot(store)).toEqual(snapshot);
});

test.each([
  ['little-endian', (bytes: Buffer) => bytes],
  ['big-endian', (bytes: Buffer) => bytes.swap16()],
])('a %s UTF-16 file has the same preview as its UTF-8 form', async (_, orderBytes) => {
  const expectedPreview = await previewImport(store, PATH);
  store.files.set(PATH, orderBytes(Buffer.from(`\uFEFF${JSON.stringify(FILE)}`, 'utf16le')));
  expect(await previewImport(store, PATH)).toEqual(expectedPreview);
});

test('the preview finds a collection of the same name', async () => {
  const { id } = await store.repository.collections.createCollection('animals');
  await store.repository.collections.createCollection('Food');
  expect((await previewImport(store, PATH)).sameNameCollection?.id).toBe(id);
});

test('the preview reports reading and then validation', async () => {
  const percentages: number[] = [];
  await previewImport(store, PATH, fraction => percentages.push(Math.round(fraction * 100)));
  expect(percentages).toEqual([60, 70, 80, 90, 100]);
});

test.each([
  ['The file is incomplete, damaged or not JSON', Buffer.from('hello')],
  ['The file is empty', Buffer.alloc(0)],
  ['The file is not UTF-8 or UTF-16 text', Buffer.from('\x89PNG', 'latin1')],
  ['Word 1 has no meaning', Buffer.from(JSON.stringify(buildFile([buildFileWord('แมว', '')])))],
])('an invalid file is refused with "%s"', async (detail, bytes) => {
  store.files.set(PATH, bytes);
  await expect(previewImport(store, PATH)).rejects.toMatchObject({
    message: 'Not a valid collection file',
    code: 'invalidFile',
    detail,
  });
});

test('a file over 50 MB is refused before it is read', async () => {
  jest.spyOn(store.fileSystem, 'getFileSize').mockResolvedValue(52_428_801);
  const readBase64 = jest.spyOn(store.fileSystem, 'readBase64');
  await expect(previewImport(store, PATH)).rejects.toMatchObject({
    detail: 'A collection file can be up to 50 MB',
  });
  expect(readBase64).not.toHaveBeenCalled();
});

test('an unreadable file is not reported as invalid', async () => {
  await expect(previewImport(store, '/cache/missing')).rejects.toMatchObject({
    message: 'Couldn’t open the file',
    code: 'storage',
  });
});

test('a full disk is reported', async () => {
  jest.spyOn(store.fileSystem, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));
  await expect(importCollection(store, FILE, { kind: 'new' })).rejects.toMatchObject({
    message: 'Import failed — nothing was changed',
    code: 'storage',
  });
});

test.each(['Empty', '../../audio', "x'); DROP TABLE words; --", '__proto__', '<b>%s</b> $&'])(
  'an empty collection named %p survives export, deletion and import',
  async name => {
    const { collections } = store.repository;
    const { id } = await collections.createCollection(name);
    await exportCollection(store, id);
    await collections.deleteCollection(id);
    const { file } = await previewImport(store, store.sharedPaths[0]);
    await importCollection(store, file, { kind: 'new' });
    expect(await collections.listCollections()).toMatchObject([{ name, wordCount: 0 }]);
  },
);

test('an exported and deleted collection returns with its recording', async () => {
  const { collections, words } = store.repository;
  const food = await collections.createCollection('Food');
  await collections.addWords(food.id, ['rice', 'water']);
  const audioChange = await recordClip(store, '\x00\xFF\x80');
  const word = await words.createWord(buildWordInput({ collectionIds: [food.id], audioChange }));
  await exportCollection(store, food.id);
  await collections.deleteCollection(food.id);
  await words.deleteWord(word.id);

  const { file } = await previewImport(store, store.sharedPaths[0]);
  const collection = await importCollection(store, file, { kind: 'new' });

  const importedWords = await collections.listCollectionWords(collection.id);
  expect(collection).toMatchObject({ name: 'Food', origin: 'file', wordCount: 3 });
  expect(importedWords.map(imported => readClip(store, imported))).toEqual([
    null,
    null,
    '\x00\xFF\x80',
  ]);
});
