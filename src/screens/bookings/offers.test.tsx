import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { BookingDetail } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { buildActivityDetail } from '../../testing/activityBuilders';
import { buildHold, buildOffer } from '../../testing/bookingBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { BookingDetailScreen } from './BookingDetailScreen';

function renderBooking(booking: BookingDetail) {
  mockApi.onGet(matchPath('/bookings/booking-1')).reply(200, booking);
  return renderScreen(BookingDetailScreen, {
    user: buildUser(),
    params: { bookingId: 'booking-1' },
  });
}

test('opening an offer neither accepts nor captures it', async () => {
  await renderBooking(buildOffer());

  await screen.findByText(/^Offer ends in [12]:\d\d:\d\d$/);

  expect(mockApi.history.post).toHaveLength(0);
});

test('an offer for a pregnancy-only class asks for no children', async () => {
  mockApi
    .onGet(matchPath('/activities/activity-1'))
    .reply(200, buildActivityDetail({ participants: ['pregnancy'] }));

  await renderBooking(buildOffer());

  await screen.findByText('It’s your turn');
  await waitFor(() => expect(screen.queryByText('Who is coming?')).toBeNull());
});

test('accepting a paid offer continues to PayPal', async () => {
  const hold = buildHold({ isWaitlistOffer: true });
  mockApi.onPost(matchPath('/bookings/booking-1/accept')).reply(200, hold);
  const { onNavigate } = await renderBooking(buildOffer());

  fireEvent.press(await screen.findByRole('button', { name: 'Pay with PayPal' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Payment', {
      bookingId: hold.id,
      approvalUrl: hold.approvalUrl,
    }),
  );
});

test('an expired offer is not described as a failed booking', async () => {
  const offer = buildOffer({
    status: 'failed',
    failureReason: 'holdExpired',
    paymentProgress: 'notCharged',
    isOpenOffer: false,
  });

  await renderBooking(offer);

  expect(await screen.findByText('This offer has ended')).toBeOnTheScreen();
});
