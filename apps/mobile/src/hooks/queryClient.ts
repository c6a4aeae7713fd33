import { QueryClient } from '@tanstack/react-query';

/**
 * The first element of every query key, and the unit of invalidation.
 * `words` also covers collections and the cached catalogue.
 */
export type DataScope = 'progress' | 'words';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and changes only through a mutation. A failed read
      // goes to the screen's error boundary.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      // A mutation's variables can hold a whole collection file, so they are released promptly.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
  });
}
