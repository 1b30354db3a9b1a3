import { FlatList, StyleSheet } from 'react-native';

import type { SessionSummary } from '../../../api';
import { Notice } from '../../../components/Notice';
import type { PagedQuery } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme';
import { getPagedItems } from '../../../utils/paging';
import { SessionTile } from './SessionTile';

interface SessionListProps {
  query: PagedQuery<SessionSummary>;
}

export function SessionList({ query }: SessionListProps) {
  function loadNextPage() {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <QueryView query={query} skeleton={<SessionListSkeleton />} compact>
      {(data) => (
        <>
          <FlatList
            horizontal
            aria-label="Upcoming sessions"
            data={getPagedItems(data)}
            renderItem={({ item }) => <SessionTile session={item} />}
            onEndReached={loadNextPage}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
          />
          {query.isFetchNextPageError && (
            <Notice
              tone="error"
              message="Couldn’t load later dates."
              action={{ label: 'Retry', onPress: loadNextPage }}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function SessionListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={74} radius={radii.tile} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
