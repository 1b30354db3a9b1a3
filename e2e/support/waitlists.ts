import type { APIRequestContext } from '@playwright/test';
import { addDays } from 'date-fns';

import type { BookingDetail } from '../../src/api';
import { type ApiUser, createApiUser } from './apiUsers';
import { advanceClock, holdSeat, type TestSession } from './bookings';

type Headers = ApiUser['headers'];

interface SessionOptions {
  title?: string;
  capacity?: number;
  priceCents?: number;
  ageMinMonths?: number;
  ageMaxMonths?: number;
}

/** Around noon in Chicago, so that a test does not depend on the hour at which it runs. */
export function getMidday(dayOffset: number): string {
  return `${addDays(new Date(), dayOffset).toISOString().slice(0, 10)}T18:00:00Z`;
}

/** Creates a provider's activity with one session, at midday in three days. */
export async function createMiddaySession(
  api: APIRequestContext,
  { title = 'Clay Club', capacity = 1, priceCents = 1200, ...ages }: SessionOptions = {},
): Promise<TestSession & { ownerHeaders: Headers }> {
  const email = `${crypto.randomUUID()}@example.com`;
  const { provider } = await (await api.post('/dev/providers', { data: { email } })).json();
  const data = [{ title, providerId: provider.id, priceCents, ...ages }];
  const [{ id: activityId }] = await (await api.post('/dev/activities', { data })).json();
  const session = { activityId, capacity, startsAt: getMidday(3) };
  const { id: sessionId } = await (await api.post('/dev/sessions', { data: session })).json();
  const owner = await createApiUser(api, undefined, email);
  return { activityId, sessionId, ownerHeaders: owner.headers };
}

/** Takes a seat as another family. The returned function frees it and runs the offer job. */
export async function occupySeat(
  api: APIRequestContext,
  sessionId: string,
): Promise<() => Promise<void>> {
  const { headers } = await createApiUser(api);
  const booking: BookingDetail = await holdSeat(api, { headers }, sessionId);
  return async () => {
    await api.post(`/bookings/${booking.id}/cancel`, { headers });
    await advanceClock(api, 1);
  };
}

export async function joinWaitlist(
  api: APIRequestContext,
  { headers }: ApiUser,
  sessionId: string,
): Promise<void> {
  await api.post(`/sessions/${sessionId}/waitlist`, { headers, data: { qty: 1 } });
}
