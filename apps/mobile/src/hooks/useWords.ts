import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Character } from '../data/characters/types';
import { listWordIndicesWithCharacter } from '../domain/course/readableWords';
import type { Word } from '../domain/words/types';
import type { WordFilter, WordInput, WordPage } from '../store/types';
import {
  useRepository,
  useRepositoryMutation,
  useRepositoryQuery,
  type Mutation,
} from './useRepository';

const EXAMPLE_WORD_COUNT = 5;

interface WordSearchResult {
  words: Word[] | undefined;
  loadNextPage: () => void;
}

function flattenPages({ pages }: { pages: WordPage[] }): Word[] {
  return pages.flatMap(page => page.words);
}

export function useWordSearch(query: string, filter: WordFilter): WordSearchResult {
  const { words } = useRepository();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['words', 'search', query, filter],
    queryFn: ({ pageParam }) => words.searchWords({ query, filter, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Every keystroke makes a new key.
    gcTime: 0,
  });
  return {
    words: data,
    loadNextPage() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
}

/** Returns null if there is no such word, or no `wordId`. */
export function useWord(wordId: string | undefined): Word | null | undefined {
  return useRepositoryQuery(['words', 'word', wordId], async ({ words }) =>
    wordId ? words.getWord(wordId) : null,
  );
}

export function useCommonWords(rankIndices: number[]): Word[] | undefined {
  return useRepositoryQuery(['words', 'common', rankIndices], ({ words }) =>
    words.getCommonWordsByRank(rankIndices),
  );
}

export function useExampleWords(character: Character): Word[] | undefined {
  return useRepositoryQuery(['words', 'examples', character.id], ({ words }) =>
    words.getCommonWordsByRank(
      listWordIndicesWithCharacter(character.id).slice(0, EXAMPLE_WORD_COUNT),
    ),
  );
}

/** Creates a word, or updates the one with `wordId`. */
export function useSaveWord(wordId: string | undefined): Mutation<WordInput, Word> {
  return useRepositoryMutation(
    ({ words }, input: WordInput) =>
      wordId ? words.updateWord(wordId, input) : words.createWord(input),
    { invalidates: ['words'], hasInlineError: true },
  );
}

export function useDeleteWord(): Mutation<string, void> {
  return useRepositoryMutation(({ words }, wordId: string) => words.deleteWord(wordId), {
    invalidates: ['words', 'progress'],
  });
}
