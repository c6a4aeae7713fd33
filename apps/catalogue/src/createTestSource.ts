import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const FOOD_COLLECTION = {
  id: 'food',
  title: 'Food',
  topic: 'Eating',
  order: 1,
  version: 3,
  words: [
    { thai: 'ข้าว', romanization: 'kâao', meaning: 'rice' },
    { thai: 'ไข่', romanization: 'kài', meaning: 'egg' },
  ],
};

const ANIMAL_COLLECTION = {
  id: 'animals',
  title: 'Animals',
  topic: 'Nature',
  order: 2,
  version: 1,
  voice: 'recorded',
  words: [
    { thai: 'แมว', romanization: 'mɛɛo', meaning: 'cat' },
    { thai: 'หมา', romanization: 'mǎa', meaning: 'dog' },
  ],
};

const FILE_CONTENTS = {
  'collections/food.json': JSON.stringify(FOOD_COLLECTION),
  'collections/animals.json': JSON.stringify(ANIMAL_COLLECTION),
  'audio/kaao2.m4a': 'rice clip',
  'audio/kai1.m4a': 'egg clip',
  'audio/maaeo0.m4a': 'cat clip',
  'audio/maa4.m4a': 'dog clip',
};

/** Writes a catalogue source of two collections to a temporary directory and returns its path. */
export function createTestSource(): string {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'akson-catalogue-'));
  for (const [relativePath, content] of Object.entries(FILE_CONTENTS)) {
    const filePath = path.join(sourceDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return sourceDirectory;
}
