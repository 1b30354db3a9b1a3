import type { APIRequestContext, Page } from '@playwright/test';

import type { TestUser } from './accounts';

export async function startConversation(
  api: APIRequestContext,
  user: TestUser,
  otherUser: TestUser,
): Promise<string> {
  const options = { headers: user.headers, data: { userId: otherUser.id } };
  return (await (await api.post('/conversations', options)).json()).id;
}

export async function postMessage(
  api: APIRequestContext,
  sender: TestUser,
  conversationId: string,
  text: string,
): Promise<void> {
  await api.post(`/conversations/${conversationId}/messages`, {
    headers: sender.headers,
    data: { clientMessageId: crypto.randomUUID(), text },
  });
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getSendButton(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getMessageInput(page).fill(text);
  await getSendButton(page).click();
}

/** Call before `goto`. With the permission decided, no offer follows the first message. */
export async function grantPushPermission(page: Page): Promise<void> {
  await page.addInitScript(() => (window.puddlehopPushPermission = 'granted'));
}

/** Call before `goto`. Relays the page's socket, so that a test can cut and restore it. */
export async function interceptSocket(page: Page) {
  let isCut = false;
  let closeSocket: (() => Promise<unknown>) | undefined;
  await page.routeWebSocket('**/ws', async (socket) => {
    if (isCut) {
      await socket.close();
      return;
    }
    const server = socket.connectToServer();
    closeSocket = () => Promise.all([socket.close(), server.close()]);
  });
  return {
    async cut() {
      isCut = true;
      await closeSocket?.();
    },
    restore() {
      isCut = false;
    },
  };
}
