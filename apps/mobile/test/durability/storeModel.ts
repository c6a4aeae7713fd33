import remove from 'lodash/remove';
import type { AudioSource, Word } from '../../src/domain/words/types';

/** Each meaning has one spelling in this model, so equal meanings are duplicates. */
export interface ModelWord {
  meaning: string;
  source: Word['source'];
  clip: string | null;
  audioSource: AudioSource | null;
  mastery: number | null;
}

export interface ModelCollection {
  name: string;
  catalogueId: string | null;
  /** `packageMeaning` is null in a link that the learner made. */
  links: { word: ModelWord; packageMeaning: string | null }[];
}

export type ModelFileWord = Pick<ModelWord, 'meaning' | 'clip'>;

/** The rules for words, collections and progress over plain objects, independent of the store. */
export class StoreModel {
  words: ModelWord[] = [];
  collections: ModelCollection[] = [];
  answerCount = 0;

  findWord(meaning: string): ModelWord | undefined {
    return this.words.find(word => word.meaning === meaning);
  }

  addWord(meaning: string, source: Word['source']): ModelWord {
    const word = { meaning, source, clip: null, audioSource: null, mastery: null };
    this.words.push(word);
    return word;
  }

  editWord(word: ModelWord, edit: ModelFileWord, collections: ModelCollection[]): void {
    if (edit.clip !== word.clip) {
      word.audioSource = edit.clip === null ? null : 'recording';
    }
    Object.assign(word, edit, { source: 'user' });
    for (const collection of this.collections) {
      if (collections.includes(collection)) {
        this.linkWord(collection, word);
      } else {
        this.unlinkWord(collection, word);
      }
    }
  }

  deleteWord(word: ModelWord): void {
    remove(this.words, other => other === word);
    this.collections.forEach(collection => this.unlinkWord(collection, word));
  }

  addCollection(name: string, catalogueId: string | null = null): ModelCollection {
    const collection = { name, catalogueId, links: [] };
    this.collections.push(collection);
    return collection;
  }

  deleteCollection(collection: ModelCollection): void {
    remove(this.collections, other => other === collection);
    collection.links.forEach(link => this.deleteIfUnlinkedImport(link.word));
  }

  linkWord(
    collection: ModelCollection,
    word: ModelWord,
    packageMeaning: string | null = null,
  ): void {
    if (!collection.links.some(link => link.word === word)) {
      collection.links.push({ word, packageMeaning });
    }
  }

  unlinkWord(collection: ModelCollection, word: ModelWord): void {
    remove(collection.links, link => link.word === word);
  }

  importWords(collection: ModelCollection, fileWords: ModelFileWord[]): void {
    for (const { meaning, clip } of fileWords) {
      const word = this.findWord(meaning) ?? this.addWord(meaning, 'imported');
      if (clip && !word.clip) {
        Object.assign(word, { clip, audioSource: 'file' });
      }
      this.linkWord(collection, word);
    }
  }

  installPackage(catalogueId: string, fileWords: ModelFileWord[]): void {
    const collection =
      this.collections.find(other => other.catalogueId === catalogueId) ??
      this.addCollection(catalogueId, catalogueId);
    const previousLinks = remove(collection.links, link => link.packageMeaning !== null);
    const matchedWords = new Set<ModelWord>();
    for (const { meaning, clip } of fileWords) {
      const installed = previousLinks.find(link => link.packageMeaning === meaning)?.word;
      const word = installed ?? this.findWord(meaning) ?? this.addWord(meaning, 'imported');
      const wouldUndoEdit =
        installed?.source === 'user' && (word.meaning !== meaning || !word.clip);
      const isReplaceable = !word.clip || word.audioSource === 'catalogueSynthetic';
      if (clip && isReplaceable && !wouldUndoEdit && !matchedWords.has(word)) {
        Object.assign(word, { clip, audioSource: 'catalogueSynthetic' });
      }
      matchedWords.add(word);
      this.linkWord(collection, word, meaning);
    }
    for (const { word, packageMeaning } of previousLinks) {
      if (word.source === 'user') {
        this.linkWord(collection, word, packageMeaning);
      }
      this.deleteIfUnlinkedImport(word);
    }
  }

  recordAnswer(word: ModelWord, score: number): void {
    word.mastery = (word.mastery ?? 0) * 0.7 + score * 0.3;
    this.answerCount++;
  }

  resetProgress(): void {
    this.words.forEach(word => (word.mastery = null));
    this.answerCount = 0;
  }

  private deleteIfUnlinkedImport(word: ModelWord): void {
    const isLinked = this.collections.some(({ links }) => links.some(link => link.word === word));
    if (word.source === 'imported' && !isLinked) {
      this.deleteWord(word);
    }
  }
}
