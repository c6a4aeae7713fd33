import type { CatalogueEntry } from '@akson/collection-format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { CachedCatalogueEntry } from '../store/types';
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

/** Contacts the catalogue's host on mount and whenever the connection returns. */
export function useCatalogue(): Catalogue {
  const context = { repository: useRepository(), services: useServices() };
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const entries = useRepositoryQuery(ENTRIES_KEY, ({ catalogue }) => catalogue.listEntries());
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['catalogueRefresh'],
    queryFn: async ({ signal }) =>
      queryClient.setQueryData(ENTRIES_KEY, await refreshCatalogue(context, signal)),
    enabled: !isOffline,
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

/** A download continues after its row unmounts, and a toast then reports a failure. */
export function useDownload(entry: CatalogueEntry): Download {
  const services = useServices();
  const showToast = useToast();
  const [fraction, setFraction] = useState(0);
  const controller = useRef<AbortController | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const download = useRepositoryMutation(
    async repository => {
      controller.current = new AbortController();
      setFraction(0);
      const options = { signal: controller.current.signal, onProgress: setFraction };
      await installCatalogueEntry({ repository, services }, entry, options).catch(
        (error: Error) => {
          if (!isMounted.current && !isCancellation(error)) {
            showToast(error.message);
          }
          throw error;
        },
      );
    },
    { invalidates: ['words', 'progress'], hasInlineError: true },
  );

  return {
    fraction: download.isPending ? fraction : null,
    error: isCancellation(download.error) ? null : download.error,
    startDownload: () =>
      download.run(undefined, () => showToast(`“${entry.title}” is ready to study`)),
    cancelDownload: () => controller.current?.abort(),
  };
}
