import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTestSource, FOOD_COLLECTION } from './createTestSource';
import { writeCatalogue } from './writeCatalogue';

const CATALOGUE_URL = 'https://host.test/thai';
const [RICE] = FOOD_COLLECTION.words;
let sourceDirectory: string;

beforeEach(() => {
  sourceDirectory = createTestSource();
});
afterEach(() => rmSync(sourceDirectory, { recursive: true }));

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(sourceDirectory, 'dist', fileName));
}

function updateFoodCollection(fields: object): void {
  const filePath = path.join(sourceDirectory, 'collections/food.json');
  writeFileSync(filePath, JSON.stringify({ ...FOOD_COLLECTION, ...fields }));
}

it('writes an index in catalogue order', () => {
  writeCatalogue(sourceDirectory, CATALOGUE_URL);

  expect(JSON.parse(readOutput('catalogue.json').toString())).toEqual({
    entries: [
      {
        id: 'food',
        title: 'Food',
        topic: 'Eating',
        wordCount: 2,
        sizeBytes: readOutput('food-v3.thaiwords.json').length,
        version: 3,
        packageUrl: 'https://host.test/thai/food-v3.thaiwords.json',
        voice: 'synthetic',
      },
      expect.objectContaining({ id: 'animals', voice: 'recorded' }),
    ],
  });
});

it('writes a package in the export format with its clips embedded', () => {
  updateFoodCollection({ words: [RICE] });

  writeCatalogue(sourceDirectory, CATALOGUE_URL);

  expect(JSON.parse(readOutput('food-v3.thaiwords.json').toString())).toEqual({
    format: 'thai-collection',
    version: 1,
    name: 'Food',
    topic: 'Eating',
    words: [{ ...RICE, audio: { mime: 'audio/m4a', base64: 'cmljZSBjbGlw' } }],
  });
});

it('removes the packages of the previous build', () => {
  writeCatalogue(sourceDirectory, CATALOGUE_URL);
  updateFoodCollection({ version: 4 });

  writeCatalogue(sourceDirectory, CATALOGUE_URL);

  expect(readdirSync(path.join(sourceDirectory, 'dist')).sort()).toEqual([
    'animals-v1.thaiwords.json',
    'catalogue.json',
    'food-v4.thaiwords.json',
  ]);
});

it('keeps the previous build when the source is invalid', () => {
  writeCatalogue(sourceDirectory, CATALOGUE_URL);
  updateFoodCollection({ title: '' });

  expect(() => writeCatalogue(sourceDirectory, CATALOGUE_URL)).toThrow('has no name');
  expect(readdirSync(path.join(sourceDirectory, 'dist'))).toHaveLength(3);
});

it.each([
  ['an id that differs from the file name', { id: 'meals' }, /food\.json: id "meals" differs/],
  ['a version of 0', { version: 0 }, /food\.json: .*version/s],
  ['an unknown key', { voiced: 'recorded' }, /food\.json: .*voiced/s],
  ['no words', { words: [] }, /food\.json: .*words/s],
  ['an invalid romanization', { words: [{ ...RICE, romanization: 'khao' }] }, /syllable "khao"/],
  ['an empty meaning', { words: [{ ...RICE, meaning: '' }] }, /"food": .*Word 1 has no meaning/],
  ['a repeated word', { words: [RICE, RICE] }, /"food": 1 of 2 words repeat an earlier word/],
])('rejects a collection with %s', (_description, fields, message) => {
  updateFoodCollection(fields);

  expect(() => writeCatalogue(sourceDirectory, CATALOGUE_URL)).toThrow(message);
});

it('names the command that generates a missing clip', () => {
  rmSync(path.join(sourceDirectory, 'audio/kai1.m4a'));

  expect(() => writeCatalogue(sourceDirectory, CATALOGUE_URL)).toThrow(
    'kai1.m4a is missing; run "npm run generate:voiceover"',
  );
});

it('rejects a package of 2 MB', () => {
  writeFileSync(path.join(sourceDirectory, 'audio/kai1.m4a'), Buffer.alloc(1_500_000));

  expect(() => writeCatalogue(sourceDirectory, CATALOGUE_URL)).toThrow('not under 2000000 bytes');
});
