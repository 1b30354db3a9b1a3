import type { Page } from '@playwright/test';

import { openTab, signInByEmail, type TestUser } from './support/accounts';
import { createApiUser } from './support/apiUsers';
import { pressButtons } from './support/buttons';
import { createActivity, readStorage, tapNotification, waitUntilStored } from './support/device';
import { test as baseTest, expect } from './support/fixtures';
import {
  getMessageInput,
  getSendButton,
  grantPushPermission,
  interceptSocket,
  postMessage,
  sendMessage,
  startConversation,
} from './support/messages';
import { createPlan, joinPlan } from './support/plans';

interface Chat {
  nora: TestUser;
  priya: TestUser;
  priyaPage: Page;
  conversationId: string;
  path: string;
}

/** Nora is signed in on `page` and Priya on a second device. Neither app is open yet. */
const test = baseTest.extend<{ chat: Chat }>({
  chat: async ({ api, openSecondDevice, page, signIn }, provide) => {
    const priyaPage = await openSecondDevice();
    const nora = await signIn({ displayName: 'Nora' });
    const priya = await signIn({ displayName: 'Priya' }, priyaPage);
    await Promise.all([page, priyaPage].map(grantPushPermission));
    const conversationId = await startConversation(api, nora, priya);
    await postMessage(api, priya, conversationId, 'Any ideas?');
    const path = `/links/conversations/${conversationId}`;
    await provide({ nora, priya, priyaPage, conversationId, path });
  },
});

function getBubbles(page: Page) {
  return page.getByTestId('message-list').getByRole('button', { name: /^\w+: / });
}

test('acceptance check 10: a message with an activity card arrives live, and as a push when the app is closed', async ({
  api,
  chat,
  page,
}) => {
  const { path, priya, priyaPage } = chat;
  await createActivity(api, 'Story Time');
  await Promise.all([page.goto(path), priyaPage.goto(path)]);
  await expect(getBubbles(priyaPage)).toHaveCount(1);

  await page.getByRole('button', { name: 'Attach an activity' }).click();
  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByRole('dialog').getByText('Story Time').click();
  await sendMessage(page, 'This one is lovely');

  await expect(getBubbles(priyaPage).first()).toHaveText('This one is lovely');
  await expect(priyaPage.getByTestId('message-list').getByText('Story Time')).toBeVisible();

  await priyaPage.close();
  await sendMessage(page, 'See you there');

  await expect
    .poll(async () => (await api.get('/dev/pushes', { params: { userId: priya.id } })).json())
    .toMatchObject({ items: [{ body: 'See you there', data: { path } }] });
});

test('a dropped connection loses and repeats no message', async ({ api, chat, page }) => {
  const socket = await interceptSocket(page);
  await page.goto(chat.path);
  await sendMessage(page, 'Before');
  await page.getByText(/^Sent /).waitFor();

  await socket.cut();
  await postMessage(api, chat.priya, chat.conversationId, 'Missed');
  await sendMessage(page, 'During');
  await page.getByText('Sending…').waitFor();
  socket.restore();

  await expect(page.getByText(/^Sent /)).toBeVisible();
  await expect(getBubbles(page)).toHaveText(['During', 'Missed', 'Before', 'Any ideas?']);
});

test('a block stops messages until it is lifted under Profile', async ({ chat, page }) => {
  const { path, priyaPage } = chat;
  await Promise.all([page.goto(path), priyaPage.goto(path)]);

  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await page.getByText('You blocked Priya').waitFor();
  await sendMessage(priyaPage, 'Hello?');

  await expect(priyaPage.getByRole('alert')).toContainText('can’t receive your messages');
  await expect(getBubbles(page)).toHaveText(['Any ideas?']);

  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Privacy and blocking' }).click();
  await page.getByRole('button', { name: 'Unblock Priya' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unblock' }).click();
  await page.getByText('No one is blocked').waitFor();
  await priyaPage.getByRole('button', { name: 'Retry sending' }).click();

  await expect(priyaPage.getByText(/^Sent /)).toBeVisible();
});

test('the badge counts messages until a tapped push opens them', async ({ api, chat, page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Messages, 1 unread' }).waitFor();
  await postMessage(api, chat.priya, chat.conversationId, 'Second');
  await page.getByRole('tab', { name: 'Messages, 2 unread' }).waitFor();

  await tapNotification(page, chat.path);
  await expect(getBubbles(page)).toHaveText(['Second', 'Any ideas?']);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Messages' })).not.toHaveAccessibleName(/unread/);
});

test('scrolling up loads earlier messages', async ({ api, chat, page }) => {
  for (let index = 0; index < 60; index += 1) {
    await postMessage(api, chat.priya, chat.conversationId, `Message ${index}`);
  }
  await page.goto(chat.path);
  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Any ideas?')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('typed text survives going offline and a relaunch', async ({ chat, context, page }) => {
  await page.goto(chat.path);
  await getMessageInput(page).fill('Half a thought');

  await context.setOffline(true);
  await expect(getSendButton(page)).toBeDisabled();
  await context.setOffline(false);
  await waitUntilStored(page, 'Half a thought');
  await page.goto(chat.path);

  await expect(getMessageInput(page)).toHaveValue('Half a thought');
});

test('signing out removes typed text', async ({ chat, page }) => {
  await page.goto(chat.path);
  await getMessageInput(page).fill('Half a thought');
  await page.getByRole('button', { name: 'Back' }).click();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => readStorage(page)).not.toContain('Half a thought');
});

test('an activity can be sent to a plan member', async ({
  api,
  openSecondDevice,
  page,
  signIn,
}) => {
  const nora = await signIn({ displayName: 'Nora' });
  const marcus = await signIn({ displayName: 'Marcus' }, await openSecondDevice());
  const plan = await api.post('/plans', { headers: nora.headers, data: { title: 'Zoo day' } });
  const { inviteCode } = await plan.json();
  await api.post('/plans/join', { headers: marcus.headers, data: { inviteCode } });
  await page.goto(`/links/activities/${await createActivity(api, 'Story Time')}`);

  await page.getByRole('button', { name: 'Send to someone' }).click();
  await page.getByRole('button', { name: 'Marcus, In Zoo day' }).click();
  await getSendButton(page).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByTestId('message-list').getByText('Story Time')).toBeVisible();
  await expect(page.getByText(/^Sent /)).toBeVisible();
});

test('a guest who messages a provider signs in first', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: 'nora@example.com', displayName: 'Nora' } });
  const owner = { displayName: 'Maya Ortiz', providerName: 'Tiny Tumblers' };
  const { provider } = await (await api.post('/dev/providers', { data: owner })).json();
  const listing = { title: 'Story Time', providerId: provider.id };
  const [{ id }] = await (await api.post('/dev/activities', { data: [listing] })).json();
  await page.goto(`/links/activities/${id}`);
  await page.getByRole('button', { name: /Tiny Tumblers/ }).click();

  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await signInByEmail(api, page, 'nora@example.com');

  await expect(page.getByRole('heading', { name: 'Maya Ortiz' })).toBeVisible();
  await expect(page.getByText('Say hello')).toBeVisible();
});

test('a new message goes to someone from a plan', async ({ api, page, signIn }) => {
  await joinPlan(api, await createApiUser(api, 'Priya'), await createPlan(api, await signIn()));
  await page.goto('/');
  await openTab(page, 'Messages');

  await pressButtons(page, 'New message', 'Priya, In Play date');

  await expect(page.getByText('Only you and Priya are in this conversation.')).toBeVisible();
});
