import { useActivitySessions } from '../../hooks/useActivity';
import { useBooking } from '../../hooks/useBookings';
import type { RootScreenProps } from '../../navigation/types';
import { getPagedItems } from '../../utils/paging';
import { SessionsFallback } from '../booking/components/SessionsFallback';
import { MoveForm } from './components/MoveForm';

export function MoveBookingScreen({ route }: RootScreenProps<'MoveBooking'>) {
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
    <SessionsFallback
      title="Change session"
      queries={[bookingQuery, sessionsQuery]}
      emptyTitle="No other sessions yet"
      emptyMessage="Your booking stays as it is. New dates will show here as soon as they’re listed."
    />
  );
}
