import { toWordKey, type CollectionFileWord } from '@akson/collection-format';
import groupBy from 'lodash/groupBy';
import type { AudioSource, Word } from './types';

/** A word that an earlier version of the package linked into the collection. */
export interface InstalledWord extends Word {
  /** Its `toWordKey` in that package, which the learner's edits do not change. */
  catalogueWordKey: string;
  collectionCount: number;
}

export interface ImportState {
  /** Stored words with the key of a word in the file. The last one with a key is preferred. */
  duplicates: Word[];
  /** Empty unless the import updates a catalogue collection. */
  installedWords: InstalledWord[];
}

export interface WordMatch {
  fileWord: CollectionFileWord;
  /** The word to link, or undefined if it must be created. */
  storedWord?: Word;
  /** Whether the file's romanisation and meaning overwrite those of `storedWord`. */
  replacesText: boolean;
  /** False where the file's audio would undo or contradict an edit by the learner. */
  acceptsAudio: boolean;
}

function hasEditedSpellingOrAudio(word: InstalledWord, fileWord: CollectionFileWord): boolean {
  return word.source === 'user' && (word.thai !== fileWord.thai || word.audioPath === null);
}

function matchByKey(fileWords: CollectionFileWord[], state: ImportState): WordMatch[] {
  const duplicates = new Map(state.duplicates.map(word => [toWordKey(word), word]));
  const installedWords = new Map(state.installedWords.map(word => [word.catalogueWordKey, word]));
  return fileWords.map(fileWord => {
    const key = toWordKey(fileWord);
    const installedWord = installedWords.get(key);
    return {
      fileWord,
      storedWord: installedWord ?? duplicates.get(key),
      replacesText: installedWord?.source === 'imported',
      acceptsAudio: !installedWord || !hasEditedSpellingOrAudio(installedWord, fileWord),
    };
  });
}

/**
 * An update that drops one word and adds one with the same spelling has reworded its meaning. The
 * word keeps its id and mastery, unless the learner has edited it or another collection holds it.
 */
function matchRewordedMeanings(matches: WordMatch[], installedWords: InstalledWord[]): WordMatch[] {
  const matchedIds = new Set(matches.map(match => match.storedWord?.id));
  const droppedByThai = groupBy(
    installedWords.filter(word => !matchedIds.has(word.id)),
    word => word.thai,
  );
  const addedByThai = groupBy(
    matches.filter(match => !match.storedWord),
    match => match.fileWord.thai,
  );
  return matches.map(match => {
    const { thai } = match.fileWord;
    if (match.storedWord || addedByThai[thai].length !== 1 || droppedByThai[thai]?.length !== 1) {
      return match;
    }
    const [storedWord] = droppedByThai[thai];
    const canReplaceText = storedWord.source === 'imported' && storedWord.collectionCount === 1;
    return canReplaceText ? { ...match, storedWord, replacesText: true } : match;
  });
}

/** Pairs each word of a file with the stored word that stands for it, if there is one. */
export function matchFileWords(fileWords: CollectionFileWord[], state: ImportState): WordMatch[] {
  return matchRewordedMeanings(matchByKey(fileWords, state), state.installedWords);
}

const REPLACEABLE_SOURCES: Record<Exclude<AudioSource, 'recording'>, AudioSource[]> = {
  file: [],
  catalogueSynthetic: ['catalogueSynthetic'],
  catalogueRecorded: ['catalogueSynthetic', 'catalogueRecorded'],
};

export type ImportedAudioSource = keyof typeof REPLACEABLE_SOURCES;

/** `storedSource` is null when the word has no audio or its file is missing. */
export function shouldImportAudio(
  storedSource: AudioSource | null,
  importedSource: ImportedAudioSource,
): boolean {
  return storedSource === null || REPLACEABLE_SOURCES[importedSource].includes(storedSource);
}
