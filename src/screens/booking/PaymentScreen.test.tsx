import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { buildUser } from '../../testing/accountBuilders';
import { buildBooking, buildHold } from '../../testing/bookingBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { PaymentScreen } from './PaymentScreen';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
}));

const CAPTURE_PATH = matchPath('/bookings/booking-1/capture');
const APPROVAL_URL = 'https://paypal.test/approve';

function renderPayment(approvalUrl?: string) {
  return renderScreen(PaymentScreen, {
    user: buildUser(),
    params: { bookingId: 'booking-1', approvalUrl },
  });
}

test('an approval that the browser reports as dismiss is confirmed', async () => {
  mockApi.onPost(CAPTURE_PATH).reply(200, buildBooking());

  await renderPayment(APPROVAL_URL);

  expect(await screen.findByText('You’re booked!')).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(APPROVAL_URL, 'puddlehop://links/bookings');
});

test('a browser that fails to open leads to a retry', async () => {
  jest.mocked(openAuthSessionAsync).mockRejectedValueOnce(new Error('no browser'));
  mockApi.onPost(CAPTURE_PATH).reply(200, buildHold());

  await renderPayment(APPROVAL_URL);

  expect(await screen.findByRole('button', { name: 'Try again with PayPal' })).toBeEnabled();
});

test('a failed capture request withdraws an earlier "not charged"', async () => {
  mockApi.onPost(CAPTURE_PATH).replyOnce(200, buildHold());
  mockApi.onPost(CAPTURE_PATH).networkError();
  const { queryClient } = await renderPayment();
  await screen.findByText(/not charged/);

  void queryClient.refetchQueries({ queryKey: ['paymentResult'] });

  expect(await screen.findByText(/can’t reach Puddlehop/)).toBeOnTheScreen();
  expect(screen.queryByText(/not charged/)).toBeNull();
});

test('an unresolved capture is repeated until its outcome is known', async () => {
  mockApi.onPost(CAPTURE_PATH).replyOnce(200, buildHold({ paymentProgress: 'checking' }));
  mockApi.onPost(CAPTURE_PATH).reply(200, buildBooking());

  await renderPayment();

  expect(await screen.findByText('You’re booked!')).toBeOnTheScreen();
}, 20_000);

test('a failed booking that was charged promises a refund', async () => {
  const booking = buildBooking({
    status: 'failed',
    failureReason: 'paymentMismatch',
    refundStatus: 'pending',
  });
  mockApi.onPost(CAPTURE_PATH).reply(200, booking);

  await renderPayment();

  expect(await screen.findByText(/will be refunded in full/)).toBeOnTheScreen();
  expect(screen.queryByText(/not charged/)).toBeNull();
});

test('a retry of a payment that was approved meanwhile skips PayPal', async () => {
  mockApi.onPost(CAPTURE_PATH).replyOnce(200, buildHold());
  mockApi.onPost(CAPTURE_PATH).reply(200, buildBooking());
  const { onNavigate } = await renderPayment();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again with PayPal' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Payment', {
      bookingId: 'booking-1',
      approvalUrl: null,
    }),
  );
});
