import type { Page } from '@playwright/test';

import { auditAccessibility } from './support/accessibility';
import { NORA, openTab } from './support/accounts';
import { openStep } from './support/activityEditor';
import { pressButton } from './support/buttons';
import { EDITOR, openConsole, openTool } from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { openDashboard, SEEDED_PROVIDER_EMAIL } from './support/providers';

// One worker runs the whole file, so the database is seeded once. No test writes to it.
test.describe.configure({ mode: 'default' });
test.use({ isSeeded: true });

/** Audits the screen that shows `text`, once it has loaded. Polling outlasts a transition's fade. */
async function expectAccessibleScreen(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect.poll(() => auditAccessibility(page), `screen with ${text}`).toEqual([]);
}

test('the audit reports a nameless, small, faint control', async ({ page }) => {
  await page.setContent('<button style="height: 20px"></button><p style="color: #ccc">Faint</p>');

  const violations = await auditAccessibility(page);

  expect(violations.map((violation) => violation.split(':')[0])).toEqual([
    'button-name',
    'color-contrast',
    'touch-target',
  ]);
});

test.describe('on a fresh install', () => {
  test.use({ searchLocation: null });

  test('Welcome is accessible', async ({ page }) => {
    await page.goto('/');

    await expectAccessibleScreen(page, 'Browse as a guest');
  });
});

test('a guest’s screens are accessible', async ({ page }) => {
  await page.goto('/');
  await expectAccessibleScreen(page, 'Best of Chicago');
  await pressButton(page, 'Search activities');
  await expectAccessibleScreen(page, /^\d+\+? activities$/);
  await page.getByRole('searchbox').fill('Little Dino Diggers');
  await page.getByText(/^\d activit(y|ies)$/).waitFor();
  await page
    .getByRole('button', { name: /^Little Dino Diggers/ })
    .first()
    .click();
  await expectAccessibleScreen(page, /seats left/);
});

test('a family’s tabs are accessible in the dark theme', async ({ page, signIn }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(NORA);
  await page.goto('/');
  await openTab(page, 'Plans');
  await expectAccessibleScreen(page, 'Cousins’ play date');
  await openTab(page, 'Bookings');
  await expectAccessibleScreen(page, 'Upcoming');
  await openTab(page, 'Messages');
  await expectAccessibleScreen(page, /^Priya/);
  await openTab(page, 'Profile');
  await expectAccessibleScreen(page, 'My family');
});

test('a provider’s screens are accessible', async ({ api, page }) => {
  await openDashboard(api, page, SEEDED_PROVIDER_EMAIL);
  await expectAccessibleScreen(page, 'Seats filled');
  await page
    .getByRole('button', { name: /seats booked/ })
    .first()
    .click();
  await expectAccessibleScreen(page, /checked in$/);
  await pressButton(page, 'Back');
  await openTab(page, 'Activities');
  await expectAccessibleScreen(page, /^Published \d/);
  await pressButton(page, 'New activity');
  await expectAccessibleScreen(page, 'What is it?');
  await openStep(page, 'Sessions');
  await expectAccessibleScreen(page, 'Repeat weekly');
});

test('an editor’s screens are accessible', async ({ page, signIn }) => {
  await signIn({ email: EDITOR.email });
  await openConsole(page);
  await expectAccessibleScreen(page, /^Auto-hidden/);
  await openTool(page, 'Providers to verify');
  await expectAccessibleScreen(page, 'Owed to them');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Lists' }).click();
  await pressButton(page, 'New list');
  await expectAccessibleScreen(page, 'Where it shows');
});
