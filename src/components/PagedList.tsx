import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing, useTheme } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { getPagedItems, type Page } from '../utils/paging';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';
import { QueryFallback, StaleDataNotice } from './QueryView';
import { ListSkeleton } from './Skeleton';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onScroll' | 'ItemSeparatorComponent' | 'numColumns' | 'testID'
> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the items and stays in every state. */
  header?: ReactNode;
  offlineMessage?: string;
  /** For a tall `header` that places its own `StaleDataNotice` within view. */
  hideStaleNotice?: boolean;
  /** Replaces the refetch of `query` on pull to refresh and on Retry. */
  onRefresh?: () => Promise<unknown>;
}

/** An infinite list with the screen gutter and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton = <ListSkeleton />,
  header,
  offlineMessage,
  hideStaleNotice,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => getPagedItems(query.data), [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      // Without cancelRefetch, a repeated end event joins the request in flight.
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.xxl,
      }}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {!hideStaleNotice && <StaleDataNotice query={query} offlineMessage={offlineMessage} />}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View>
          {query.data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={skeleton} onRetry={onRefresh} />
          )}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

function ItemGap() {
  return <View style={styles.itemGap} />;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { colors } = useTheme();

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isPaused && <OfflineNotice message="More will load when you’re connected again." />}
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      )}
      {query.isFetchNextPageError && query.fetchStatus === 'idle' && (
        <Notice
          tone="error"
          title="Couldn’t load more"
          message={getErrorMessage(query.error)}
          action={{ label: 'Retry', onPress: () => query.fetchNextPage({ cancelRefetch: false }) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header ends in an empty view, so this gap also separates its content from the first item.
  header: { gap: spacing.md, paddingTop: spacing.sm },
  itemGap: { height: spacing.lg },
  footer: { minHeight: 64, justifyContent: 'center', paddingTop: spacing.lg },
});
