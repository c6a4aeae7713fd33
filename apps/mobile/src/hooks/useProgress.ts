import { useMutation, useQueryClient } from '@tanstack/react-query';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { useEffect, useMemo } from 'react';
import { getKnownCharacterIds } from '../domain/course/courseProgress';
import { listReadableWordIndices } from '../domain/course/readableWords';
import type { Activity } from '../domain/progress/types';
import type { ConfusedPair, MasteryById } from '../store/types';
import {
  SAVE_FAILED_MESSAGE,
  useRepository,
  useRepositoryMutation,
  useRepositoryQuery,
  type Mutation,
} from './useRepository';
import { useSetting, useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

const CONFUSED_PAIR_LIMIT = 3;
const EXCLUDED_IDS_KEY: ['progress', string] = ['progress', 'excludedIds'];

/** For results that depend on the clock: they refresh each minute and on return to the app. */
const TIME_DEPENDENT = { refetchInterval: 60_000, refetchOnWindowFocus: 'always' } as const;

export function useCharacterMastery(): MasteryById | undefined {
  return useRepositoryQuery(['progress', 'mastery'], ({ progress }) =>
    progress.getCharacterMastery(),
  );
}

export function useExcludedIds(): string[] | undefined {
  return useRepositoryQuery(EXCLUDED_IDS_KEY, ({ progress }) => progress.getExcludedCharacterIds());
}

export function useActivity(): Activity | undefined {
  return useRepositoryQuery(
    ['progress', 'activity'],
    ({ progress }) => progress.getActivity(),
    TIME_DEPENDENT,
  );
}

export function useStreakLength(): number {
  const cachedStreakLength = useSetting('cachedStreakLength');
  const updateSettings = useUpdateSettings();
  const streakLength = useActivity()?.streakLength ?? cachedStreakLength;
  useEffect(() => {
    if (streakLength !== cachedStreakLength) {
      updateSettings({ cachedStreakLength: streakLength });
    }
  }, [streakLength, cachedStreakLength, updateSettings]);
  return streakLength;
}

export function useDueCount(): number | undefined {
  return useRepositoryQuery(
    ['progress', 'dueCount'],
    ({ progress }) => progress.countDueItems(),
    TIME_DEPENDENT,
  );
}

export function useCompletedLessonIds(): string[] | undefined {
  return useRepositoryQuery(['progress', 'lessons'], ({ progress }) =>
    progress.getCompletedLessonIds(),
  );
}

export function useStudiedWordCount(): number | undefined {
  return useRepositoryQuery(['progress', 'studiedWords'], ({ progress }) =>
    progress.countStudiedWords(),
  );
}

export function useConfusedPairs(): ConfusedPair[] | undefined {
  return useRepositoryQuery(['progress', 'confusedPairs'], ({ progress }) =>
    progress.getMostConfusedPairs(CONFUSED_PAIR_LIMIT),
  );
}

/** The rank indices of the common words whose characters are all mastered or excluded. */
export function useReadableWordIndices(): number[] | undefined {
  const masteryById = useCharacterMastery();
  const excludedIds = useExcludedIds();
  return useMemo(
    () =>
      masteryById &&
      excludedIds &&
      listReadableWordIndices(getKnownCharacterIds(masteryById, excludedIds)),
    [masteryById, excludedIds],
  );
}

interface ExclusionChange {
  characterIds: string[];
  isExcluded: boolean;
}

/** Updates the screen before the write completes. The returned function has a stable identity. */
export function useSetExcluded(): (
  change: ExclusionChange,
  options?: { onSuccess: () => void },
) => void {
  const { progress } = useRepository();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: ({ characterIds, isExcluded }: ExclusionChange) =>
      progress.setCharactersExcluded(characterIds, isExcluded),
    onMutate: ({ characterIds, isExcluded }) => {
      queryClient.setQueryData<string[]>(
        EXCLUDED_IDS_KEY,
        ids => ids && (isExcluded ? union(ids, characterIds) : difference(ids, characterIds)),
      );
    },
    onError: () => showToast(SAVE_FAILED_MESSAGE),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['progress'] }),
  }).mutate;
}

export function useResetProgress(): Mutation<void, void> {
  return useRepositoryMutation(({ progress }) => progress.resetProgress(), {
    invalidates: ['progress'],
  });
}
