import { getThaiFromWordKey, toWordKey, type CollectionFileWord } from '@akson/collection-format';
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
  /** The installed word that `fileWord` rewords, whose mastery the linked word inherits. */
  previousWordId?: string;
}

function hasEditedSpellingOrAudio(word: InstalledWord, fileWord: CollectionFileWord): boolean {
  return word.source === 'user' && (word.thai !== fileWord.thai || word.audioPath === null);
}

/**
 * Maps each file word to the installed word whose meaning it rewords. An update rewords a meaning
 * when it drops exactly one word and adds exactly one with the same spelling.
 */
function findRewordedWords(
  fileWords: CollectionFileWord[],
  installedWords: InstalledWord[],
): Map<CollectionFileWord, InstalledWord> {
  const fileKeys = new Set(fileWords.map(toWordKey));
  const installedKeys = new Set(installedWords.map(word => word.catalogueWordKey));
  const droppedWords = installedWords.filter(word => !fileKeys.has(word.catalogueWordKey));
  const addedWords = fileWords.filter(word => !installedKeys.has(toWordKey(word)));
  const droppedByThai = groupBy(droppedWords, word => getThaiFromWordKey(word.catalogueWordKey));
  return new Map(
    Object.entries(groupBy(addedWords, word => word.thai))
      .filter(([thai, added]) => added.length === 1 && droppedByThai[thai]?.length === 1)
      .map(([thai, added]) => [added[0], droppedByThai[thai][0]]),
  );
}

function matchInstalledWord(fileWord: CollectionFileWord, storedWord: InstalledWord): WordMatch {
  return {
    fileWord,
    storedWord,
    replacesText: storedWord.source === 'imported',
    acceptsAudio: !hasEditedSpellingOrAudio(storedWord, fileWord),
  };
}

/**
 * The learner's own word stays with its text unchanged. An imported word takes the new text, unless
 * that would change it in another collection or make it a duplicate.
 */
function canKeepRewordedWord(word: InstalledWord, duplicate: Word | undefined): boolean {
  return (
    word.source === 'user' ||
    (word.source === 'imported' && word.collectionCount === 1 && !duplicate)
  );
}

/** Pairs each word of a file with the stored word to link for it, if there is one. */
export function matchFileWords(fileWords: CollectionFileWord[], state: ImportState): WordMatch[] {
  const duplicates = new Map(state.duplicates.map(word => [toWordKey(word), word]));
  const installedWords = new Map(state.installedWords.map(word => [word.catalogueWordKey, word]));
  const rewordedWords = findRewordedWords(fileWords, state.installedWords);
  return fileWords.map(fileWord => {
    const key = toWordKey(fileWord);
    const installedWord = installedWords.get(key);
    if (installedWord) {
      return matchInstalledWord(fileWord, installedWord);
    }
    const duplicate = duplicates.get(key);
    const rewordedWord = rewordedWords.get(fileWord);
    if (rewordedWord && canKeepRewordedWord(rewordedWord, duplicate)) {
      return matchInstalledWord(fileWord, rewordedWord);
    }
    return {
      fileWord,
      storedWord: duplicate,
      replacesText: false,
      acceptsAudio: true,
      previousWordId: rewordedWord?.id,
    };
  });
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
