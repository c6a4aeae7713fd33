import type { Word } from '../../src/domain/words/types';
import { DuplicateWordError } from '../../src/store/errors';
import { openRepository } from '../../src/store/openRepository';
import type { AudioChange } from '../../src/store/types';
import {
  answerOnce,
  installPackage,
  recordClip,
  type TestStore,
} from '../fixtures/createTestStore';
import { buildFile, buildFileWord, buildWordInput, buildWordList } from '../fixtures/storeFixtures';
import type { ModelCollection, ModelFileWord, ModelWord, StoreModel } from './storeModel';

/** Small, so that commands often collide. Rice and water are built in. */
export const THAI_BY_MEANING: Record<string, string> = {
  rice: 'ข้าว',
  water: 'น้ำ',
  cat: 'แมว',
  dog: 'หมา',
  bird: 'นก',
  fish: 'ปลา',
  pig: 'หมู',
  crab: 'ปู',
};

/** Random values, of which each command takes those that it needs. */
interface CommandArguments {
  meaning: string;
  fileWords: ModelFileWord[];
  audioKind: AudioChange['kind'];
  score: number;
  catalogueId: string;
  /** Unique within a sequence. */
  uniqueText: string;
  word: ModelWord;
  wordId: string;
  collection: ModelCollection;
  collectionId: string;
}

/** Applies one operation to both the store and the model. */
type Command = (store: TestStore, model: StoreModel, values: CommandArguments) => Promise<void>;

function toFileWords(fileWords: ModelFileWord[]) {
  return fileWords.map(({ meaning, clip }) =>
    buildFileWord(THAI_BY_MEANING[meaning], meaning, clip),
  );
}

function createSaveCommand(mode: 'add' | 'edit' | 'editKeepingText'): Command {
  return async (store, model, values) => {
    const { audioKind: kind, uniqueText } = values;
    const editedWord = mode === 'add' ? undefined : values.word;
    const meaning = mode === 'editKeepingText' ? values.word.meaning : values.meaning;
    const input = buildWordInput({
      thai: THAI_BY_MEANING[meaning],
      meaning,
      collectionIds: [values.collectionId],
      audioChange: kind === 'replace' ? await recordClip(store, uniqueText) : { kind },
    });
    const { createWord, updateWord } = store.repository.words;
    const result: Promise<Word> = editedWord ? updateWord(values.wordId, input) : createWord(input);
    if (editedWord?.source === 'builtin') {
      await expect(result).rejects.toThrow('is built in');
    } else if (![undefined, editedWord].includes(model.findWord(meaning))) {
      await expect(result).rejects.toThrow(DuplicateWordError);
    } else {
      await result;
      const word = editedWord ?? model.addWord(meaning, 'user');
      const clip = { keep: word.clip, remove: null, replace: uniqueText }[kind];
      model.editWord(word, { meaning, clip }, [values.collection]);
    }
  };
}

export const COMMANDS: Record<string, Command> = {
  addWord: createSaveCommand('add'),
  editWord: createSaveCommand('edit'),
  editWordAudio: createSaveCommand('editKeepingText'),
  async deleteWord({ repository }, model, { word, wordId }) {
    if (word.source !== 'builtin') {
      await repository.words.deleteWord(wordId);
      model.deleteWord(word);
    }
  },
  async linkWord({ repository }, model, values) {
    await repository.collections.addWords(values.collectionId, [values.wordId]);
    model.linkWord(values.collection, values.word);
  },
  async unlinkWord({ repository }, model, values) {
    await repository.collections.removeWord(values.collectionId, values.wordId);
    model.unlinkWord(values.collection, values.word);
  },
  async renameCollection({ repository }, _, values) {
    await repository.collections.renameCollection(values.collectionId, values.uniqueText);
    values.collection.name = values.uniqueText;
  },
  async deleteCollection({ repository }, model, values) {
    // One collection always remains for the other commands to use.
    if (model.collections.length > 1) {
      await repository.collections.deleteCollection(values.collectionId);
      model.deleteCollection(values.collection);
    }
  },
  async importAsNew({ repository }, model, { fileWords, uniqueText }) {
    await repository.imports.importFile(buildFile(toFileWords(fileWords), uniqueText), {
      kind: 'new',
    });
    model.importWords(model.addCollection(uniqueText), fileWords);
  },
  async mergeFile({ repository }, model, { fileWords, collection, collectionId }) {
    await repository.imports.importFile(buildFile(toFileWords(fileWords)), {
      kind: 'merge',
      collectionId,
    });
    model.importWords(collection, fileWords);
  },
  async installPackage({ repository }, model, { fileWords, catalogueId }) {
    await installPackage(repository, toFileWords(fileWords), {
      id: catalogueId,
      title: catalogueId,
    });
    model.installPackage(catalogueId, fileWords);
  },
  async recordAnswer({ repository }, model, { word, wordId, score }) {
    await answerOnce(repository, { itemType: 'word', itemId: wordId, score });
    model.recordAnswer(word, score);
  },
  async resetProgress({ repository }, model) {
    await repository.progress.resetProgress();
    model.resetProgress();
  },
  async restartApp(store) {
    store.repository = await openRepository(store, buildWordList());
    await store.repository.files.removeUnusedFiles();
  },
};
