import {
  createTestStore,
  importWords,
  listClipContents,
  listMeanings,
  queryColumn,
  readClip,
  recordClip,
  type TestStore,
} from '../../../test/fixtures/createTestStore';
import { buildFileWord, buildWordInput } from '../../../test/fixtures/storeFixtures';
import type { Word } from '../../domain/words/types';
import { DuplicateWordError } from '../errors';
import type { Repository, WordInput } from '../types';

let store: TestStore;
let repository: Repository;

beforeEach(async () => {
  store = await createTestStore();
  ({ repository } = store);
});

const createWord = (input?: Partial<WordInput>) =>
  repository.words.createWord(buildWordInput(input));
const updateWord = (wordId: string, input?: Partial<WordInput>) =>
  repository.words.updateWord(wordId, buildWordInput(input));

test('stores normalized text', async () => {
  const { id } = await createWord({ thai: ' เเมว ', meaning: ' cat ' });
  expect(await repository.words.getWord(id)).toEqual({
    id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/),
    thai: 'แมว',
    romanization: null,
    meaning: 'cat',
    source: 'user',
    rankIndex: null,
    audioPath: null,
    audioSource: null,
  });
});

test('refuses text that the form would refuse', async () => {
  await expect(createWord({ thai: 'sawasdee' })).rejects.toThrow('Use Thai script only');
});

test('refuses a duplicate of a built-in word, whatever its case', async () => {
  await expect(createWord({ thai: 'ข้าว', meaning: ' Rice' })).rejects.toThrow(
    'Word already exists',
  );
});

test('two simultaneous saves create one word', async () => {
  expect(await Promise.allSettled([createWord(), createWord()])).toMatchObject([
    { status: 'fulfilled' },
    { reason: expect.any(DuplicateWordError) },
  ]);
});

test('refuses an edit that makes a duplicate', async () => {
  await createWord();
  const { id } = await createWord({ meaning: 'kitten' });
  await expect(updateWord(id, { meaning: 'CAT' })).rejects.toThrow(DuplicateWordError);
});

test('allows an edit that changes only the case of the meaning', async () => {
  const { id } = await createWord();
  expect((await updateWord(id, { meaning: 'Cat' })).meaning).toBe('Cat');
});

test('refuses to edit or delete a built-in word', async () => {
  await expect(updateWord('rice')).rejects.toThrow('is built in');
  await expect(repository.words.deleteWord('rice')).rejects.toThrow('is built in');
});

test('editing an imported word makes it an own word', async () => {
  const collection = await importWords(repository, [buildFileWord('แมว', 'cat')]);
  const [{ id }] = await repository.collections.listCollectionWords(collection.id);
  await updateWord(id, { romanization: 'mɛɛo' });
  expect(await repository.words.getWord(id)).toMatchObject({
    source: 'user',
    romanization: 'mɛɛo',
  });
});

test('an edit replaces the collections and keeps the position in those that stay', async () => {
  const [kept, left, joined] = await Promise.all(
    ['Kept', 'Left', 'Joined'].map(repository.collections.createCollection),
  );
  const { id } = await createWord({ collectionIds: [kept.id, left.id] });
  await repository.collections.addWords(kept.id, ['rice']);
  await updateWord(id, { collectionIds: [joined.id, kept.id] });
  const collections = await repository.collections.listWordCollections(id);
  expect(collections.map(collection => collection.name)).toEqual(['Joined', 'Kept']);
  expect(await listMeanings(repository, kept.id)).toEqual(['cat', 'rice']);
});

test('deleting a word removes it from its collections', async () => {
  const collection = await repository.collections.createCollection('Pets');
  const { id } = await createWord({ collectionIds: [collection.id] });
  await repository.words.deleteWord(id);
  expect(await repository.collections.listCollections()).toMatchObject([{ wordCount: 0 }]);
});

describe('a word with a recording', () => {
  let word: Word;

  beforeEach(async () => {
    word = await createWord({ audioChange: await recordClip(store, 'first') });
  });

  test('stores its path relative to the documents directory', () => {
    expect(queryColumn(store, `SELECT audio_path FROM words WHERE source = 'user'`)).toEqual([
      expect.stringMatching(/^audio\/[\da-f-]+\.m4a$/),
    ]);
  });

  test('keeps the clip when a newer recording is not saved', async () => {
    await recordClip(store, 'second');
    const updatedWord = await updateWord(word.id);
    expect([readClip(store, updatedWord), updatedWord.audioSource]).toEqual(['first', 'recording']);
  });

  test('deletes the previous clip when it is replaced', async () => {
    await updateWord(word.id, { audioChange: await recordClip(store, 'second') });
    expect(listClipContents(store)).toEqual(['second']);
  });

  test('deletes the clip when the audio is removed', async () => {
    const { audioPath } = await updateWord(word.id, { audioChange: { kind: 'remove' } });
    expect([audioPath, listClipContents(store)]).toEqual([null, []]);
  });

  test('deletes the clip with the word', async () => {
    await repository.words.deleteWord(word.id);
    expect(listClipContents(store)).toEqual([]);
  });

  test('a refused save can be retried with the same recording', async () => {
    const audioChange = await recordClip(store, 'second');
    await expect(createWord({ audioChange })).rejects.toThrow(DuplicateWordError);
    expect(readClip(store, await createWord({ meaning: 'kitten', audioChange }))).toBe('second');
  });
});
