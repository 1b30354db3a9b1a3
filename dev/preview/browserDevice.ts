import type { PushService } from '../../src/services/push/types';
import type { Services } from '../../src/services/types';
import { createFakePush } from '../fakes/createFakePush';

const TOKEN_STORAGE_KEY = 'previewPushToken';

/** The page's address is the launch link; `window.puddlehopOpenUrl` delivers later ones. */
export const subscribeToBrowserLinks: Services['subscribeToLinks'] = (listener) => {
  const launchUrl = window.location.href;
  // A phone delivers a link once, so a reload must not repeat it.
  window.history.replaceState(null, '', '/');
  listener(launchUrl);
  window.puddlehopOpenUrl = listener;
  return () => delete window.puddlehopOpenUrl;
};

export const shareInBrowser: Services['shareLink'] = async ({ title, url }) => {
  window.prompt(`On a phone, this opens the share sheet for “${title}”.`, url);
};

/** Has one token per browser profile; `window.puddlehopTapNotification` acts as a tap. */
export function createBrowserPush(): PushService {
  const token =
    localStorage.getItem(TOKEN_STORAGE_KEY) ?? `preview-${Math.random().toString(36).slice(2)}`;
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
  const push = createFakePush({
    permission: window.puddlehopPushPermission ?? 'undetermined',
    device: { token, platform: 'ios' },
  });
  window.puddlehopTapNotification = push.tapNotification;
  return push;
}
