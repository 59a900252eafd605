import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl } from 'react-native';

import { useColors } from '@/context/ThemeProvider';
import type { PagedQuery } from '@/hooks/common/useCachedQuery';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';

import { Button } from './Button';
import { Column } from './layout';
import { ScrollBody, usePagePadding } from './Screen';
import { ListSkeleton } from './Skeleton';
import { QueryFallback } from './states';

/** The pull-to-refresh control of a list. It spins only for a refresh that the user asked for. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const { primary } = useColors();

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}

/** The footer of a paged list: a spinner while the next page loads, or Retry after it failed. */
export function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  const retry = useRetry({ refetch: () => loadNextPage(query) });
  return (
    <Column paddingTop="3">
      {query.isFetchingNextPage && <ActivityIndicator color={primary} />}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Button variant="plain" label={t('common.loadMoreRetry')} onPress={retry} />
      )}
    </Column>
  );
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list that loads further pages on scroll, with all of its states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  skeleton = <ListSkeleton />,
}: PagedListProps<Item>) {
  const padding = usePagePadding();
  const refreshControl = useRefreshControl(query.refetch);

  if (!query.data?.length) {
    return (
      <ScrollBody>
        {header}
        {query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollBody>
    );
  }

  return (
    <FlashList
      data={query.data}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}
