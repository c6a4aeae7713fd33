import {
  FILE_SIZE_LIMIT_MESSAGE,
  InvalidCollectionFileError,
  MAX_FILE_SIZE_BYTES,
  parseCollectionFileInSteps,
  type CollectionFile,
} from '@akson/collection-format';
import {
  createProgressReporter,
  scaleProgress,
  type ProgressListener,
} from '../lib/progressReporter';
import type { FileSystem } from '../services/types';
import { readTextFile } from './textFiles';

/** Validation takes the rest of the progress range. */
const READ_END_FRACTION = 0.6;

async function parseWithProgress(
  text: string,
  onProgress: ProgressListener,
): Promise<CollectionFile> {
  const reportProgress = createProgressReporter(onProgress);
  const steps = parseCollectionFileInSteps(text);
  let step = steps.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = steps.next();
  }
  return step.value;
}

/** Rejects with `InvalidCollectionFileError` for invalid content, and before reading for its size. */
export async function readCollectionFile(
  fileSystem: FileSystem,
  path: string,
  onProgress?: ProgressListener,
): Promise<CollectionFile> {
  if ((await fileSystem.getFileSize(path)) > MAX_FILE_SIZE_BYTES) {
    throw new InvalidCollectionFileError(FILE_SIZE_LIMIT_MESSAGE);
  }
  try {
    const text = await readTextFile(
      fileSystem,
      path,
      scaleProgress(onProgress, 0, READ_END_FRACTION),
    );
    return await parseWithProgress(text, scaleProgress(onProgress, READ_END_FRACTION, 1));
  } catch (error) {
    throw error instanceof URIError
      ? new InvalidCollectionFileError('The file is not UTF-8 or UTF-16 text')
      : error;
  }
}
