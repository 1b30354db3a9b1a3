import type { Page } from '@playwright/test';

import { createReactPropReader } from './reactProps';

/**
 * Emulates the phone's text size setting, which a browser lacks, until the returned function is
 * called. Text that mounts later is scaled too.
 */
export async function emulateFontScale(
  page: Page,
  fontScale: number,
): Promise<() => Promise<void>> {
  await reportFontScale(page, fontScale);
  const restoreText = await scaleText(page, fontScale);
  return async () => {
    await restoreText.evaluate((restore) => restore());
    await reportFontScale(page, 1);
  };
}

function reportFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    window.puddlehopFontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

async function scaleText(page: Page, fontScale: number) {
  const readReactProp = await createReactPropReader(page);
  return readReactProp.evaluateHandle((readProp, scale) => {
    // Rules in a style sheet, unlike inline styles, survive React's updates and can be undone.
    const styleElement = document.head.appendChild(document.createElement('style'));

    function updateRules() {
      styleElement.textContent = '';
      const elements = document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea');
      const rules = [...elements].map((element, elementIndex) => {
        element.dataset.textIndex = String(elementIndex);
        const maxScale = Number(readProp(element, 'maxFontSizeMultiplier') ?? scale);
        const isScalable = readProp(element, 'allowFontScaling') !== false;
        const multiplier = isScalable ? Math.min(scale, maxScale) : 1;
        const { fontSize, lineHeight } = getComputedStyle(element);
        return `[data-text-index="${elementIndex}"] {
          font-size: calc(${fontSize} * ${multiplier}) !important;
          line-height: calc(${lineHeight} * ${multiplier}) !important;
        }`;
      });
      styleElement.textContent = rules.join('\n');
    }

    const observer = new MutationObserver(updateRules);
    observer.observe(document.body, { childList: true, subtree: true });
    updateRules();
    return () => {
      observer.disconnect();
      styleElement.remove();
    };
  }, fontScale);
}
