import { DAY_MS } from '@careslot/core/local-date';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { type PersistQueryClientOptions, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { vault } from '../platform/storage';
import { ApiError } from './api-error';

const KEPT_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The event stream says when something has changed, so nothing needs asking for twice in a row.
      staleTime: 30_000,
      gcTime: KEPT_MS,
      networkMode: 'offlineFirst',
      retry: (failures, error) => failures < 2 && error instanceof ApiError && error.isPassing,
    },
  },
});

export const refreshAll = (): Promise<void> => queryClient.invalidateQueries();

/** `isCurrent` keeps a write that was already waiting from bringing back what signing out has wiped. */
export const persistenceFor = (
  owner: string,
  isCurrent: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  buster: owner,
  maxAge: KEPT_MS,
  persister: createAsyncStoragePersister({
    storage: {
      getItem: (key) => vault.cache.getItem(key),
      setItem: (key, value) => (isCurrent() ? vault.cache.setItem(key, value) : undefined),
      removeItem: (key) => vault.cache.removeItem(key),
    },
    retry: removeOldestQuery,
  }),
  // A list whose refresh failed is still worth reading offline.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
    shouldDehydrateMutation: () => false,
  },
});
