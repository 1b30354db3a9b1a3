import { usePrefetchUpcomingBookings } from '../hooks/useBookings';
import { useResumePayments } from '../hooks/useCheckout';
import { BookingScreen } from '../screens/booking/BookingScreen';
import { PaymentScreen } from '../screens/booking/PaymentScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { MoveBookingScreen } from '../screens/bookings/MoveBookingScreen';
import { Stack } from './Stack';

export type BookingParamList = {
  Booking: { activityId: string; sessionId?: string; childIds?: string[]; qty?: number };
  /** With `approvalUrl`, the screen opens PayPal before it asks the server for the result. */
  Payment: { bookingId: string; approvalUrl?: string | null };
  BookingDetail: { bookingId: string };
  MoveBooking: { bookingId: string; activityId: string };
};

// With `getId`, the return link that Android also delivers to the navigator reuses the open screen.
export const bookingScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Booking"
      component={BookingScreen}
      getId={({ params }) => params.activityId}
    />
    <Stack.Screen
      name="Payment"
      component={PaymentScreen}
      getId={({ params }) => params.bookingId}
    />
    <Stack.Screen
      name="BookingDetail"
      component={BookingDetailScreen}
      getId={({ params }) => params.bookingId}
    />
    <Stack.Screen name="MoveBooking" component={MoveBookingScreen} />
  </Stack.Group>
);

/** Render once the navigator is ready, and only for a signed-in user. */
export function BookingSync() {
  useResumePayments();
  usePrefetchUpcomingBookings();

  return null;
}
