import {
  AUDIO_MIME_TYPE,
  COLLECTION_FORMAT,
  COLLECTION_FORMAT_VERSION,
  type CollectionFile,
  type CollectionFileWord,
} from '@akson/collection-format';
import type { Collection, Word } from '../domain/words/types';
import { createProgressReporter, type ProgressListener } from '../lib/progressReporter';
import { encodeUtf8 } from '../lib/utf8';
import type { FileSystem } from '../services/types';
import { createTextWriter } from './textFiles';

export interface ExportContent {
  collection: Collection;
  /** `audioPath` is null where the clip is missing or empty. */
  words: Word[];
  /** The exact size of the file that `writeCollectionFile` writes. */
  sizeBytes: number;
}

const FILE_SUFFIX = ']}';

function serializePrefix({ name, topic }: Collection): string {
  const emptyFile: CollectionFile = {
    format: COLLECTION_FORMAT,
    version: COLLECTION_FORMAT_VERSION,
    name,
    topic,
    words: [],
  };
  return JSON.stringify(emptyFile).slice(0, -FILE_SUFFIX.length);
}

function serializeWord(word: Word, index: number, base64: string | null): string {
  const fileWord: CollectionFileWord = {
    thai: word.thai,
    romanization: word.romanization,
    meaning: word.meaning,
    audio: base64 === null ? null : { mime: AUDIO_MIME_TYPE, base64 },
  };
  return (index === 0 ? '' : ',') + JSON.stringify(fileWord);
}

async function getClipSize(fileSystem: FileSystem, path: string | null): Promise<number> {
  return path !== null && (await fileSystem.hasFile(path)) ? fileSystem.getFileSize(path) : 0;
}

function getBase64Length(byteCount: number): number {
  return 4 * Math.ceil(byteCount / 3);
}

/** Reads no clip, so an export past the size limit can be refused at once. */
export async function measureExportContent(
  fileSystem: FileSystem,
  collection: Collection,
  storedWords: Word[],
): Promise<ExportContent> {
  const words: Word[] = [];
  let sizeBytes = encodeUtf8(serializePrefix(collection) + FILE_SUFFIX).length;
  for (const [index, word] of storedWords.entries()) {
    const clipSize = await getClipSize(fileSystem, word.audioPath);
    const textWithoutClip = serializeWord(word, index, clipSize > 0 ? '' : null);
    sizeBytes += encodeUtf8(textWithoutClip).length + getBase64Length(clipSize);
    words.push(clipSize > 0 ? word : { ...word, audioPath: null });
  }
  return { collection, words, sizeBytes };
}

/** Serialises one word at a time, so the whole file is never in memory. */
export async function writeCollectionFile(
  fileSystem: FileSystem,
  path: string,
  { collection, words }: ExportContent,
  onProgress?: ProgressListener,
): Promise<void> {
  const reportProgress = createProgressReporter(onProgress);
  const writer = await createTextWriter(fileSystem, path);
  await writer.writeText(serializePrefix(collection));
  for (const [index, word] of words.entries()) {
    const base64 = word.audioPath === null ? null : await fileSystem.readBase64(word.audioPath);
    await writer.writeText(serializeWord(word, index, base64));
    await reportProgress((index + 1) / words.length);
  }
  await writer.writeText(FILE_SUFFIX);
  await writer.flushBuffer();
}
