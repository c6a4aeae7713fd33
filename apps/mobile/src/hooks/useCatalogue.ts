import type { CatalogueEntry } from '@akson/collection-format';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import type { CachedCatalogueEntry, Repository } from '../store/types';
import { installCatalogueEntry, refreshCatalogue } from '../transfer/catalogue';
import { TransferError } from '../transfer/transferError';
import { useIsOffline } from './useIsOffline';
import { useRepository, useRepositoryMutation, useRepositoryQuery } from './useRepository';
import { useToast } from './useToast';

const ENTRIES_KEY: ['words', string] = ['words', 'catalogue'];

interface Catalogue {
  /** The cached list, which a successful refresh replaces. */
  entries: CachedCatalogueEntry[] | undefined;
  isOffline: boolean;
  isRefreshing: boolean;
  refreshError: Error | null;
  retryRefresh: () => void;
}

/** Contacts the catalogue's host when the screen gains focus or its connection returns. */
export function useCatalogue(): Catalogue {
  const context = { repository: useRepository(), services: useServices() };
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const entries = useRepositoryQuery(ENTRIES_KEY, ({ catalogue }) => catalogue.listEntries());
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['catalogueRefresh'],
    queryFn: async ({ signal }) =>
      queryClient.setQueryData(ENTRIES_KEY, await refreshCatalogue(context, signal)),
    enabled: isFocused && !isOffline,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    staleTime: 0,
    gcTime: 0,
    throwOnError: false,
  });
  return {
    entries,
    isOffline,
    isRefreshing: isFetching,
    refreshError: isFetching ? null : error,
    retryRefresh: () => refetch(),
  };
}

interface Download {
  /** From 0 to 1, or null when no download is in progress. */
  fraction: number | null;
  error: Error | null;
  startDownload: () => void;
  cancelDownload: () => void;
}

function isCancellation(error: unknown): boolean {
  return error instanceof TransferError && error.code === 'canceled';
}

interface ActiveDownload {
  fraction: number;
  controller: AbortController;
}

/** The active download is kept in the query cache, because it outlives the screen. */
export function useDownload(entry: CatalogueEntry): Download {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = ['download', entry.id];
  const activeDownload = useQuery<ActiveDownload | null>({ queryKey, queryFn: skipToken }).data;

  async function downloadEntry(repository: Repository): Promise<void> {
    const controller = new AbortController();
    const onProgress = (fraction: number): unknown =>
      queryClient.setQueryData(queryKey, { fraction, controller });
    onProgress(0);
    try {
      await installCatalogueEntry({ repository, services }, entry, {
        signal: controller.signal,
        onProgress,
      });
      await queryClient.invalidateQueries({ queryKey: ENTRIES_KEY });
    } finally {
      queryClient.setQueryData(queryKey, null);
    }
  }

  const download = useRepositoryMutation(downloadEntry, {
    invalidates: ['words', 'progress'],
    hasInlineError: true,
  });
  return {
    fraction: activeDownload?.fraction ?? null,
    error: isCancellation(download.error) ? null : download.error,
    startDownload: () =>
      download.run(undefined, () => showToast(`“${entry.title}” is ready to study`)),
    cancelDownload: () => activeDownload?.controller.abort(),
  };
}
