import { toWordKey, type CollectionFile } from '@akson/collection-format';
import uniqBy from 'lodash/uniqBy';
import {
  matchFileWords,
  shouldImportAudio,
  type ImportedAudioSource,
  type WordMatch,
} from '../../domain/words/importRules';
import { createUuid } from '../../lib/createUuid';
import { createProgressReporter, type ProgressListener } from '../../lib/progressReporter';
import type { CatalogueLink } from '../collections/collectionLinks';
import type { ClipWriter } from '../files/audioFiles';
import type { StoreContext } from '../storeContext';
import type { ImportDestination } from '../types';
import type { WordRow } from '../words/wordRows';
import { findDuplicateWords, findInstalledWords } from './findStoredWords';

export interface ImportRequest {
  file: CollectionFile;
  destination: ImportDestination;
  onProgress?: ProgressListener;
}

interface PreparedWords {
  changedRows: WordRow[];
  /** In the file's order. */
  links: CatalogueLink[];
}

function getAudioSource(destination: ImportDestination): ImportedAudioSource {
  if (destination.kind !== 'catalogue') {
    return 'file';
  }
  return destination.entry.voice === 'synthetic' ? 'catalogueSynthetic' : 'catalogueRecorded';
}

async function findMatches(
  { connection }: StoreContext,
  { file, destination }: ImportRequest,
): Promise<WordMatch[]> {
  const duplicates = await findDuplicateWords(connection, file);
  const installedWords =
    destination.kind === 'catalogue'
      ? await findInstalledWords(connection, destination.entry.id)
      : [];
  // An edited word matches twice if the package has both its original and its current text.
  return uniqBy(
    matchFileWords(file.words, { duplicates, installedWords }),
    match => match.storedWord?.id ?? match,
  );
}

/** Returns `storedWord` itself when its text stays. */
function buildRow({ fileWord, storedWord, replacesText }: WordMatch): WordRow {
  const { thai, romanization, meaning } = fileWord;
  if (storedWord) {
    return replacesText ? { ...storedWord, romanization, meaning } : storedWord;
  }
  return {
    id: createUuid(),
    thai,
    romanization,
    meaning,
    source: 'imported',
    rankIndex: null,
    audioPath: null,
    audioSource: null,
  };
}

/** Writes the clips that the import needs and returns the rows to store. Changes no table. */
export async function prepareWords(
  context: StoreContext,
  clips: ClipWriter,
  request: ImportRequest,
): Promise<PreparedWords> {
  const matches = await findMatches(context, request);
  const existingClipPaths = new Set<string | null>(await context.audioFiles.listClipPaths());
  const audioSource = getAudioSource(request.destination);
  const reportProgress = createProgressReporter(request.onProgress);
  const prepared: PreparedWords = { changedRows: [], links: [] };

  for (const match of matches) {
    let row = buildRow(match);
    const { audio } = match.fileWord;
    const storedSource = existingClipPaths.has(row.audioPath) ? row.audioSource : null;
    if (audio && match.acceptsAudio && shouldImportAudio(storedSource, audioSource)) {
      clips.releaseClips([row.audioPath]);
      row = { ...row, audioPath: await clips.writeClip(audio.base64), audioSource };
    }
    if (row !== match.storedWord) {
      prepared.changedRows.push(row);
    }
    prepared.links.push({
      wordId: row.id,
      catalogueWordKey: toWordKey(match.fileWord),
      previousWordId: match.previousWordId,
    });
    await reportProgress(prepared.links.length / matches.length);
  }
  return prepared;
}
