import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { auditAccessibility } from './accessibility';
import { test as baseTest } from './fixtures';
import { emulateFontScale } from './fontScale';
import { SCREENSHOT_DIRECTORY } from './paths';

// The defaults come last, so that the scenario continues as it started.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 390, height: 844 },
];
const LARGE_FONT_SCALE = 2;
const MAX_FRAME_COUNT = 6;
const FRAME_INTERVAL_MS = 200;

type Capture = (name: string, targetPage?: Page) => Promise<void>;

interface ScreenshotFixtures {
  /** Writes both widths in both colour schemes, and audits each scheme with a soft assertion. */
  capture: Capture;
  /** Writes `<name>-large-text` at both widths. */
  captureLargeText: Capture;
  /**
   * Captures `<name>-loading`, `-error` and `-offline` of the screen that `openScreen` goes to,
   * whose `requests` must not be cached yet. Leaves the screen loaded and online.
   */
  captureStates: (
    name: string,
    requests: string | RegExp,
    openScreen: () => Promise<unknown>,
  ) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  isSeeded: [true, { scope: 'worker' }],

  capture: ({ page }, provide) =>
    provide(async (name, targetPage = page) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await targetPage.emulateMedia({ colorScheme });
        await saveViewports(targetPage, name, colorScheme);
        const violations = await auditAccessibility(targetPage);
        expect.soft(violations, `accessibility of ${name}, ${colorScheme}`).toEqual([]);
      }
    }),

  captureLargeText: ({ page }, provide) =>
    provide(async (name, targetPage = page) => {
      const restoreFontScale = await emulateFontScale(targetPage, LARGE_FONT_SCALE);
      await saveViewports(targetPage, `${name}-large-text`, 'light');
      await restoreFontScale();
    }),

  captureStates: ({ capture, page }, provide) =>
    provide(async (name, requests, openScreen) => {
      const retryButton = page.getByRole('button', { name: 'Retry', exact: true }).first();
      const skeletons = page.getByRole('progressbar', { name: 'Loading' });

      const failRequests = await holdRequests(page, requests);
      await openScreen();
      await skeletons.first().waitFor();
      await capture(`${name}-loading`);

      failRequests();
      await retryButton.waitFor();
      await capture(`${name}-error`);

      await page.unroute(requests);
      await retryButton.click();
      await expect(retryButton.or(skeletons)).toHaveCount(0);
      await page.context().setOffline(true);
      await capture(`${name}-offline`);
      await page.context().setOffline(false);
    }),
});

/** Leaves the matching API requests pending; the returned function fails them and later ones. */
async function holdRequests(page: Page, requests: string | RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(requests, async (route) => {
    if (route.request().resourceType() !== 'xhr') {
      return route.fallback();
    }
    await failure;
    await route.abort();
  });
  return failRequests;
}

async function saveViewports(page: Page, name: string, colorScheme: string): Promise<void> {
  const area = path.basename(baseTest.info().file, '.screens.ts');
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    const fileName = `${name}-${viewport.width}-${colorScheme}.png`;
    await saveStableScreenshot(page, path.join(SCREENSHOT_DIRECTORY, area, fileName));
  }
}

/** Retakes the screenshot until two are equal; an endless animation stops at MAX_FRAME_COUNT. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
  }
}

export { expect } from './fixtures';
