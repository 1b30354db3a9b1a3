import type { JSHandle, Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  memoizedProps: Record<string, unknown> | null;
  return: Fiber | null;
}

export type ReactPropReader = (element: Element, propName: string) => unknown;

/**
 * Returns an in-page function that reads a prop of the components that rendered an element.
 * react-native-web leaves no trace in the DOM of props such as `hitSlop`.
 */
export function createReactPropReader(page: Page): Promise<JSHandle<ReactPropReader>> {
  return page.evaluateHandle((): ReactPropReader => (element, propName) => {
    const [, hostFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
    let fiber: Fiber | null = hostFiber?.return ?? null;
    // A string `type` is the fiber of the parent element.
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.[propName] !== undefined) {
        return fiber.memoizedProps[propName];
      }
      fiber = fiber.return;
    }
    return undefined;
  });
}
