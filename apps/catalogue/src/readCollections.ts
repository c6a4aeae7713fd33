import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';
import { formatClipName } from './formatClipName';

/** The text of each field is validated later, by the parser that the app runs on the package. */
const collectionSchema = z.strictObject({
  id: z.string().check(z.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/)),
  title: z.string(),
  topic: z.string(),
  order: z.number(),
  version: z.int().check(z.positive()),
  voice: z._default(z.enum(['synthetic', 'recorded']), 'synthetic'),
  words: z
    .array(z.strictObject({ thai: z.string(), romanization: z.string(), meaning: z.string() }))
    .check(z.minLength(1)),
});

type CollectionFields = z.infer<typeof collectionSchema>;
export type SourceWord = CollectionFields['words'][number] & { clipPath: string };
export type SourceCollection = Omit<CollectionFields, 'words'> & { words: SourceWord[] };

function readCollection(sourceDirectory: string, fileName: string): SourceCollection {
  const filePath = path.join(sourceDirectory, 'collections', fileName);
  try {
    const collection = collectionSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
    if (fileName !== `${collection.id}.json`) {
      throw new Error(`id "${collection.id}" differs from the file name`);
    }
    const words = collection.words.map(word => ({
      ...word,
      clipPath: path.join(sourceDirectory, 'audio', formatClipName(word.romanization)),
    }));
    return { ...collection, words };
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`);
  }
}

/** Reads `collections/*.json` under `sourceDirectory`, in catalogue order. */
export function readCollections(sourceDirectory: string): SourceCollection[] {
  return readdirSync(path.join(sourceDirectory, 'collections'))
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => readCollection(sourceDirectory, fileName))
    .sort((left, right) => left.order - right.order);
}
