import { createProgressReporter, type ProgressListener } from '../lib/progressReporter';
import { decodeUtf8, encodeUtf8, findSequenceBoundary } from '../lib/utf8';
import type { FileSystem } from '../services/types';

/** Bounds both the memory and the blocking time of one conversion. */
const CHUNK_LENGTH = 256 * 1024;

interface TextWriter {
  writeText(text: string): Promise<void>;
  /** Writes the buffered remainder. */
  flushBuffer(): Promise<void>;
}

/** Rejects with `URIError` if the file is not valid UTF-8. */
export async function readTextFile(
  fileSystem: FileSystem,
  path: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const reportProgress = createProgressReporter(onProgress);
  const parts: string[] = [];
  let remainder = '';
  for (let position = 0; position < sizeBytes; position += CHUNK_LENGTH) {
    const length = Math.min(CHUNK_LENGTH, sizeBytes - position);
    const bytes = remainder + atob(await fileSystem.readBase64(path, { position, length }));
    const boundary = findSequenceBoundary(bytes);
    parts.push(decodeUtf8(bytes.slice(0, boundary)));
    remainder = bytes.slice(boundary);
    await reportProgress((position + length) / sizeBytes);
  }
  parts.push(decodeUtf8(remainder));
  return parts.join('');
}

/** Creates an empty file at `path` and returns a buffered UTF-8 writer for it. */
export async function createTextWriter(fileSystem: FileSystem, path: string): Promise<TextWriter> {
  await fileSystem.writeBase64(path, '');
  let buffer = '';

  async function flushBuffer(): Promise<void> {
    if (buffer !== '') {
      await fileSystem.appendBase64(path, btoa(buffer));
      buffer = '';
    }
  }

  async function writeText(text: string): Promise<void> {
    buffer += encodeUtf8(text);
    if (buffer.length >= CHUNK_LENGTH) {
      await flushBuffer();
    }
  }

  return { writeText, flushBuffer };
}
