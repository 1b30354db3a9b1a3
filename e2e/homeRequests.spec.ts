import type { Page } from '@playwright/test';

import { advanceClock, bookSeat, createBookableSession } from './support/bookings';
import { expect, test } from './support/fixtures';

/** Long enough that requests which the app sends together overlap. */
const RESPONSE_DELAY_MS = 150;
const TOKEN_EXPIRY_SECONDS = 16 * 60;

/** Launches the app, and returns the largest number of API requests that were in flight. */
async function measurePeakRequestCount(page: Page, apiUrl: string): Promise<number> {
  let activeCount = 0;
  let peakCount = 0;
  await page.route(
    (url) => url.origin === apiUrl && !url.pathname.startsWith('/media/'),
    async (route) => {
      activeCount += 1;
      peakCount = Math.max(peakCount, activeCount);
      await page.waitForTimeout(RESPONSE_DELAY_MS);
      activeCount -= 1;
      await route.continue();
    },
  );
  await page.goto('/');
  await page.getByRole('button', { name: /^Clay Club,.*Indoor/ }).waitFor();
  await page.waitForLoadState('networkidle');
  // Otherwise a late request's handler is still waiting when the page closes, and throws.
  await page.unrouteAll({ behavior: 'wait' });
  return peakCount;
}

test.beforeEach(async ({ api, signIn }) => {
  const user = await signIn({ displayName: 'Nora' });
  await bookSeat(api, user, (await createBookableSession(api)).sessionId);
});

test('a signed-in launch has at most three requests in flight', async ({ apiServer, page }) => {
  expect(await measurePeakRequestCount(page, apiServer.url)).toBeLessThanOrEqual(3);
});

test('a token refresh at launch adds no fourth request', async ({ api, apiServer, page }) => {
  await advanceClock(api, TOKEN_EXPIRY_SECONDS);

  expect(await measurePeakRequestCount(page, apiServer.url)).toBeLessThanOrEqual(3);
});
