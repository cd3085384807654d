import { expect, type Locator, type Page } from '@playwright/test';

/**
 * Runs the page's clock on, a second at a time, until an element shows or a check holds. Requests
 * are answered between the steps, which one long jump would not allow. It needs a phone that was
 * opened with `hasFakeClock`.
 */
export async function fastForwardUntil(
  page: Page,
  goal: Locator | (() => Promise<boolean>),
): Promise<void> {
  const isReached = typeof goal === 'function' ? goal : (): Promise<boolean> => goal.isVisible();
  const step = async (): Promise<boolean> => {
    if (await isReached()) return true;
    await page.clock.fastForward(1000);
    return false;
  };
  await expect.poll(step, { intervals: [25], message: `Waiting for ${goal}` }).toBe(true);
}
