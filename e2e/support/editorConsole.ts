import type { APIRequestContext, Page } from '@playwright/test';

import type { ReportTargetType } from '../../src/api';
import { createFamily, openTab, type UserOptions } from './accounts';
import { getButton } from './activityEditor';
import { bookSeat, createBookableSession } from './bookings';

export const EDITOR: UserOptions = {
  email: 'editor@example.com',
  displayName: 'Jo Park',
  role: 'editor',
};

/** The signed-in user must be an editor. */
export async function openConsole(page: Page, section?: 'Lists' | 'Campaigns'): Promise<void> {
  await page.goto('/');
  await openTab(page, 'Profile');
  await getButton(page, /^Editor Console/).click();
  if (section) {
    await page.getByRole('radio', { name: section }).click();
  }
}

export async function openTool(page: Page, title: string): Promise<void> {
  await getButton(page, /^More tools/).click();
  await getButton(page, new RegExp(`^${title}`)).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** The picker must be open; it is closed afterwards. */
export async function pickActivities(page: Page, titles: string[]): Promise<void> {
  for (const title of titles) {
    await page.getByRole('dialog').getByRole('button', { name: title }).click();
  }
  await getButton(page, /^Done · /).click();
}

export async function fileReports(
  api: APIRequestContext,
  targetType: ReportTargetType,
  targetId: string,
  reportCount = 1,
): Promise<void> {
  for (let reportIndex = 0; reportIndex < reportCount; reportIndex += 1) {
    const { headers } = await createFamily(api, 'Reporter');
    await api.post('/reports', { headers, data: { targetType, targetId, reason: 'Spam' } });
  }
}

/** Books "Clay Club" and cancels it while PayPal declines the refund. */
export async function createFailedRefund(api: APIRequestContext) {
  const family = await createFamily(api);
  const { sessionId } = await createBookableSession(api);
  const booking = await bookSeat(api, family, sessionId);
  await api.post('/dev/paypal/faults', { data: { operation: 'refund', fault: 'declined' } });
  await api.post(`/bookings/${booking.id}/cancel`, { headers: family.headers });
  return booking;
}
