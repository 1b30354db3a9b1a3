import { advanceClock, bookSeat, createBookableSession } from './support/bookings';
import { expect, test } from './support/fixtures';
import { measureHomeTraffic } from './support/homeTraffic';

const TOKEN_EXPIRY_SECONDS = 16 * 60;

test.beforeEach(async ({ api, signIn }) => {
  const user = await signIn({ displayName: 'Nora' });
  await bookSeat(api, user, (await createBookableSession(api)).sessionId);
});

test('a signed-in launch has at most three requests in flight', async ({ apiServer, page }) => {
  const { peakRequestCount } = await measureHomeTraffic(page, apiServer.url);

  expect(peakRequestCount).toBeLessThanOrEqual(3);
});

test('a token refresh at launch adds no fourth request', async ({ api, apiServer, page }) => {
  await advanceClock(api, TOKEN_EXPIRY_SECONDS);

  const { peakRequestCount } = await measureHomeTraffic(page, apiServer.url);

  expect(peakRequestCount).toBeLessThanOrEqual(3);
});
