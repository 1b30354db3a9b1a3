import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActivityCard as Activity } from '../../../api';
import { ActivityCard, ActivityCardsSkeleton } from '../../../components/activity/ActivityCard';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback, type QueryState, StaleDataNotice } from '../../../components/QueryView';
import { RemovedState } from '../../../components/RemovedState';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing, stateImages } from '../../../theme';
import { isNotFoundError } from '../../../utils/errorMessages';

interface Collection {
  description: string;
  activities: Activity[];
}

interface CollectionListProps<Data> {
  query: QueryState<Data>;
  removedTitle: string;
  renderHeading: (collection: Data) => ReactNode;
}

/** The body that a best-of list and a campaign share. */
export function CollectionList<Data extends Collection>({
  query,
  removedTitle,
  renderHeading,
}: CollectionListProps<Data>) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const isRemoved = isNotFoundError(query.error);
  const collection = isRemoved ? undefined : query.data;
  const fallback = isRemoved ? (
    <RemovedState title={removedTitle} />
  ) : (
    <QueryFallback query={query} skeleton={<ActivityCardsSkeleton />} />
  );

  return (
    <FlashList
      data={collection?.activities ?? []}
      keyExtractor={(activity) => activity.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ActivityCard activity={item} />
        </View>
      )}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.sm,
      }}
      ListHeaderComponent={
        collection && (
          <View style={styles.header}>
            {renderHeading(collection)}
            {collection.description ? (
              <Text color="textSecondary">{collection.description}</Text>
            ) : null}
            <StaleDataNotice query={query} />
          </View>
        )
      }
      ListEmptyComponent={
        collection ? (
          <EmptyState
            image={stateImages.noActivities}
            title="Nothing here just now"
            message="New ideas are on their way. Check back soon."
          />
        ) : (
          fallback
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  item: { paddingBottom: spacing.lg },
});
