import { existsSync, readFileSync } from 'node:fs';
import {
  AUDIO_MIME_TYPE,
  COLLECTION_FILE_EXTENSION,
  COLLECTION_FORMAT,
  COLLECTION_FORMAT_VERSION,
  parseCollectionFile,
  type CollectionFile,
  type CollectionFileWord,
} from '@akson/collection-format';
import type { SourceCollection, SourceWord } from './readCollections';

/** Android's 60 s timeout covers a whole download, and 2 MB needs only 270 kbit/s. */
const MAX_PACKAGE_SIZE_BYTES = 2_000_000;

export interface CataloguePackage {
  collection: SourceCollection;
  /** Includes the version, so that a host may cache the file indefinitely. */
  fileName: string;
  body: Buffer;
}

function embedClip({ clipPath, ...word }: SourceWord): CollectionFileWord {
  if (!existsSync(clipPath)) {
    throw new Error(`${clipPath} is missing; run "npm run generate:voiceover"`);
  }
  return { ...word, audio: { mime: AUDIO_MIME_TYPE, base64: readFileSync(clipPath, 'base64') } };
}

function serializeCollection({ title, topic, words }: SourceCollection): Buffer {
  const file: CollectionFile = {
    format: COLLECTION_FORMAT,
    version: COLLECTION_FORMAT_VERSION,
    name: title,
    topic,
    words: words.map(embedClip),
  };
  const body = Buffer.from(JSON.stringify(file));
  if (body.length >= MAX_PACKAGE_SIZE_BYTES) {
    throw new Error(`package size ${body.length} is not under ${MAX_PACKAGE_SIZE_BYTES} bytes`);
  }
  const duplicateCount = words.length - parseCollectionFile(body.toString()).words.length;
  if (duplicateCount > 0) {
    throw new Error(`${duplicateCount} of ${words.length} words repeat an earlier word`);
  }
  return body;
}

/** Builds the `.thaiwords.json` file of `collection`, and throws if the app could not import it. */
export function buildPackage(collection: SourceCollection): CataloguePackage {
  const fileName = `${collection.id}-v${collection.version}${COLLECTION_FILE_EXTENSION}`;
  try {
    return { collection, fileName, body: serializeCollection(collection) };
  } catch (error) {
    throw new Error(`Collection "${collection.id}": ${(error as Error).message}`);
  }
}
