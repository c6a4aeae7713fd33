import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import {
  createTestStore,
  listClipContents,
  listMeanings,
  readClip,
  type TestStore,
} from '../fixtures/createTestStore';
import { COMMANDS, THAI_BY_MEANING } from './modelCommands';
import { StoreModel } from './storeModel';

const meaning = fc.constantFrom(...Object.keys(THAI_BY_MEANING));
const fileWord = fc.record({ meaning, clip: fc.option(fc.nat().map(number => `clip ${number}`)) });
const step = fc.record({
  // Updates have the most rules, so they are drawn more often.
  commandName: fc.constantFrom(...Object.keys(COMMANDS), 'installPackage', 'installPackage'),
  meaning,
  fileWords: fc.uniqueArray(fileWord, {
    selector: word => word.meaning,
    minLength: 1,
    maxLength: 5,
  }),
  audioKind: fc.constantFrom('keep', 'remove', 'replace'),
  score: fc.constantFrom(0, 0.6, 1),
  catalogueId: fc.constantFrom('animals', 'market'),
  wordIndex: fc.nat(),
  collectionIndex: fc.nat(),
});

async function listWords({ repository }: TestStore) {
  const { words } = await repository.words.searchWords({ query: '', filter: { kind: 'all' } });
  return sortBy(words, 'meaning').filter(word => word.meaning in THAI_BY_MEANING);
}

async function expectSameWords(store: TestStore, model: StoreModel): Promise<void> {
  const { progress } = store.repository;
  const words = await listWords(store);
  const mastery = await progress.getWordMastery(words.map(word => word.id));
  expect(
    words.map(word => ({
      meaning: word.meaning,
      source: word.source,
      clip: readClip(store, word),
      audioSource: word.audioSource,
      mastery: mastery[word.id] ?? null,
    })),
  ).toEqual(sortBy(model.words, 'meaning'));
  expect(listClipContents(store)).toEqual(model.words.flatMap(word => word.clip ?? []).sort());
  expect(await progress.countStudiedWords()).toBe(
    model.words.filter(word => word.mastery !== null).length,
  );
  expect((await progress.getActivity()).todayCount).toBe(model.answerCount);
}

async function expectSameCollections({ repository }: TestStore, model: StoreModel): Promise<void> {
  const actual = [];
  for (const { id, name } of await repository.collections.listCollections()) {
    actual.unshift([name, (await listMeanings(repository, id)).sort()]);
  }
  expect(actual).toEqual(
    model.collections.map(({ name, links }) => [name, links.map(link => link.word.meaning).sort()]),
  );
}

test('random sequences of operations leave the store equal to the model after every step', async () => {
  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(steps, async sequence => {
    const store = await createTestStore();
    await store.repository.collections.createCollection('Own');
    const model = new StoreModel();
    model.addCollection('Own');
    model.addWord('rice', 'builtin');
    model.addWord('water', 'builtin');

    for (const [index, values] of sequence.entries()) {
      const word = model.words[values.wordIndex % model.words.length];
      const collection = model.collections[values.collectionIndex % model.collections.length];
      const storedCollections = await store.repository.collections.listCollections();
      await COMMANDS[values.commandName](store, model, {
        ...values,
        uniqueText: `step ${index}`,
        word,
        wordId: (await listWords(store)).find(stored => stored.meaning === word.meaning)!.id,
        collection,
        collectionId: storedCollections.find(stored => stored.name === collection.name)!.id,
      });
      await expectSameWords(store, model);
      await expectSameCollections(store, model);
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 40 });
});
