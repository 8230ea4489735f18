// Creates an account's React Query client, and invalidates queries by topic.
import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';

import { QUERY_CACHE_MAX_AGE_MS, QUERY_STALE_TIME_MS } from '../config/timeouts';
import { ApiError, parseApiError } from './apiError';
import { isNetworkConnected } from './connectivity';
import { showErrorToast } from './errorMessages';

declare module '@tanstack/react-query' {
  interface Register {
    /** The generated mutations carry their operation's OpenAPI tags. */
    mutationMeta: { topics?: readonly string[] };
  }
}

export function hasAnyTopic(query: Query, topics: readonly string[]): boolean {
  const [key] = query.queryKey as [{ tags?: readonly string[] }];
  return key.tags?.some(tag => topics.includes(tag)) ?? false;
}

/** Refetches the mounted queries that match `predicate`, and marks the others stale. */
export function invalidateMatchingQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean = () => true,
): Promise<void> {
  // `invalidateQueries` keeps a query's first request, whose response may predate the change.
  void queryClient.cancelQueries({
    type: 'active',
    predicate: query => query.state.data === undefined && predicate(query),
  });
  return queryClient.invalidateQueries({ predicate });
}

export function invalidateTopics(queryClient: QueryClient, topics: readonly string[]): void {
  void invalidateMatchingQueries(queryClient, query => hasAnyTopic(query, topics));
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      onMutate: () => {
        if (!isNetworkConnected()) {
          throw new ApiError('no_connection', 'Mutation blocked: the device has no network.');
        }
      },
      onSettled: (_data, error, _variables, _context, mutation) => {
        // A conflict means that the cached state is out of date, as a success does.
        if (error === null || parseApiError(error).status === 409) {
          invalidateTopics(queryClient, mutation.meta?.topics ?? []);
        }
      },
    }),
    defaultOptions: {
      // With 'always', a request fails instead of pausing, so no screen waits without end.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: QUERY_STALE_TIME_MS,
        gcTime: QUERY_CACHE_MAX_AGE_MS,
        retry: (failureCount, error) =>
          failureCount === 0 && (parseApiError(error).status ?? 0) >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0, onError: showErrorToast },
    },
  });
  return queryClient;
}
