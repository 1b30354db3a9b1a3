import { FlatList, StyleSheet } from 'react-native';

import type { SessionSummary } from '../../../api';
import { Notice } from '../../../components/Notice';
import type { PagedQuery } from '../../../components/PagedList';
import { QueryFallback } from '../../../components/QueryView';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useAutoLoadPages } from '../../../hooks/useAutoLoadPages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { radii, spacing } from '../../../theme';
import { getPagedItems } from '../../../utils/paging';
import { getVenueDate } from '../../../utils/venueTime';
import { SessionTile } from './SessionTile';

interface SessionListProps {
  query: PagedQuery<SessionSummary>;
  activityId: string;
  isBookable?: boolean;
  /** Omits the sessions before this venue date. */
  fromDate?: string;
}

export function loadLaterSessions(query: PagedQuery<SessionSummary>): void {
  if (query.hasNextPage) {
    void query.fetchNextPage({ cancelRefetch: false });
  }
}

export function SessionList({ query, activityId, isBookable, fromDate = '' }: SessionListProps) {
  const requireSignIn = useRequireSignIn();
  const canBook = useIsOnline() && isBookable;
  const sessions = getPagedItems(query.data).filter(
    ({ startsAt }) => getVenueDate(startsAt) >= fromDate,
  );
  const needsNextPage = sessions.length === 0 && query.hasNextPage && !query.isError;
  useAutoLoadPages(query, needsNextPage);

  function renderSession(session: SessionSummary) {
    const params = { activityId, sessionId: session.id };
    const openBooking = () => requireSignIn({ name: 'Booking', params });
    return <SessionTile session={session} onPress={canBook ? openBooking : undefined} />;
  }

  if (!query.data || needsNextPage) {
    return <QueryFallback query={query} skeleton={<SessionListSkeleton />} compact />;
  }
  return (
    <>
      <FlatList
        horizontal
        aria-label="Upcoming sessions"
        data={sessions}
        renderItem={({ item }) => renderSession(item)}
        onEndReached={() => loadLaterSessions(query)}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <LaterDatesError query={query} />
    </>
  );
}

export function LaterDatesError({ query }: Pick<SessionListProps, 'query'>) {
  return query.isFetchNextPageError ? (
    <Notice
      tone="error"
      message="Couldn’t load later dates."
      action={{ label: 'Retry', onPress: () => loadLaterSessions(query) }}
    />
  ) : null;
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
