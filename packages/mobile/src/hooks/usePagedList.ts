// Loads a paginated endpoint page by page, from its generated query options.
import {
  useInfiniteQuery,
  type QueryFunction,
  type QueryFunctionContext,
} from '@tanstack/react-query';

interface Page {
  results: unknown[];
  nextOffset: number | null;
}

type ListQueryKey = [{ query?: unknown }];

interface ListOptions<ListPage, Key extends ListQueryKey> {
  queryKey: Key;
  queryFn?: QueryFunction<ListPage, Key>;
}

interface PagingOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Keeps the previous rows on screen while a changed filter or search text loads. */
  keepsPreviousRows?: boolean;
}

/** Example: `usePagedList(listNotificationsOptions())`. The result fits `PaginatedList`. */
export function usePagedList<ListPage extends Page, Key extends ListQueryKey>(
  { queryKey: [listKey], queryFn }: ListOptions<ListPage, Key>,
  { keepsPreviousRows = false, ...options }: PagingOptions = {},
) {
  return useInfiniteQuery({
    ...options,
    queryKey: [{ ...listKey, _infinite: true }],
    queryFn: ({ pageParam, signal }) => {
      // A generated query function reads its request parameters from the query key.
      const pageKey = [{ ...listKey, query: { ...(listKey.query as object), offset: pageParam } }];
      return queryFn!({ queryKey: pageKey, signal } as unknown as QueryFunctionContext<Key>);
    },
    initialPageParam: 0,
    getNextPageParam: lastPage => lastPage.nextOffset,
    placeholderData: keepsPreviousRows ? previousData => previousData : undefined,
  });
}
