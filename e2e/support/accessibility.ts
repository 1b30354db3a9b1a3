import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Insets } from 'react-native';

import { createReactPropReader } from './reactProps';

/** The rules that also hold for VoiceOver and TalkBack; the others describe web documents. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'empty-heading',
  'focus-order-semantics',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];
const MIN_TOUCH_TARGET_SIZE = 44;
const MAX_LABEL_LENGTH = 80;
const SCOPE_ATTRIBUTE = 'data-audit-scope';
// The navigators keep covered screens mounted, with aria-hidden.
const HIDDEN_SELECTOR = '[aria-hidden="true"]';
// A switch or slider is the platform's own control, and has another size on a phone.
const CONTROL_SELECTOR =
  'button, a, textarea, input:not([role="switch"]), [role="button"], [role="link"], [role="tab"], [role="radio"], [role="checkbox"]';

/** Returns one line for each violation on the visible screen, or in its topmost dialog. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  await markAuditScope(page);
  return [...(await findAxeViolations(page)), ...(await findSmallTouchTargets(page))];
}

async function markAuditScope(page: Page): Promise<void> {
  const scopes = [page.getByRole('alertdialog'), page.getByRole('dialog'), page.locator('body')];
  for (const scope of scopes) {
    if ((await scope.count()) > 0) {
      return scope.last().evaluate((element, attribute) => {
        document.querySelector(`[${attribute}]`)?.removeAttribute(attribute);
        element.setAttribute(attribute, '');
      }, SCOPE_ATTRIBUTE);
    }
  }
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include(`[${SCOPE_ATTRIBUTE}]`)
    .exclude(HIDDEN_SELECTOR)
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    // The default mode opens a second page to merge the results of frames; the app has none.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html, any }) => {
      const markup = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 2 * MAX_LABEL_LENGTH);
      return `${id}: ${markup}: ${id === 'color-contrast' ? any[0]?.message : help}`;
    }),
  );
}

async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(`[${SCOPE_ATTRIBUTE}] :is(${CONTROL_SELECTOR}):not(${HIDDEN_SELECTOR} *)`)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], readProp) =>
        elements
          // WCAG exempts a link inside a sentence.
          .filter((element) => getComputedStyle(element).display !== 'inline')
          .map((element) => ({
            label: element.ariaLabel ?? element.textContent,
            width: element.offsetWidth,
            height: element.offsetHeight,
            hitSlop: readProp(element, 'hitSlop') as Insets | number | undefined,
          })),
      await createReactPropReader(page),
    );
  return targets.flatMap(({ label, ...target }) => {
    const { width, height } = addHitSlop(target);
    return Math.min(width, height) < MIN_TOUCH_TARGET_SIZE
      ? [`touch-target: "${label.slice(0, MAX_LABEL_LENGTH)}" is ${width} × ${height} points`]
      : [];
  });
}

function addHitSlop(target: { width: number; height: number; hitSlop?: Insets | number }) {
  const { width, height, hitSlop = {} } = target;
  if (typeof hitSlop === 'number') {
    return { width: width + 2 * hitSlop, height: height + 2 * hitSlop };
  }
  const { top = 0, right = 0, bottom = 0, left = 0 } = hitSlop;
  return { width: width + left + right, height: height + top + bottom };
}
