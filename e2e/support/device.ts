import { type APIRequestContext, expect, type Page } from '@playwright/test';

/** Creates a published activity near Chicago, and returns its id. */
export async function createActivity(api: APIRequestContext, title: string): Promise<string> {
  const [{ id }] = await (await api.post('/dev/activities', { data: [{ title }] })).json();
  return id;
}

/** Delivers a link to the running app. `page.goto` is a cold start instead. */
export async function openLink(page: Page, url: string): Promise<void> {
  await page.waitForFunction(() => Boolean(window.puddlehopOpenUrl));
  await page.evaluate((linkUrl) => window.puddlehopOpenUrl?.(linkUrl), url);
}

export async function tapNotification(page: Page, path: string): Promise<void> {
  await page.evaluate((linkPath) => window.puddlehopTapNotification?.(linkPath), path);
}

/** Everything in AsyncStorage and the token store, as JSON. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The offline cache is written at most once a second. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect.poll(() => readStorage(page)).toContain(text);
}

/** Relaunches in airplane mode. Playwright's `setOffline` would also block the app's own bundle. */
export async function relaunchOffline(page: Page): Promise<void> {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.goto('/');
}
