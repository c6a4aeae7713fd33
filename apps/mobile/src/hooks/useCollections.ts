import type { Collection, Word } from '../domain/words/types';
import { useRepositoryMutation, useRepositoryQuery, type Mutation } from './useRepository';

export function useCollections(): Collection[] | undefined {
  return useRepositoryQuery(['words', 'collections'], ({ collections }) =>
    collections.listCollections(),
  );
}

export function useCollection(collectionId: string | undefined): Collection | undefined {
  return useCollections()?.find(({ id }) => id === collectionId);
}

export function useCollectionWords(collectionId: string): Word[] | undefined {
  return useRepositoryQuery(['words', 'collectionWords', collectionId], ({ collections }) =>
    collections.listCollectionWords(collectionId),
  );
}

export function useWordCollections(wordId: string | undefined): Collection[] | undefined {
  return useRepositoryQuery(['words', 'wordCollections', wordId], async ({ collections }) =>
    wordId ? collections.listWordCollections(wordId) : [],
  );
}

export function useDeletedWordCount(collectionId: string): number | undefined {
  return useRepositoryQuery(
    ['words', 'deletedWordCount', collectionId],
    ({ collections }) => collections.countWordsDeletedWithCollection(collectionId),
    { gcTime: 0 },
  );
}

export function useCreateCollection(): Mutation<string, Collection> {
  return useRepositoryMutation(
    ({ collections }, name: string) => collections.createCollection(name),
    {
      invalidates: ['words'],
    },
  );
}

export function useRenameCollection(collectionId: string): Mutation<string, void> {
  return useRepositoryMutation(
    ({ collections }, name: string) => collections.renameCollection(collectionId, name),
    {
      invalidates: ['words'],
    },
  );
}

export function useDeleteCollection(): Mutation<string, void> {
  return useRepositoryMutation(
    ({ collections }, collectionId: string) => collections.deleteCollection(collectionId),
    {
      invalidates: ['words', 'progress'],
    },
  );
}

export function useAddWords(): Mutation<{ collectionId: string; wordIds: string[] }, void> {
  return useRepositoryMutation(
    ({ collections }, { collectionId, wordIds }) => collections.addWords(collectionId, wordIds),
    {
      invalidates: ['words'],
    },
  );
}

export function useRemoveWord(): Mutation<{ collectionId: string; wordId: string }, void> {
  return useRepositoryMutation(
    ({ collections }, { collectionId, wordId }) => collections.removeWord(collectionId, wordId),
    {
      invalidates: ['words'],
    },
  );
}
