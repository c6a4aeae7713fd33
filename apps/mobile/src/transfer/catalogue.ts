import type { CatalogueEntry, CollectionFile } from '@akson/collection-format';
import {
  createMismatchError,
  fetchCatalogueEntries,
  fetchPackageText,
  type DownloadOptions,
} from '../api/catalogueClient';
import type { Collection } from '../domain/words/types';
import { scaleProgress } from '../lib/progressReporter';
import type { CachedCatalogueEntry } from '../store/types';
import { discardTemporaryFile } from './discardTemporaryFile';
import { readCollectionFile } from './readCollectionFile';
import { writeTextFile } from './textFiles';
import { toTransferError, TransferError } from './transferError';
import type { TransferContext } from './types';

// The progress fraction at which each phase ends. The import takes the rest.
const DOWNLOAD_END_FRACTION = 0.7;
const WRITE_END_FRACTION = 0.75;
const VALIDATION_END_FRACTION = 0.8;

function throwIfCanceled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new TransferError('Download cancelled', {
      code: 'canceled',
      detail: 'Nothing was changed',
    });
  }
}

/** Fetches the index, caches it and resolves with the new list. A failure keeps the cached list. */
export async function refreshCatalogue(
  { repository, services }: TransferContext,
  signal?: AbortSignal,
): Promise<CachedCatalogueEntry[]> {
  try {
    const entries = await fetchCatalogueEntries(services.catalogue, signal);
    await repository.catalogue.replaceEntries(entries);
    return await repository.catalogue.listEntries();
  } catch (error) {
    throwIfCanceled(signal);
    throw toTransferError('Couldn’t load the catalogue', error);
  }
}

async function downloadPackage(
  { services }: TransferContext,
  entry: CatalogueEntry,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const text = await fetchPackageText(services.catalogue, entry, {
    signal,
    onProgress: scaleProgress(onProgress, 0, DOWNLOAD_END_FRACTION),
  });
  const onWriteProgress = scaleProgress(onProgress, DOWNLOAD_END_FRACTION, WRITE_END_FRACTION);
  await writeTextFile(services.fileSystem, path, text, onWriteProgress);
}

/** Downloads the package to a temporary file, and validates that file against `entry`. */
async function loadPackage(
  context: TransferContext,
  entry: CatalogueEntry,
  options: DownloadOptions,
): Promise<CollectionFile> {
  const { fileSystem } = context.services;
  const path = await context.repository.files.createTemporaryPath('download.json');
  try {
    await downloadPackage(context, entry, path, options);
    const onProgress = scaleProgress(
      options.onProgress,
      WRITE_END_FRACTION,
      VALIDATION_END_FRACTION,
    );
    const file = await readCollectionFile(fileSystem, path, onProgress);
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes !== entry.sizeBytes || file.words.length !== entry.wordCount) {
      throw createMismatchError();
    }
    return file;
  } finally {
    await discardTemporaryFile(fileSystem, path);
  }
}

/**
 * Downloads the entry's package, then installs it or updates the installed collection. A failure
 * or a cancellation changes nothing.
 */
export async function installCatalogueEntry(
  context: TransferContext,
  entry: CatalogueEntry,
  { signal, onProgress }: DownloadOptions = {},
): Promise<Collection> {
  const onImportProgress = scaleProgress(onProgress, VALIDATION_END_FRACTION, 1);
  try {
    const file = await loadPackage(context, entry, { signal, onProgress });
    return await context.repository.imports.importFile(
      file,
      { kind: 'catalogue', entry },
      fraction => {
        throwIfCanceled(signal);
        onImportProgress(fraction);
      },
    );
  } catch (error) {
    throwIfCanceled(signal);
    throw toTransferError('Download failed — try again', error);
  }
}
