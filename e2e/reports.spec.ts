import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { postMessage, startConversation } from './support/messages';
import { createActivity } from './support/reviews';

const CONFIRMATION = 'Thank you. Our editors will take a look.';
const LONG_PRESS_MS = 1000;

test('a received message can be reported', async ({ api, openSecondDevice, page, signIn }) => {
  const sender = await signIn({ displayName: 'Dan' }, await openSecondDevice());
  const conversationId = await startConversation(api, sender, await signIn());
  await postMessage(api, sender, conversationId, 'Cheap watches');
  await page.goto(`/links/conversations/${conversationId}`);

  await page.getByRole('button', { name: 'Dan: Cheap watches' }).click({ delay: LONG_PRESS_MS });
  await pressButton(page, 'Report this message');
  await pressButton(page, 'Spam or scam');
  await pressButton(page, 'Send report');

  await expect(page.getByText(CONFIRMATION)).toBeVisible();
});

test('an activity can be reported', async ({ api, page, signIn }) => {
  await signIn();
  await page.goto(`/links/activities/${await createActivity(api)}`);

  await pressButton(page, 'Report this activity');
  await pressButton(page, 'Wrong details');
  await pressButton(page, 'Send report');

  await expect(page.getByText(CONFIRMATION)).toBeVisible();
});
