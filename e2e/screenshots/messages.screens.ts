import type { Page } from '@playwright/test';

import { NORA, openTab } from '../support/accounts';
import {
  getMessageInput,
  grantPushPermission,
  interceptSocket,
  postMessage,
  sendMessage,
  startConversation,
} from '../support/messages';
import { openDashboard } from '../support/providers';
import { test } from '../support/screenshots';

async function openInbox(page: Page): Promise<void> {
  await page.goto('/');
  await openTab(page, 'Messages');
}

async function openThread(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Priya/ }).click();
  await page.getByTestId('message-list').waitFor();
}

test('Conversations and a thread', async ({ capture, context, page, signIn }) => {
  await signIn(NORA);
  await openInbox(page);
  await page.getByRole('button', { name: /^Priya/ }).waitFor();
  await capture('inbox');
  await openThread(page);
  await capture('thread');
  await page.getByRole('button', { name: /Perfect, just booked/ }).click({ delay: 700 });
  await capture('message-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Attach an activity' }).click();
  await capture('chooser-saved');
  await page.getByRole('radio', { name: 'Recent' }).click();
  await capture('chooser-empty');
  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('dino');
  const result = page.getByRole('dialog').getByText('Little Dino Diggers');
  await result.waitFor();
  await capture('chooser-search');
  await result.click();
  await getMessageInput(page).fill('So much to tell you. '.repeat(100));
  await capture('too-long');
  await getMessageInput(page).fill('Or this one?');
  await context.setOffline(true);
  await capture('thread-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('inbox-offline');
});

test('Sending an activity', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await openInbox(page);
  await openThread(page);
  await page.getByTestId('message-list').getByText('Teddy Bear Story Time').click();
  await capture('activity');
  await page.getByRole('button', { name: 'Send to someone' }).click();
  await page.getByText('From your plans').waitFor();
  await capture('send-activity');
});

test('A provider', async ({ api, capture, page }) => {
  await openDashboard(api, page, 'elena@example.com');
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: /^Nora/ }).waitFor();
  await capture('provider-inbox');
  await page.getByRole('button', { name: /^Nora/ }).click();
  await page.getByRole('button', { name: 'Attach an activity' }).click();
  await page.getByRole('dialog').getByText('Little Dino Diggers').waitFor();
  await capture('provider-chooser');
});

test('Failures and blocking', async ({ api, capture, openSecondDevice, page, signIn }) => {
  const user = await signIn({ displayName: 'Sam' });
  const displayName = 'Alexandria Featherstonehaugh-Montgomery';
  const otherUser = await signIn({ displayName }, await openSecondDevice());
  const conversationId = await startConversation(api, user, otherUser);
  const socket = await interceptSocket(page);
  await grantPushPermission(page);
  await page.goto(`/links/conversations/${conversationId}`);
  await page.getByText('Say hello').waitFor();
  await capture('thread-empty');
  await postMessage(api, otherUser, conversationId, 'Are you coming on Saturday?');
  await page.getByTestId('message-list').waitFor();
  await socket.cut();
  await sendMessage(page, 'Yes, see you there!');
  await page.getByText('Connecting…').waitFor();
  await capture('sending');
  await page.getByRole('button', { name: 'Retry sending' }).waitFor({ timeout: 30_000 });
  await capture('failed');
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await capture('menu');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await capture('block-dialog');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await page.getByText('You blocked').waitFor();
  await capture('blocked');
  await openInbox(page);
  await page.getByText('No messages yet').waitFor();
  await capture('inbox-empty');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Privacy and blocking' }).click();
  await page.getByText(displayName).waitFor();
  await capture('privacy');
});

test('Loading, an error and a missing conversation', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await page.route('**/messages?*', () => undefined);
  await openInbox(page);
  await page.getByRole('button', { name: /^Priya/ }).click();
  await capture('thread-loading');
  await page.goto(`/links/conversations/${crypto.randomUUID()}`);
  await page.getByText('Can’t open this conversation').waitFor();
  await capture('not-found');
  await page.route(/\/conversations(\?|$)/, (route) => route.abort());
  await openInbox(page);
  await page.getByRole('button', { name: /Retry|Try again/ }).waitFor();
  await capture('inbox-error');
});

test('A guest', async ({ capture, page }) => {
  await openInbox(page);
  await capture('guest');
});
