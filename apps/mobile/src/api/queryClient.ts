import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services';

const MAX_CACHE_AGE_MS = 30 * 24 * 3_600_000;
/** Increment when the response of a cached query changes shape. */
const CACHE_VERSION = '1';
/** Also the interval at which a pending mutation without an observer is checked, so never 0. */
const MUTATION_GC_TIME_MS = 500;

/** Spread into a query to keep its data across launches and show it while the server is slow. */
export const CACHED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } } as const;

export function createQueryClient(): QueryClient {
  // Requests are never paused while offline: they fail, and the screen offers Retry.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, gcTime: 0 },
      mutations: { ...options, gcTime: MUTATION_GC_TIME_MS },
    },
  });
}

/** A restored query has no `queryFn` until a screen observes it, and that screen refetches it. */
export function refetchActiveQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // The default would drop the data of a query whose latest refetch failed.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: CACHED_QUERY_OPTIONS } },
  };
}
