import type { APIRequestContext, Page } from '@playwright/test';

import type { BookingDetail, SessionSummary } from '../../src/api';
import type { ApiUser } from './apiUsers';

export const HOLD_EXPIRY_SECONDS = 15 * 60 + 1;

export interface TestSession {
  activityId: string;
  sessionId: string;
}

/** Creates "Clay Club", by a provider with an owner, with one session in two days. */
export async function createBookableSession(
  api: APIRequestContext,
  { capacity = 2, priceCents = 1200 } = {},
): Promise<TestSession> {
  const { provider } = await (await api.post('/dev/providers', { data: {} })).json();
  const activity = { title: 'Clay Club', providerId: provider.id, priceCents };
  const [{ id: activityId }] = await (
    await api.post('/dev/activities', { data: [activity] })
  ).json();
  const session = await api.post('/dev/sessions', { data: { activityId, capacity } });
  return { activityId, sessionId: (await session.json()).id };
}

export async function getSessions(
  api: APIRequestContext,
  activityId: string,
): Promise<SessionSummary[]> {
  return (await (await api.get(`/activities/${activityId}/sessions`)).json()).items;
}

export async function getLatestBooking(
  api: APIRequestContext,
  { headers }: ApiUser,
): Promise<BookingDetail> {
  return (await (await api.get('/bookings', { headers })).json()).items[0];
}

/** Holds one seat; a free one is confirmed at once. */
export async function holdSeat(
  api: APIRequestContext,
  { headers }: ApiUser,
  sessionId: string,
): Promise<BookingDetail> {
  return (await api.post('/bookings', { headers, data: { sessionId, qty: 1 } })).json();
}

export async function approveOrder(api: APIRequestContext, booking: BookingDetail): Promise<void> {
  await api.post(`/dev/paypal/orders/${booking.paymentOrderId}/approve`);
}

export async function bookSeat(
  api: APIRequestContext,
  user: ApiUser,
  sessionId: string,
): Promise<BookingDetail> {
  const booking = await holdSeat(api, user, sessionId);
  await approveOrder(api, booking);
  return (await api.post(`/bookings/${booking.id}/capture`, { headers: user.headers })).json();
}

export async function advanceClock(api: APIRequestContext, seconds: number): Promise<void> {
  await api.post('/dev/clock/advance', { data: { seconds } });
}

export async function openBookingScreen(page: Page, activityId: string): Promise<void> {
  await page.goto(`/links/activities/${activityId}`);
  await page.getByRole('button', { name: 'Book', exact: true }).click();
}

/** Presses the button and returns the window with FakePayPal's approval page. */
export async function openPayPal(page: Page, buttonName = 'Pay with PayPal'): Promise<Page> {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: 'Approve' }).waitFor();
  return popup;
}

export async function answerPayPal(popup: Page, buttonName: 'Approve' | 'Cancel'): Promise<void> {
  await popup.getByRole('button', { name: buttonName }).click({ noWaitAfter: true });
}

export async function declineNotifications(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Not now' }).click();
}
