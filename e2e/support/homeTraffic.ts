import type { Page } from '@playwright/test';
import { isDeepStrictEqual } from 'node:util';

/** Long enough that requests which the app sends together overlap. */
const RESPONSE_DELAY_MS = 150;
const IDLE_DURATION_MS = 1000;

export interface HomeTraffic {
  /** The counts leave out photos. */
  requestCount: number;
  peakRequestCount: number;
  /** The response bodies of the API requests and of each distinct photo. */
  byteCount: number;
}

/** A phone loads each mounted photo, whereas a browser skips those that are out of view. */
function loadMountedPhotos(): Promise<unknown> {
  return Promise.all(
    [...document.images].map((image) => {
      image.loading = 'eager';
      return image.decode();
    }),
  );
}

/** Playwright's `networkidle` can pass once before the app has sent its first request. */
async function waitUntilIdle(page: Page, traffic: HomeTraffic): Promise<void> {
  let previousTraffic: HomeTraffic;
  do {
    previousTraffic = { ...traffic };
    await page.evaluate(loadMountedPhotos);
    await page.waitForTimeout(IDLE_DURATION_MS);
  } while (!isDeepStrictEqual(traffic, previousTraffic));
}

/** Launches the app on Home, and measures what it requests from `apiUrl` until it is idle. */
export async function measureHomeTraffic(page: Page, apiUrl: string): Promise<HomeTraffic> {
  const traffic = { requestCount: 0, peakRequestCount: 0, byteCount: 0 };
  const photoUrls = new Set<string>();
  let activeCount = 0;

  await page.route(`${apiUrl}/**`, async (route) => {
    const url = route.request().url();
    // Routing disables the browser's cache, so a repeated photo is requested again.
    const isRepeatedPhoto = photoUrls.has(url);
    if (url.startsWith(`${apiUrl}/media/`)) {
      photoUrls.add(url);
    } else {
      activeCount += 1;
      traffic.requestCount += 1;
      traffic.peakRequestCount = Math.max(traffic.peakRequestCount, activeCount);
      await page.waitForTimeout(RESPONSE_DELAY_MS);
      activeCount -= 1;
    }
    const response = await route.fetch();
    const body = await response.body();
    traffic.byteCount += isRepeatedPhoto ? 0 : body.length;
    await route.fulfill({ response });
  });
  await page.goto('/');
  await page
    .getByRole('button', { name: /^Save / })
    .first()
    .waitFor();
  await waitUntilIdle(page, traffic);
  // Otherwise a late request's handler is still waiting when the page closes, and throws.
  await page.unrouteAll({ behavior: 'wait' });
  return traffic;
}
