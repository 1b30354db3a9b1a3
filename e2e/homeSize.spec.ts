import { NORA } from './support/accounts';
import { expect, test } from './support/fixtures';
import { measureHomeTraffic } from './support/homeTraffic';

// The seed has campaigns, lists and ideas, so Home shows every kind of photo.
test.use({ isSeeded: true });

test('Home downloads under 1 MB with its photos', async ({ apiServer, page, signIn }) => {
  await signIn(NORA);

  const { byteCount } = await measureHomeTraffic(page, apiServer.url);

  expect(byteCount).toBeLessThan(1_000_000);
});
