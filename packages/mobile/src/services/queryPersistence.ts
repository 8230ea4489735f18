// Stores an account's query cache on the device, so that screens have data after an offline start.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { QUERY_CACHE_MAX_AGE_MS } from '../config/timeouts';
import type { StorageAdapter } from './device';

/** Increment when a response shape changes incompatibly: older persisted caches are discarded. */
const CACHE_FORMAT_VERSION = '1';

/** In characters. Android's AsyncStorage cannot read back a value of more than 2 MB. */
export const MAX_CACHE_LENGTH = 800_000;

/** Keeps the most recently updated responses that fit, without their errors. */
export function serializeCache(cache: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = cache.clientState.queries
    // An AxiosError holds the request's headers, and with them the session token.
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      const { length } = JSON.stringify(query);
      const isWithinLimit = length <= remainingLength;
      remainingLength -= isWithinLimit ? length : 0;
      return isWithinLimit;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: StorageAdapter,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: `query-cache:${userId}`,
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose latest refetch failed, which is every query when offline.
      // A `gcTime` of 0 marks a response that must not be shown on a later visit.
      shouldDehydrateQuery: query => query.state.data !== undefined && query.options.gcTime !== 0,
    },
  };
}
