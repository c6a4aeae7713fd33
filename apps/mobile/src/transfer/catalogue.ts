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
import { createTextWriter } from './textFiles';
import { toTransferError, TransferError } from './transferError';
import type { TransferContext } from './types';

/** The progress fraction at which the download ends and the import starts. */
const DOWNLOAD_SHARE = 0.8;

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
  { repository, services }: TransferContext,
  entry: CatalogueEntry,
  options: DownloadOptions,
): Promise<CollectionFile> {
  const { fileSystem } = services;
  const text = await fetchPackageText(services.catalogue, entry, options);
  const path = await repository.files.createTemporaryPath('download.json');
  try {
    const writer = await createTextWriter(fileSystem, path);
    await writer.writeText(text);
    await writer.flushBuffer();
    const file = await readCollectionFile(fileSystem, path);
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
  const onDownloadProgress = scaleProgress(onProgress, 0, DOWNLOAD_SHARE);
  const onImportProgress = scaleProgress(onProgress, DOWNLOAD_SHARE, 1);
  try {
    const file = await downloadPackage(context, entry, { signal, onProgress: onDownloadProgress });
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
