import {
  answerOnce,
  createTestStore,
  importWords,
  installPackage,
  listClipContents,
  listMeanings,
  readClip,
  recordClip,
  takeSnapshot,
  type TestStore,
} from '../../../test/fixtures/createTestStore';
import { buildFile, buildFileWord, buildWordInput } from '../../../test/fixtures/storeFixtures';
import type { Word } from '../../domain/words/types';
import type { Repository, WordInput } from '../types';

const CAT = buildFileWord('แมว', 'cat', 'cat 1');
const NEWER_CAT = buildFileWord('แมว', 'cat', 'cat 2');
const DOG = buildFileWord('หมา', 'dog', 'dog 1');
const BIRD = buildFileWord('นก', 'bird');

let store: TestStore;
let repository: Repository;

beforeEach(async () => {
  store = await createTestStore();
  ({ repository } = store);
});

describe('importing a file', () => {
  test('links a duplicate of a built-in word, which gains audio and keeps its text', async () => {
    const rice = { ...buildFileWord('ข้าว', 'RICE', 'clip'), romanization: 'khao' };
    const { id } = await importWords(repository, [rice]);
    expect(await repository.collections.listCollectionWords(id)).toMatchObject([
      {
        id: 'rice',
        meaning: 'rice',
        romanization: 'kâao',
        source: 'builtin',
        rankIndex: 3,
        audioSource: 'file',
      },
    ]);
  });

  test('numbers a name that is taken', async () => {
    await repository.collections.createCollection('animals');
    expect((await importWords(repository, [CAT])).name).toBe('Animals (2)');
    expect((await importWords(repository, [CAT])).name).toBe('Animals (3)');
  });

  test('a merge appends new words and keeps existing audio', async () => {
    const { id } = await importWords(repository, [CAT]);
    await repository.imports.importFile(buildFile([DOG, NEWER_CAT]), {
      kind: 'merge',
      collectionId: id,
    });
    expect(await listMeanings(repository, id)).toEqual(['cat', 'dog']);
    expect(listClipContents(store)).toEqual(['cat 1', 'dog 1']);
  });

  test('a merge replaces audio whose file is missing', async () => {
    const { id } = await importWords(repository, [CAT]);
    store.files.clear();
    await repository.imports.importFile(buildFile([NEWER_CAT]), {
      kind: 'merge',
      collectionId: id,
    });
    const [word] = await repository.collections.listCollectionWords(id);
    expect(readClip(store, word)).toBe('cat 2');
  });

  test('a merge into a deleted collection changes nothing', async () => {
    const snapshot = takeSnapshot(store);
    await expect(
      repository.imports.importFile(buildFile([CAT]), { kind: 'merge', collectionId: 'deleted' }),
    ).rejects.toThrow('FOREIGN KEY');
    expect(takeSnapshot(store)).toEqual(snapshot);
  });

  test('text from the file never becomes a path', async () => {
    const file = buildFile([buildFileWord('แมว', '../../cat', 'clip')], '../name');
    await repository.imports.importFile(file, { kind: 'new' });
    expect([...store.files.keys()]).toEqual([
      expect.stringMatching(/^\/documents\/audio\/[\da-f-]{36}\.m4a$/),
    ]);
  });
});

describe('updating a catalogue collection', () => {
  let collectionId: string;
  let cat: Word;
  let dog: Word;

  beforeEach(async () => {
    ({ id: collectionId } = await installPackage(repository, [CAT, DOG]));
    [cat, dog] = await repository.collections.listCollectionWords(collectionId);
  });

  const installUpdate = (...words: (typeof CAT)[]) =>
    installPackage(repository, words, { version: 2 });
  const editCat = (input: Partial<WordInput>) =>
    repository.words.updateWord(
      cat.id,
      buildWordInput({ collectionIds: [collectionId], ...input }),
    );

  test('replaces the catalogue’s words and audio', async () => {
    await installUpdate(BIRD, NEWER_CAT);
    expect(await listMeanings(repository, collectionId)).toEqual(['bird', 'cat']);
    expect(await repository.words.getWord(dog.id)).toBeNull();
    expect(listClipContents(store)).toEqual(['cat 2']);
  });

  test.each([{ romanization: 'mɛɛo' }, { meaning: 'cat, kitten' }])(
    'a word corrected to %j keeps its id and mastery',
    async correction => {
      await answerOnce(repository, { itemType: 'word', itemId: cat.id });
      await installUpdate({ ...CAT, ...correction });
      expect(await repository.collections.listCollectionWords(collectionId)).toMatchObject([
        { id: cat.id, ...correction },
      ]);
      expect(await repository.progress.getWordMastery([cat.id])).toEqual({ [cat.id]: 0.3 });
    },
  );

  test('a reworded meaning does not change the word in another collection', async () => {
    const other = await importWords(repository, [CAT]);
    await installUpdate({ ...CAT, meaning: 'kitten' });
    expect(await listMeanings(repository, other.id)).toEqual(['cat']);
    expect(await listMeanings(repository, collectionId)).toEqual(['kitten']);
  });

  test('keeps the learner’s name for the collection', async () => {
    await repository.collections.renameCollection(collectionId, 'Zoo');
    await installUpdate(CAT);
    expect(await repository.collections.listCollections()).toMatchObject([
      {
        id: collectionId,
        name: 'Zoo',
        origin: 'catalogue',
        catalogueId: 'animals',
        catalogueVersion: 2,
      },
    ]);
  });

  test('keeps an addition that one version includes and the next drops', async () => {
    await repository.imports.importFile(buildFile([BIRD]), { kind: 'merge', collectionId });
    await installUpdate(BIRD, CAT);
    await installPackage(repository, [DOG, CAT], { version: 3 });
    expect(await listMeanings(repository, collectionId)).toEqual(['dog', 'cat', 'bird']);
  });

  test('keeps an edit without bringing the original word back', async () => {
    await editCat({ meaning: 'my cat' });
    await installUpdate(CAT, DOG);
    expect(await listMeanings(repository, collectionId)).toEqual(['my cat', 'dog']);
  });

  test('links an edited word once when the update has both its texts', async () => {
    await editCat({ meaning: 'kitten' });
    await installUpdate(CAT, { ...NEWER_CAT, meaning: 'kitten' });
    expect(await listMeanings(repository, collectionId)).toEqual(['kitten']);
    expect(listClipContents(store)).toEqual(['cat 1']);
  });

  test('keeps an edited word in the collection when one update drops it and the next restores it', async () => {
    await editCat({ meaning: 'my cat' });
    await installUpdate(DOG);
    expect(await listMeanings(repository, collectionId)).toEqual(['dog', 'my cat']);
    await installPackage(repository, [CAT, DOG], { version: 3 });
    expect(await listMeanings(repository, collectionId)).toEqual(['my cat', 'dog']);
  });

  test('keeps the learner’s recording in the collection when the meaning is reworded', async () => {
    await editCat({ audioChange: await recordClip(store, 'mine') });
    await installUpdate({ ...NEWER_CAT, meaning: 'kitten' });
    const words = await repository.collections.listCollectionWords(collectionId);
    expect(words.map(word => [word.id, readClip(store, word)])).toEqual([[cat.id, 'mine']]);
  });

  test('recognizes a reworded meaning after the learner changed the spelling', async () => {
    await editCat({ thai: 'เหมียว' });
    await installUpdate({ ...NEWER_CAT, meaning: 'kitten' });
    expect(await listMeanings(repository, collectionId)).toEqual(['cat']);
  });

  test('keeps the mastery of a word that two packages share and both reword', async () => {
    const kitten = { ...CAT, meaning: 'kitten' };
    await installPackage(repository, [CAT], { id: 'pets' });
    await answerOnce(repository, { itemType: 'word', itemId: cat.id });
    await installUpdate(kitten);
    await installPackage(repository, [kitten], { id: 'pets', version: 2 });
    const [{ id }] = await repository.collections.listCollectionWords(collectionId);
    expect(await repository.progress.getWordMastery([cat.id, id])).toEqual({ [id]: 0.3 });
  });

  test('keeps the mastery of a word that is reworded to match a built-in word', async () => {
    await installUpdate(buildFileWord('ข้าว', 'cooked rice'));
    const [{ id }] = await repository.collections.listCollectionWords(collectionId);
    await answerOnce(repository, { itemType: 'word', itemId: id });
    await installPackage(repository, [buildFileWord('ข้าว', 'rice')], { version: 3 });
    expect(await repository.progress.getWordMastery([id, 'rice'])).toEqual({ rice: 0.3 });
  });

  test('restores a catalogue word that the learner removed, without copying it', async () => {
    await repository.collections.removeWord(collectionId, cat.id);
    await installUpdate(CAT);
    expect(await repository.collections.listCollectionWords(collectionId)).toMatchObject([
      { id: cat.id },
    ]);
  });

  test('keeps the learner’s recording', async () => {
    await editCat({ audioChange: await recordClip(store, 'mine') });
    await installUpdate(NEWER_CAT);
    expect(listClipContents(store)).toEqual(['mine']);
  });

  test('does not restore audio that the learner removed', async () => {
    await editCat({ audioChange: { kind: 'remove' } });
    await installUpdate(NEWER_CAT);
    expect(listClipContents(store)).toEqual([]);
  });

  test('keeps a dropped word that another collection holds', async () => {
    await importWords(repository, [DOG]);
    await installUpdate(CAT);
    expect(readClip(store, await repository.words.getWord(dog.id))).toBe('dog 1');
  });

  test('a synthetic clip never replaces a recorded one', async () => {
    await installPackage(repository, [NEWER_CAT], { id: 'pets', voice: 'recorded' });
    await installUpdate(CAT);
    const word = await repository.words.getWord(cat.id);
    expect([readClip(store, word), word?.audioSource]).toEqual(['cat 2', 'catalogueRecorded']);
  });
});
