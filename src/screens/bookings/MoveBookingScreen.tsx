import { ActivityRowsSkeleton } from '../../components/activity/ActivityRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useActivitySessions } from '../../hooks/useActivity';
import { useBooking } from '../../hooks/useBookings';
import type { RootScreenProps } from '../../navigation/types';
import { stateImages } from '../../theme';
import { getPagedItems } from '../../utils/paging';
import { MoveForm } from './components/MoveForm';

export function MoveBookingScreen({ navigation, route }: RootScreenProps<'MoveBooking'>) {
  const bookingQuery = useBooking(route.params.bookingId);
  const sessionsQuery = useActivitySessions(route.params.activityId);
  const booking = bookingQuery.data;
  const otherSessions = getPagedItems(sessionsQuery.data).filter(
    ({ id }) => id !== booking?.sessionId,
  );
  const defaultSession =
    booking &&
    (otherSessions.find(({ seatsLeft }) => seatsLeft >= booking.qty) ?? otherSessions[0]);

  if (booking && defaultSession) {
    return (
      <MoveForm
        booking={booking}
        sessionsQuery={sessionsQuery}
        initialSessionId={defaultSession.id}
      />
    );
  }
  return (
    <Screen title="Change session" scrollable>
      {booking && sessionsQuery.data ? (
        <EmptyState
          image={stateImages.noBookings}
          title="No other sessions yet"
          message="Your booking stays as it is. New dates will show here as soon as they’re listed."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryFallback
          query={booking ? sessionsQuery : bookingQuery}
          skeleton={<ActivityRowsSkeleton />}
        />
      )}
    </Screen>
  );
}
