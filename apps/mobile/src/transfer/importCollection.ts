import {
  INVALID_FILE_MESSAGE,
  InvalidCollectionFileError,
  toComparisonKey,
  type CollectionFile,
} from '@akson/collection-format';
import type { Collection } from '../domain/words/types';
import type { ProgressListener } from '../lib/progressReporter';
import type { ImportTarget } from '../store/types';
import { readCollectionFile } from './readCollectionFile';
import { toTransferError } from './transferError';
import type { TransferContext } from './types';

export interface ImportPreview {
  /** Holds all the audio, up to 50 MB, so keep it out of navigation state and caches. */
  file: CollectionFile;
  name: string;
  wordCount: number;
  audioCount: number;
  duplicateCount: number;
  /** The merge target to preselect. */
  sameNameCollection: Collection | null;
}

/** Reads and validates the file at `path`. Changes nothing, and does not need the file afterwards. */
export async function previewImport(
  { repository, services }: TransferContext,
  path: string,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  try {
    const file = await readCollectionFile(services.fileSystem, path, onProgress);
    const collections = await repository.collections.listCollections();
    const nameKey = toComparisonKey(file.name);
    return {
      file,
      name: file.name,
      wordCount: file.words.length,
      audioCount: file.words.filter(word => word.audio).length,
      duplicateCount: await repository.imports.countDuplicateWords(file),
      sameNameCollection: collections.find(({ name }) => toComparisonKey(name) === nameKey) ?? null,
    };
  } catch (error) {
    const isInvalid = error instanceof InvalidCollectionFileError;
    throw toTransferError(isInvalid ? INVALID_FILE_MESSAGE : 'Couldn’t open the file', error);
  }
}

/** Resolves with the new or merged collection. A failure changes nothing. */
export async function importCollection(
  { repository }: TransferContext,
  file: CollectionFile,
  target: ImportTarget,
  onProgress?: ProgressListener,
): Promise<Collection> {
  try {
    return await repository.imports.importFile(file, target, onProgress);
  } catch (error) {
    throw toTransferError('Import failed — nothing was changed', error);
  }
}
