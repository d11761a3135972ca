import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/services';
import { findClippedText } from './findClippedText';
import { emulatePhone, REGULAR_PHONE, SMALL_PHONE, type Phone } from './phones';

/** Waits for frames without a DOM change, up to a limit that an endless animation reaches. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const REQUIRED_IDLE_FRAMES = 8;
    const MAX_FRAMES = 45;
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    for (let frame = 0; frame < MAX_FRAMES && idleFrameCount < REQUIRED_IDLE_FRAMES; frame++) {
      await new Promise(requestAnimationFrame);
      idleFrameCount++;
    }
    observer.disconnect();
  });
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Legacy mode opens no extra page, and skips the card provider's cross-origin frame.
    .setLegacyMode()
    // This rule is about a desktop keyboard. A phone's screen reader scrolls any scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function applyDisplay(page: Page, phone: Phone, fontScale: number): Promise<void> {
  await emulatePhone(page, phone);
  await page.evaluate((changes) => window.twofoldDevice.update(changes), { fontScale });
}

async function saveScreenshot(page: Page, name: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${colorScheme}.png`),
  });
}

/**
 * Stores the present state as `screenshots/<name>[.small].{light,dark}.png` and checks it. The
 * checks are soft, so a failing test still stores its remaining screens. Leaves the page light,
 * on the regular phone, at 1x text.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await saveScreenshot(page, name, colorScheme);
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `axe violations in ${name}.${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findClippedText), `clipped text in ${name}`).toEqual([]);

  await applyDisplay(page, SMALL_PHONE, 1.2);
  await saveScreenshot(page, `${name}.small`, 'dark');
  await saveScreenshot(page, `${name}.small`, 'light');
  expect.soft(await page.evaluate(findClippedText), `clipped text in ${name}.small`).toEqual([]);

  await applyDisplay(page, REGULAR_PHONE, 1);
  await waitForLayout(page);
}
