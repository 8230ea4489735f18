// A virtualized list over an infinite query, with pull to refresh and every loading state.

import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { t } from '../../strings';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Column } from './Layout';
import { useRefreshProps } from './Screen';
import { Spinner } from './Spinner';
import { type QueryLike, QueryState } from './States';

interface InfiniteQueryLike<Item> extends QueryLike<{ pages: { results: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PaginatedListProps<Item> {
  query: InfiniteQueryLike<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string | number;
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
}

export function PaginatedList<Item>({
  query,
  renderItem,
  getKey,
  header,
  empty,
  skeleton,
}: PaginatedListProps<Item>) {
  const refreshProps = useRefreshProps(query.refetch);
  // Offset pages repeat a row when another row is inserted between two page requests.
  const items = useMemo(() => {
    const rows = query.data?.pages.flatMap(page => page.results) ?? [];
    return [...new Map(rows.map(row => [getKey(row), row])).values()];
  }, [query.data, getKey]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => String(getKey(item))}
      renderItem={({ item, index }) => renderItem(item, index)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <Column style={styles.empty}>
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        </Column>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Button
            label={t('common.states.nextPageError')}
            variant="plain"
            size="small"
            onPress={query.fetchNextPage}
          />
        ) : query.isFetchingNextPage ? (
          <Spinner />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  header: { paddingBottom: spacing.xs },
  empty: { flexGrow: 1 },
});
