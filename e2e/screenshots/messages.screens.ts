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

test('Conversations and a thread', async ({ capture, captureLargeText, context, page, signIn }) => {
  await signIn(NORA);
  await openInbox(page);
  await page.getByRole('button', { name: /^Priya/ }).waitFor();
  await capture('inbox');
  await captureLargeText('inbox');
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByText('From your plans').waitFor();
  await capture('new-message');
  await page.getByRole('button', { name: 'Close' }).click();
  await openThread(page);
  await capture('thread');
  await captureLargeText('thread');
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
  await capture('draft-offline');
});

test('Sending an activity', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await openInbox(page);
  await openThread(page);
  await page.getByTestId('message-list').getByText('Teddy Bear Story Time').click();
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

test('The inbox’s states', async ({ captureStates, page, signIn }) => {
  await signIn(NORA);
  await captureStates('inbox', /\/conversations(\?|$)/, () => openInbox(page));
});

test('A thread’s states', async ({ captureStates, page, signIn }) => {
  await signIn(NORA);
  await openInbox(page);
  await captureStates('thread', '**/messages?*', () =>
    page.getByRole('button', { name: /^Priya/ }).click(),
  );
});

test('A missing conversation', async ({ capture, page, signIn }) => {
  await signIn();
  await page.goto(`/links/conversations/${crypto.randomUUID()}`);
  await page.getByText('Can’t open this conversation').waitFor();
  await capture('not-found');
});

test('A guest', async ({ capture, page }) => {
  await openInbox(page);
  await capture('guest');
});
