import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView, StaleDataNotice } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useRoster } from '../../hooks/useRoster';
import type { RootScreenProps } from '../../navigation/types';
import { radii, stateImages } from '../../theme';
import { isNotFoundError } from '../../utils/errorMessages';
import { RosterList } from './RosterList';
import { type RosterSheetName, RosterSheets } from './RosterSheets';

export function RosterScreen({ navigation, route }: RootScreenProps<'Roster'>) {
  const rosterQuery = useRoster(route.params.sessionId);
  const [sheetName, setSheetName] = useState<RosterSheetName>();
  const [selectedBookingId, setSelectedBookingId] = useState<string>();
  const roster = isNotFoundError(rosterQuery.error) ? undefined : rosterQuery.data;

  function showSheet(name: RosterSheetName | undefined) {
    setSheetName(name);
    if (name === 'cancellation') {
      // The confirmation states the refunds, so it needs the latest bookings.
      void rosterQuery.refetch();
    }
  }

  function showFamily(bookingId: string) {
    setSelectedBookingId(bookingId);
    showSheet('family');
  }

  return (
    <Screen
      title="Session roster"
      scrollable={!roster}
      actions={
        roster && (
          <IconButton
            icon="dots-horizontal"
            label="Session actions"
            onPress={() => showSheet('actions')}
          />
        )
      }
      footer={
        roster?.entries.some((entry) => entry.family) && (
          <Button
            label="Message all families"
            icon="message-outline"
            variant="tinted"
            onPress={() => showSheet('sessionMessage')}
          />
        )
      }
    >
      <QueryView
        query={rosterQuery}
        skeleton={<RosterSkeleton />}
        notFoundState={
          <EmptyState
            image={stateImages.noBookings}
            title="This session is off the schedule"
            message="It has been canceled or removed."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        }
      >
        {(data) => (
          <>
            <RosterList
              roster={data}
              notice={<StaleDataNotice query={rosterQuery} offlineMessage="Connect to check in." />}
              onRefresh={rosterQuery.refetch}
              onSelectBooking={showFamily}
            />
            <RosterSheets
              roster={data}
              sheetName={sheetName}
              selectedBookingId={selectedBookingId}
              onChange={showSheet}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RosterSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={140} radius={radii.card} />
        <Skeleton width="35%" height={24} />
      </SkeletonGroup>
      <ListSkeleton />
    </>
  );
}
