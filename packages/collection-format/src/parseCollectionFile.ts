import type * as z from 'zod/mini';
import {
  COLLECTION_FORMAT,
  COLLECTION_FORMAT_VERSION,
  envelopeSchema,
  fileWordSchema,
  formatMarkerSchema,
  type CollectionFile,
  type CollectionFileWord,
} from './collectionFile';
import { describeIssue } from './describeIssue';
import {
  FILE_SIZE_LIMIT_MESSAGE,
  MAX_FILE_SIZE_BYTES,
  MAX_WORD_COUNT,
  WORD_COUNT_LIMIT_MESSAGE,
} from './limits';
import { toWordKey } from './wordKey';

export const INVALID_FILE_MESSAGE = 'Not a valid collection file';

export class InvalidCollectionFileError extends Error {
  /** The cause in the learner's words, such as "Word 12 has no meaning". */
  readonly reason: string;

  constructor(reason: string) {
    super(`${INVALID_FILE_MESSAGE}: ${reason}`);
    this.name = 'InvalidCollectionFileError';
    this.reason = reason;
  }
}

function parseJson(text: string): unknown {
  // A UTF-16 code unit takes at least one byte. Callers that read a file check its exact size.
  if (text.length > MAX_FILE_SIZE_BYTES) {
    throw new InvalidCollectionFileError(FILE_SIZE_LIMIT_MESSAGE);
  }
  // trimStart also removes a byte-order mark.
  const json = text.trimStart();
  if (json === '') {
    throw new InvalidCollectionFileError('The file is empty');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new InvalidCollectionFileError('The file is incomplete, damaged or not JSON');
  }
}

function assertSupportedFormat(value: unknown): void {
  const marker = formatMarkerSchema.safeParse(value);
  if (!marker.success) {
    throw new InvalidCollectionFileError('The file is not in the word collection format');
  }
  const { version } = marker.data;
  if (typeof version === 'number' && version > COLLECTION_FORMAT_VERSION) {
    throw new InvalidCollectionFileError('The file needs a newer version of Akson');
  }
  if (version !== COLLECTION_FORMAT_VERSION) {
    throw new InvalidCollectionFileError('The file has no valid version number');
  }
}

/** `label` names `value` in the error's reason. */
function parseValue<Value>(schema: z.ZodMiniType<Value>, value: unknown, label: string): Value {
  const result = schema.safeParse(value, { reportInput: true });
  if (!result.success) {
    throw new InvalidCollectionFileError(`${label} ${describeIssue(result.error.issues[0])}`);
  }
  return result.data;
}

function mergeRepeatedWord(
  first: CollectionFileWord,
  next: CollectionFileWord,
): CollectionFileWord {
  return {
    ...first,
    romanization: first.romanization ?? next.romanization,
    audio: first.audio ?? next.audio,
  };
}

/** Equivalent to `parseCollectionFile`, but yields the completed fraction after each word. */
export function* parseCollectionFileInSteps(text: string): Generator<number, CollectionFile> {
  const value = parseJson(text);
  assertSupportedFormat(value);
  const { name, topic, words } = parseValue(envelopeSchema, value, 'The collection');
  if (words.length > MAX_WORD_COUNT) {
    throw new InvalidCollectionFileError(WORD_COUNT_LIMIT_MESSAGE);
  }

  const wordsByKey = new Map<string, CollectionFileWord>();
  for (const [index, rawWord] of words.entries()) {
    const word = parseValue(fileWordSchema, rawWord, `Word ${index + 1}`);
    const key = toWordKey(word);
    const firstOccurrence = wordsByKey.get(key);
    wordsByKey.set(key, firstOccurrence ? mergeRepeatedWord(firstOccurrence, word) : word);
    yield (index + 1) / words.length;
  }
  return {
    format: COLLECTION_FORMAT,
    version: COLLECTION_FORMAT_VERSION,
    name,
    topic,
    words: Array.from(wordsByKey.values()),
  };
}

/**
 * Returns the file with its text normalised, unknown keys dropped and repeated words merged.
 * Throws `InvalidCollectionFileError` for the first problem found.
 */
export function parseCollectionFile(text: string): CollectionFile {
  const steps = parseCollectionFileInSteps(text);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
