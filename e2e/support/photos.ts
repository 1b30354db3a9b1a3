import type { Page } from '@playwright/test';
import path from 'node:path';

/** A PNG, so that every upload exercises the JPEG conversion. */
const SAMPLE_PHOTO_PATH = path.join(__dirname, '../../assets/brand/icon.png');

/** Opens a photo field's source sheet with the button `openerName`, and picks `filePaths`. */
export async function choosePhotos(
  page: Page,
  openerName = 'Add photos',
  filePaths = [SAMPLE_PHOTO_PATH],
): Promise<void> {
  await page.getByRole('button', { name: openerName, exact: true }).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooserPromise).setFiles(filePaths);
}
