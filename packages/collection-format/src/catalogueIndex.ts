import * as z from 'zod/mini';
import { collectionFieldsSchema, topicSchema } from './fields';
import { MAX_FILE_SIZE_BYTES, MAX_WORD_COUNT } from './limits';

/** React Native's URL class does not validate, so `z.url()` would accept relative URLs there. */
const ABSOLUTE_HTTP_URL = /^https?:\/\/[^\s/]+\/\S+$/;

const catalogueEntrySchema = z.object({
  id: z.string().check(z.minLength(1)),
  title: collectionFieldsSchema.shape.name,
  topic: topicSchema,
  wordCount: z.int().check(z.positive(), z.maximum(MAX_WORD_COUNT)),
  sizeBytes: z.int().check(z.positive(), z.maximum(MAX_FILE_SIZE_BYTES)),
  version: z.int().check(z.positive()),
  packageUrl: z.string().check(z.regex(ABSOLUTE_HTTP_URL)),
  // The phone's voice replaces synthetic clips only, so `recorded` is the safe default.
  voice: z._default(z.enum(['synthetic', 'recorded']), 'recorded'),
});

export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;

function hasUniqueIds(entries: CatalogueEntry[]): boolean {
  return new Set(entries.map(entry => entry.id)).size === entries.length;
}

export const catalogueIndexSchema = z.object({
  entries: z.array(catalogueEntrySchema).check(z.refine(hasUniqueIds, 'Entry ids must be unique')),
});

export type CatalogueIndex = z.infer<typeof catalogueIndexSchema>;
