// Prints, as JSON, the size of each platform's bytecode and Home's traffic on the seeded database.
import { type Browser, chromium, request } from '@playwright/test';
import { statSync } from 'node:fs';

import { NORA, signInPage, type UserOptions } from '../e2e/support/accounts';
import { startApiServer } from '../e2e/support/apiServer';
import buildPreview from '../e2e/support/buildPreview';
import { measureHomeTraffic } from '../e2e/support/homeTraffic';
import { CHICAGO, createStorageState } from '../e2e/support/locations';
import { startPreviewServer } from '../e2e/support/previewServer';
import playwrightConfig from '../playwright.config';
import { exportBundles, listBundleFiles, PLATFORMS } from './exportBundles';

interface Launch {
  browser: Browser;
  apiUrl: string;
  previewUrl: string;
}

function measureBytecode(): Record<string, number> {
  // A release build also writes a source map, which moves the debug information out of the bytecode.
  exportBundles(['--source-maps']);
  return Object.fromEntries(
    PLATFORMS.map((platform) => [
      platform,
      listBundleFiles(platform, '.hbc').reduce((sum, filePath) => sum + statSync(filePath).size, 0),
    ]),
  );
}

/** Measures a launch with an empty cache, as `user` or else as a guest. */
async function measureLaunch({ browser, apiUrl, previewUrl }: Launch, user?: UserOptions) {
  const page = await browser.newPage({
    ...playwrightConfig.use,
    baseURL: previewUrl,
    storageState: createStorageState(previewUrl, CHICAGO),
  });
  await page.addInitScript((url) => (window.puddlehopApiUrl = url), apiUrl);
  if (user) {
    await signInPage(await request.newContext({ baseURL: apiUrl }), page, user);
  }
  return measureHomeTraffic(page, apiUrl);
}

async function measureHome() {
  buildPreview();
  const apiServer = await startApiServer(true);
  const previewServer = await startPreviewServer();
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const launch = { browser, apiUrl: apiServer.url, previewUrl: previewServer.url };
  try {
    return { guest: await measureLaunch(launch), 'signed in': await measureLaunch(launch, NORA) };
  } finally {
    await Promise.all([browser.close(), previewServer.stop(), apiServer.stop()]);
  }
}

async function printMeasurements(): Promise<void> {
  console.log(JSON.stringify({ bytecodeBytes: measureBytecode(), home: await measureHome() }));
}

void printMeasurements();
