import { fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { BookingDetail } from '../../api';
import { addCalendarEvent } from '../../services/calendar';
import { buildUser } from '../../testing/accountBuilders';
import { buildBooking, buildHold } from '../../testing/bookingBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { BookingDetailScreen } from './BookingDetailScreen';

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));

async function renderDetail(booking: BookingDetail) {
  mockApi.onGet(matchPath('/bookings/booking-1')).reply(200, booking);
  const result = await renderScreen(BookingDetailScreen, {
    user: buildUser(),
    params: { bookingId: 'booking-1' },
    services: { addCalendarEvent },
  });
  await screen.findByText(booking.activity.title);
  return result;
}

async function confirmCancellation() {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel booking' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, cancel it' }));
}

test('the countdown ignores the difference between the phone’s clock and the server’s', async () => {
  await renderDetail(buildHold({ holdExpiresAt: '2001-01-01T00:00:00Z', holdSecondsLeft: 779 }));

  expect(screen.getByText(/^Seats held 12:\d\d$/)).toBeOnTheScreen();
});

test('Add to calendar opens the system editor in the venue’s time zone', async () => {
  await renderDetail(buildBooking());

  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Little Dino Diggers',
      startDate: new Date('2099-03-24T01:00:00Z'),
      timeZone: 'Asia/Tokyo',
    }),
  );
});

test('a cancellation shows the refund’s progress', async () => {
  const cancelledBooking = buildBooking({
    status: 'cancelled',
    refundStatus: 'pending',
    cancellableUntil: null,
  });
  mockApi.onPost(matchPath('/bookings/booking-1/cancel')).reply(200, cancelledBooking);
  await renderDetail(buildBooking());

  await confirmCancellation();

  expect(await screen.findByText('Refund in progress')).toBeOnTheScreen();
});

test('a refused cancellation says why', async () => {
  mockApi
    .onPost(matchPath('/bookings/booking-1/cancel'))
    .reply(409, { code: 'cancellation_closed', message: 'started' });
  await renderDetail(buildBooking());

  await confirmCancellation();

  expect(await screen.findByText(/can no longer be canceled/)).toBeOnTheScreen();
});

test('a finished visit leads to the review composer', async () => {
  const booking = buildBooking({ endsAt: '2020-01-18T11:30:00-06:00', cancellableUntil: null });
  const { onNavigate } = await renderDetail(booking);

  fireEvent.press(screen.getByRole('button', { name: 'Write a review' }));

  expect(onNavigate).toHaveBeenCalledWith('ReviewComposer', { activityId: booking.activity.id });
});

test('a failed booking can be booked again', async () => {
  const booking = buildBooking({ status: 'failed', cancellableUntil: null });
  const { onNavigate } = await renderDetail(booking);

  fireEvent.press(screen.getByRole('button', { name: 'Book again' }));

  expect(onNavigate).toHaveBeenCalledWith('Booking', { activityId: booking.activity.id });
});
