import type { Page } from '@playwright/test';
import path from 'node:path';

import { test as baseTest } from './fixtures';
import { SCREENSHOT_DIRECTORY } from './paths';

// Light comes last, so that the scenario continues in the scheme in which it started.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_FRAME_COUNT = 10;
const FRAME_INTERVAL_MS = 150;

interface ScreenshotFixtures {
  /** Writes screenshots/<area>/<name>-<width>-<scheme>.png for both colour schemes. */
  capture: (name: string, targetPage?: Page) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  isSeeded: [true, { scope: 'worker' }],

  capture: async ({ page }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.screens.ts');
    await provide(async (name, targetPage = page) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await targetPage.emulateMedia({ colorScheme });
        const fileName = `${name}-${targetPage.viewportSize()?.width}-${colorScheme}.png`;
        await saveStableScreenshot(targetPage, path.join(SCREENSHOT_DIRECTORY, area, fileName));
      }
    });
  },
});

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
