import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback, type QueryState } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { radii, spacing, stateImages } from '../../../theme';

interface SessionsFallbackProps {
  title: string;
  /** The first one without data decides the state; with all loaded, there is no session to pick. */
  queries: QueryState[];
  emptyTitle: string;
  emptyMessage: string;
}

/** The screen in place of a form with a `SessionPicker`: loading, offline, failed or empty. */
export function SessionsFallback({
  title,
  queries,
  emptyTitle,
  emptyMessage,
}: SessionsFallbackProps) {
  const navigation = useNavigation();
  const unloadedQuery = queries.find(({ data }) => !data);

  return (
    <Screen title={title} scrollable>
      {unloadedQuery ? (
        <QueryFallback query={unloadedQuery} skeleton={<SessionsSkeleton />} />
      ) : (
        <EmptyState image={stateImages.noBookings} title={emptyTitle} message={emptyMessage}>
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}

function SessionsSkeleton() {
  return (
    <>
      <ActivityRowsSkeleton rowCount={1} />
      <SkeletonGroup style={styles.days}>
        {Array.from({ length: 5 }, (_, dayIndex) => (
          <Skeleton key={dayIndex} height={74} radius={radii.tile} style={styles.day} />
        ))}
      </SkeletonGroup>
      <SkeletonGroup>
        <Skeleton width="40%" height={56} radius={radii.tile} />
        <Skeleton height={160} radius={radii.card} />
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 1 },
});
