import {
  FILE_SIZE_LIMIT_MESSAGE,
  MAX_FILE_SIZE_BYTES,
  MAX_WORD_COUNT,
  WORD_COUNT_LIMIT_MESSAGE,
} from '@akson/collection-format';
import type { ProgressListener } from '../lib/progressReporter';
import { discardTemporaryFile } from './discardTemporaryFile';
import { toExportFileName } from './exportFileName';
import { toTransferError, TransferError } from './transferError';
import type { TransferContext } from './types';
import {
  measureExportContent,
  writeCollectionFile,
  type ExportContent,
} from './writeCollectionFile';

const EXPORT_FAILED_MESSAGE = 'Export failed — try again';

function createLimitError(detail: string): TransferError {
  return new TransferError('This collection is too large to export', {
    code: 'limitExceeded',
    detail,
  });
}

async function loadContent(
  { repository, services }: TransferContext,
  collectionId: string,
): Promise<ExportContent> {
  const collection = await repository.collections.getCollection(collectionId);
  if (!collection) {
    throw new Error(`Collection "${collectionId}" does not exist`);
  }
  if (collection.wordCount > MAX_WORD_COUNT) {
    throw createLimitError(WORD_COUNT_LIMIT_MESSAGE);
  }
  const words = await repository.collections.listCollectionWords(collectionId);
  const content = await measureExportContent(services.fileSystem, collection, words);
  if (content.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw createLimitError(FILE_SIZE_LIMIT_MESSAGE);
  }
  return content;
}

async function createExportFile(
  context: TransferContext,
  collectionId: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const { fileSystem } = context.services;
  const content = await loadContent(context, collectionId);
  const fileName = toExportFileName(content.collection.name);
  const path = await context.repository.files.createTemporaryPath(fileName);
  try {
    await writeCollectionFile(fileSystem, path, content, onProgress);
    return path;
  } catch (error) {
    await discardTemporaryFile(fileSystem, path);
    throw error;
  }
}

/**
 * Writes the collection to a temporary file and opens the share sheet. The receiving app may read
 * the file after the sheet closes, so it stays until the next launch.
 */
export async function exportCollection(
  context: TransferContext,
  collectionId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const path = await createExportFile(context, collectionId, onProgress).catch(error => {
    throw toTransferError(EXPORT_FAILED_MESSAGE, error);
  });
  await context.services.shareSheet.shareFile(path).catch(error => {
    const detail = 'The share sheet could not be opened';
    throw new TransferError(EXPORT_FAILED_MESSAGE, { code: 'shareSheet', detail }, error);
  });
}
