import { expect, type Page } from '@playwright/test';
import axe, { type RunOptions } from 'axe-core';

declare const window: Window & { axe: typeof axe };

async function expectNoGraveViolations(page: Page, options: RunOptions = {}): Promise<void> {
  // A colour that is still fading in would be read as poor contrast.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  const violations = await page.evaluate(
    async (rules) => (await window.axe.run({ ...rules, resultTypes: ['violations'] })).violations,
    options,
  );
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    grave.map(({ id, nodes }) => [id, nodes.map((node) => `${node.html} ${node.failureSummary}`)]),
  ).toEqual([]);
}

/** Runs axe on the screen as it is, and then checks its colours in the other theme too. */
export async function expectAccessible(page: Page): Promise<void> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  await expectNoGraveViolations(page);

  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expectNoGraveViolations(page, { runOnly: ['color-contrast', 'link-in-text-block'] });
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
}
