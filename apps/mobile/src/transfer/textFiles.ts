import { createProgressReporter, type ProgressListener } from '../lib/progressReporter';
import { decodeUtf8, encodeUtf8, findSequenceBoundary } from '../lib/utf8';
import type { FileSystem } from '../services/types';

/** Bounds both the memory and the blocking time of one conversion. */
const CHUNK_LENGTH = 256 * 1024;
const MAX_CODE_UNIT = 0xffff;
const UTF16_UNIT_BYTES = 2;

/** Both functions take a byte string, as atob returns. */
interface TextEncoding {
  /** Returns an index at or near the end of `bytes` up to which they can be decoded. */
  findBoundary(bytes: string): number;
  decodeBytes(bytes: string): string;
}

interface TextWriter {
  /** Blocks while it converts `text`. `writeTextFile` splits long text first. */
  writeText(text: string): Promise<void>;
  /** Writes the buffered remainder. */
  flushBuffer(): Promise<void>;
}

/** `highByteOffset` is 0 for big-endian and 1 for little-endian. */
function createUtf16Encoding(highByteOffset: 0 | 1): TextEncoding {
  return {
    // CHUNK_LENGTH is even, so no chunk splits a code unit.
    findBoundary: bytes => bytes.length,
    decodeBytes(bytes) {
      const codeUnits: string[] = [];
      for (let index = 0; index + UTF16_UNIT_BYTES <= bytes.length; index += UTF16_UNIT_BYTES) {
        const highByte = bytes.charCodeAt(index + highByteOffset);
        const lowByte = bytes.charCodeAt(index + 1 - highByteOffset);
        codeUnits.push(String.fromCharCode(highByte * 256 + lowByte));
      }
      return codeUnits.join('');
    },
  };
}

/** Windows Notepad and PowerShell start a UTF-16 file with a byte-order mark. */
function detectEncoding(firstBytes: string): TextEncoding {
  if (firstBytes.startsWith('\xFE\xFF')) {
    return createUtf16Encoding(0);
  }
  if (firstBytes.startsWith('\xFF\xFE')) {
    return createUtf16Encoding(1);
  }
  return { findBoundary: findSequenceBoundary, decodeBytes: decodeUtf8 };
}

/** Rejects with `URIError` if the file has no UTF-16 byte-order mark and is not valid UTF-8. */
export async function readTextFile(
  fileSystem: FileSystem,
  path: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const reportProgress = createProgressReporter(onProgress);
  const parts: string[] = [];
  let encoding: TextEncoding | undefined;
  let remainder = '';
  for (let position = 0; position < sizeBytes; position += CHUNK_LENGTH) {
    const length = Math.min(CHUNK_LENGTH, sizeBytes - position);
    const bytes: string = remainder + atob(await fileSystem.readBase64(path, { position, length }));
    encoding ??= detectEncoding(bytes);
    const isLastChunk = position + length === sizeBytes;
    const boundary = isLastChunk ? bytes.length : encoding.findBoundary(bytes);
    parts.push(encoding.decodeBytes(bytes.slice(0, boundary)));
    remainder = bytes.slice(boundary);
    await reportProgress((position + length) / sizeBytes);
  }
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

/** Never returns an index inside a surrogate pair, whose halves UTF-8 cannot encode separately. */
function findChunkEnd(text: string, startIndex: number): number {
  const endIndex = Math.min(startIndex + CHUNK_LENGTH, text.length);
  const splitsPair = (text.codePointAt(endIndex - 1) ?? 0) > MAX_CODE_UNIT;
  return splitsPair ? endIndex + 1 : endIndex;
}

/** Writes `text` as UTF-8, yielding to the event loop between chunks. */
export async function writeTextFile(
  fileSystem: FileSystem,
  path: string,
  text: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const reportProgress = createProgressReporter(onProgress);
  const writer = await createTextWriter(fileSystem, path);
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findChunkEnd(text, startIndex);
    await writer.writeText(text.slice(startIndex, endIndex));
    await reportProgress(endIndex / text.length);
    startIndex = endIndex;
  }
  await writer.flushBuffer();
}
