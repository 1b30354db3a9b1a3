import type { APIRequestContext, Page } from '@playwright/test';

import type { BookingDetail } from '../../src/api';
import type { TestUser } from './accounts';
import { createFamily } from './accounts';
import { approveOrder } from './bookings';
import { pressButton } from './buttons';
import { openDashboard } from './providers';

type FamilyHeaders = TestUser['headers'];

export interface ProviderSession {
  email: string;
  sessionId: string;
}

/** Creates an unverified provider whose only session, in two days, costs $12 a seat. */
export async function createProviderSession(
  api: APIRequestContext,
  title = 'Clay Club',
): Promise<ProviderSession> {
  const email = `${crypto.randomUUID()}@example.com`;
  const { provider } = await (await api.post('/dev/providers', { data: { email } })).json();
  const data = [{ title, providerId: provider.id, priceCents: 1200 }];
  const [activity] = await (await api.post('/dev/activities', { data })).json();
  const session = await api.post('/dev/sessions', { data: { activityId: activity.id } });
  return { email, sessionId: (await session.json()).id };
}

/** Pays for two seats as a new family. */
export async function addPayingFamily(
  api: APIRequestContext,
  sessionId: string,
  displayName: string,
  note = '',
): Promise<{ headers: FamilyHeaders; bookingPath: string }> {
  const { headers } = await createFamily(api, displayName);
  const data = { sessionId, qty: 2, phone: '(312) 555-0142', note };
  const booking: BookingDetail = await (await api.post('/bookings', { headers, data })).json();
  const bookingPath = `/bookings/${booking.id}`;
  await approveOrder(api, booking);
  await api.post(`${bookingPath}/capture`, { headers });
  return { headers, bookingPath };
}

/** Launches the app as `email`, and opens the first session on the dashboard. */
export async function openRoster(
  api: APIRequestContext,
  page: Page,
  email: string,
): Promise<TestUser> {
  const user = await openDashboard(api, page, email);
  await page
    .getByRole('button', { name: /seats booked$/ })
    .first()
    .click();
  return user;
}

/** Goes from the roster to the dialog that confirms the cancellation. */
export async function requestCancellation(page: Page, reason: string): Promise<void> {
  await pressButton(page, 'Session actions');
  await pressButton(page, 'Cancel session');
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await pressButton(page, 'Continue');
}
