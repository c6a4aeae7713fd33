import * as z from 'zod/mini';
import { audioSchema, type FileAudio } from './audio';
import { collectionFieldsSchema, topicSchema, wordFieldsSchema } from './fields';

export const COLLECTION_FORMAT = 'thai-collection';
export const COLLECTION_FORMAT_VERSION = 1;
export const COLLECTION_FILE_EXTENSION = '.thaiwords.json';

export interface CollectionFileWord {
  thai: string;
  romanization: string | null;
  meaning: string;
  audio: FileAudio | null;
}

export interface CollectionFile {
  format: typeof COLLECTION_FORMAT;
  version: typeof COLLECTION_FORMAT_VERSION;
  name: string;
  topic: string | null;
  words: CollectionFileWord[];
}

/** A missing key, null and an empty string all parse to null. */
function makeOptional<Value>(schema: z.ZodMiniType<Value>): z.ZodMiniType<Value | null> {
  return z.pipe(
    z.nullish(schema),
    z.transform(value => value || null),
  );
}

export const formatMarkerSchema = z.object({
  format: z.literal(COLLECTION_FORMAT),
  version: z.optional(z.unknown()),
});

/** Words are validated one at a time, so that a caller can yield between them. */
export const envelopeSchema = z.object({
  name: collectionFieldsSchema.shape.name,
  topic: makeOptional(topicSchema),
  words: z.custom<unknown[]>(Array.isArray),
});

export const fileWordSchema: z.ZodMiniType<CollectionFileWord> = z.extend(wordFieldsSchema, {
  romanization: makeOptional(wordFieldsSchema.shape.romanization),
  audio: makeOptional(audioSchema),
});
