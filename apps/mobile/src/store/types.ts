import type { CatalogueEntry, CollectionFile, WordFields } from '@akson/collection-format';
import type { Activity, ExerciseType, ItemReference } from '../domain/progress/types';
import type { Collection, Word } from '../domain/words/types';
import type { ProgressListener } from '../lib/progressReporter';

export type WordFilter =
  { kind: 'all' | 'own' | 'builtin' } | { kind: 'collection'; collectionId: string };

export interface WordSearch {
  query: string;
  filter: WordFilter;
  /** 0 or omitted for the first page, then the previous page's `nextOffset`. */
  offset?: number;
}

export interface WordPage {
  words: Word[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** `replace` copies the file, so a failed save can be retried with the same `temporaryPath`. */
export type AudioChange = { kind: 'keep' | 'remove' } | { kind: 'replace'; temporaryPath: string };

export interface WordInput extends WordFields {
  collectionIds: string[];
  audioChange: AudioChange;
}

export interface WordReader {
  /** Best match first; among equals own words (newest first), common words by rank, then imported. */
  searchWords(search: WordSearch): Promise<WordPage>;
  getWord(wordId: string): Promise<Word | null>;
  /** In the order of `wordIds`, without those that do not exist. */
  getWordsByIds(wordIds: string[]): Promise<Word[]>;
  /** The common words with `startIndex <= rankIndex < endIndex`. */
  getCommonWordsInRange(startIndex: number, endIndex: number): Promise<Word[]>;
  /** In the order of `rankIndices`. */
  getCommonWordsByRank(rankIndices: number[]): Promise<Word[]>;
  /** The best-ranked common word of each spelling that has one, in the order of `spellings`. */
  getCommonWordsBySpelling(spellings: string[]): Promise<Word[]>;
  /** Those of `wordIds` whose meaning is the meaning, or one sense, of a word spelt differently. */
  getIdsWithSharedMeaning(wordIds: string[]): Promise<string[]>;
}

export interface WordWriter {
  /** Rejects with `DuplicateWordError` if another word has the same Thai text and meaning. */
  createWord(input: WordInput): Promise<Word>;
  /** Makes an imported word the learner's own. Rejects for a duplicate or a built-in word. */
  updateWord(wordId: string, input: WordInput): Promise<Word>;
  deleteWord(wordId: string): Promise<void>;
}

export interface CollectionRepository {
  /** Newest first. */
  listCollections(): Promise<Collection[]>;
  getCollection(collectionId: string): Promise<Collection | null>;
  createCollection(name: string): Promise<Collection>;
  renameCollection(collectionId: string, name: string): Promise<void>;
  /** Counts the imported words that are in no other collection. */
  countWordsDeletedWithCollection(collectionId: string): Promise<number>;
  deleteCollection(collectionId: string): Promise<void>;
  /** Appends the words that the collection does not hold yet. */
  addWords(collectionId: string, wordIds: string[]): Promise<void>;
  removeWord(collectionId: string, wordId: string): Promise<void>;
  listCollectionWords(collectionId: string): Promise<Word[]>;
  listWordCollections(wordId: string): Promise<Collection[]>;
}

interface SessionInput {
  exerciseType: ExerciseType | 'mixed';
  source: string;
  length: number;
}

export interface AnswerInput extends ItemReference {
  sessionId: string;
  questionIndex: number;
  exerciseType: ExerciseType;
  isCorrect: boolean;
  score: number;
  /** The item, of the same type, that a wrong answer was taken for. */
  mistakenForId: string | null;
}

export interface PracticeRepository {
  /** Resolves with the session's id. */
  startSession(input: SessionInput): Promise<string>;
  /** Has no effect on a session that has already ended. */
  endSession(sessionId: string, state: 'finished' | 'abandoned'): Promise<void>;
  /** A repeated `sessionId` and `questionIndex` writes nothing. */
  recordAnswer(answer: AnswerInput): Promise<void>;
}

export interface ConfusedPair {
  firstId: string;
  secondId: string;
  /** Both directions together. */
  mistakeCount: number;
}

/** Items that were never answered have no entry. */
export type MasteryById = Record<string, number>;

export interface ProgressRepository {
  getCharacterMastery(): Promise<MasteryById>;
  getWordMastery(wordIds: string[]): Promise<MasteryById>;
  getExcludedCharacterIds(): Promise<string[]>;
  setCharactersExcluded(characterIds: string[], isExcluded: boolean): Promise<void>;
  getActivity(): Promise<Activity>;
  countStudiedWords(): Promise<number>;
  getMostConfusedPairs(limit: number): Promise<ConfusedPair[]>;
  countDueItems(): Promise<number>;
  /** Most overdue first. Excluded characters and deleted words are never due. */
  getDueItems(limit: number): Promise<ItemReference[]>;
  getCompletedLessonIds(): Promise<string[]>;
  completeLesson(lessonId: string): Promise<void>;
  /** Keeps words, collections and exclusions. */
  resetProgress(): Promise<void>;
}

export interface CachedCatalogueEntry extends CatalogueEntry {
  /** Null until the entry is downloaded; lower than `version` when an update is available. */
  installedVersion: number | null;
  collectionId: string | null;
}

export interface CatalogueRepository {
  listEntries(): Promise<CachedCatalogueEntry[]>;
  replaceEntries(entries: CatalogueEntry[]): Promise<void>;
}

export type ImportTarget = { kind: 'new' } | { kind: 'merge'; collectionId: string };

export type ImportDestination = ImportTarget | { kind: 'catalogue'; entry: CatalogueEntry };

/** Screens reach this through transfer/, which reads the files and describes the failures. */
export interface ImportRepository {
  countDuplicateWords(file: CollectionFile): Promise<number>;
  /** All or nothing. An error thrown by `onProgress` cancels the import. */
  importFile(
    file: CollectionFile,
    destination: ImportDestination,
    onProgress?: ProgressListener,
  ): Promise<Collection>;
}

export interface FileRepository {
  /** Returns an unused path that ends in `fileName`, in an existing directory under the cache. */
  createTemporaryPath(fileName: string): Promise<string>;
  /** A temporary .m4a path for the recorder. A later launch removes the file. */
  createRecordingPath(): Promise<string>;
  /** Removes unreferenced clips and the temporary files of earlier launches. Call after launch. */
  removeUnusedFiles(): Promise<void>;
  /**
   * Clears `audioPath` where the file no longer exists, and resolves with the number of words
   * changed. Call after launch and when a clip fails to play.
   */
  clearMissingAudio(): Promise<number>;
}

export interface Repository {
  words: WordReader & WordWriter;
  collections: CollectionRepository;
  practice: PracticeRepository;
  progress: ProgressRepository;
  catalogue: CatalogueRepository;
  imports: ImportRepository;
  files: FileRepository;
}
