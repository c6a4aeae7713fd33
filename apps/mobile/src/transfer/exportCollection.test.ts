import {
  parseCollectionFile,
  wordFieldsSchema,
  type CollectionFile,
} from '@akson/collection-format';
import fc from 'fast-check';
import { createTestStore, importWords, type TestStore } from '../../test/fixtures/createTestStore';
import { buildFile, buildFileWord } from '../../test/fixtures/storeFixtures';
import { exportCollection } from './exportCollection';
import { toExportFileName } from './exportFileName';
import { importCollection, previewImport } from './importCollection';
import { measureExportContent } from './writeCollectionFile';

const WORDS = [buildFileWord('แมว', 'cat "🐈"', 'meow'), buildFileWord('หมา', 'dog')];

let store: TestStore;
let collectionId: string;

beforeEach(async () => {
  store = await createTestStore();
  ({ id: collectionId } = await importWords(store.repository, WORDS));
});

function readSharedBytes(): Buffer {
  return Buffer.from(store.files.get(store.sharedPaths[0])!);
}

test('shares a file in the documented shape from the cache directory', async () => {
  await exportCollection(store, collectionId);
  expect(store.sharedPaths).toEqual([
    expect.stringMatching(/^\/cache\/.*\/Animals\.thaiwords\.json$/),
  ]);
  expect(JSON.parse(readSharedBytes().toString())).toStrictEqual({
    format: 'thai-collection',
    version: 1,
    name: 'Animals',
    topic: 'Nature',
    words: [
      {
        thai: 'แมว',
        romanization: null,
        meaning: 'cat "🐈"',
        audio: { mime: 'audio/m4a', base64: 'bWVvdw==' },
      },
      { thai: 'หมา', romanization: null, meaning: 'dog', audio: null },
    ],
  });
});

test('reports progress', async () => {
  const onProgress = jest.fn();
  await exportCollection(store, collectionId, onProgress);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('exports a missing clip as null', async () => {
  store.files.clear();
  await exportCollection(store, collectionId);
  expect(JSON.parse(readSharedBytes().toString()).words[0].audio).toBeNull();
});

test('predicts the file size exactly', async () => {
  const [collection] = await store.repository.collections.listCollections();
  const words = await store.repository.collections.listCollectionWords(collectionId);
  const { sizeBytes } = await measureExportContent(store.fileSystem, collection, words);
  await exportCollection(store, collectionId);
  expect(readSharedBytes()).toHaveLength(sizeBytes);
});

test('refuses more than 50 MB without reading a clip', async () => {
  jest.spyOn(store.fileSystem, 'getFileSize').mockResolvedValue(40_000_000);
  const readBase64 = jest.spyOn(store.fileSystem, 'readBase64');
  await expect(exportCollection(store, collectionId)).rejects.toMatchObject({
    message: 'This collection is too large to export',
    detail: 'A collection file can be up to 50 MB',
  });
  expect(readBase64).not.toHaveBeenCalled();
});

test('refuses more than 2,000 words', async () => {
  const words = Array.from({ length: 1999 }, (_, index) => buildFileWord('นก', `bird ${index}`));
  await importCollection(store, buildFile(words), { kind: 'merge', collectionId });
  await expect(exportCollection(store, collectionId)).rejects.toMatchObject({
    code: 'limitExceeded',
    detail: 'A collection file can hold up to 2,000 words',
  });
});

test('a full disk shares nothing and leaves no partial file', async () => {
  jest.spyOn(store.fileSystem, 'appendBase64').mockRejectedValue(new Error('ENOSPC'));
  await expect(exportCollection(store, collectionId)).rejects.toMatchObject({
    message: 'Export failed — try again',
    code: 'storage',
  });
  expect([...store.files.keys()].filter(path => path.startsWith('/cache'))).toEqual([]);
  expect(store.sharedPaths).toEqual([]);
});

test('reports a share sheet that fails to open', async () => {
  jest.spyOn(store.services.shareSheet, 'shareFile').mockRejectedValue(new Error('No activity'));
  await expect(exportCollection(store, collectionId)).rejects.toMatchObject({ code: 'shareSheet' });
});

test.each([
  ['Street food', 'Street-food.thaiwords.json'],
  ['../../a\\b:c?%20#', 'a-b-c-20.thaiwords.json'],
  ['อาหาร café', 'อาหาร-café.thaiwords.json'],
  ['🍜..', 'collection.thaiwords.json'],
  ['ก'.repeat(100), `${'ก'.repeat(60)}.thaiwords.json`],
])('gives collection name %# a safe file name', (name, expectedFileName) => {
  expect(toExportFileName(name)).toBe(expectedFileName);
});

test('any valid text and audio survive storage, export and import unchanged', async () => {
  const thaiCharacter = fc
    .integer({ min: 0x0e00, max: 0x0e7f })
    .map(code => String.fromCharCode(code));
  const anyCharacter = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'"\'\\%\n\t\u2028\uFEFF\u0001 ก0'),
  );
  const generateText = (maxLength: number) =>
    fc
      .string({ unit: anyCharacter, maxLength, size: 'max' })
      .filter(text => wordFieldsSchema.shape.meaning.safeParse(text).success);
  const word = fc
    .record({
      thai: fc.string({
        unit: fc.oneof(thaiCharacter, fc.constant(' ')),
        maxLength: 60,
        size: 'max',
      }),
      romanization: generateText(50),
      meaning: generateText(200),
      audio: fc.option(
        fc.uint8Array({ minLength: 1, maxLength: 500, size: 'max' }).map(bytes => ({
          mime: 'audio/m4a' as const,
          base64: Buffer.from(bytes).toString('base64'),
        })),
      ),
    })
    .filter(fields => wordFieldsSchema.safeParse(fields).success);
  const validFile: fc.Arbitrary<CollectionFile> = fc
    .tuple(fc.array(word, { maxLength: 6 }), generateText(100))
    .map(([words, name]) => parseCollectionFile(JSON.stringify(buildFile(words, name))));

  await fc.assert(
    fc.asyncProperty(validFile, async file => {
      const device = await createTestStore();
      const { id } = await importCollection(device, file, { kind: 'new' });
      await exportCollection(device, id);
      expect((await previewImport(device, device.sharedPaths[0])).file).toEqual(file);
    }),
    { seed: 5, numRuns: 50 },
  );
});
