import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openTab } from '../support/home';
import { emulatePhone, SMALL_PHONE } from '../support/phones';

/** A range measures the whole text, including any part that an ellipsis replaces. */
function listOverflowingText(containers: Locator): Promise<string[]> {
  return containers.evaluateAll((elements) =>
    elements.flatMap((container) => {
      const bounds = container.getBoundingClientRect();
      const overflowingText: string[] = [];
      const walker = document.createTreeWalker(container, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const range = new Range();
        range.selectNode(walker.currentNode);
        const { left, right, top, bottom } = range.getBoundingClientRect();
        const middle = (top + bottom) / 2;
        if (
          left < bounds.left ||
          right > bounds.right ||
          middle < bounds.top ||
          middle > bounds.bottom
        ) {
          overflowingText.push(range.toString());
        }
      }
      return overflowingText;
    }),
  );
}

for (const fontScale of [1.2, 2]) {
  test(`balances and buttons stay inside their cards on a small phone at ${fontScale}x text`, async ({
    page,
    device,
  }) => {
    await device.launchUnlockedApp({
      cashCents: 123_456_789n,
      sats: 2_100_000_000n,
      deviceState: { fontScale },
    });
    await emulatePhone(page, SMALL_PHONE);
    await expect(page.getByTestId('bitcoin-card')).toContainText('2,100,000,000 sats≈');

    const buttons = page.getByRole('button', { name: /^(Send|Receive|Top up|Convert)$/ });
    const containers = page.getByTestId(/^(cash|bitcoin)-card$/).or(buttons);

    await expect(containers).toHaveCount(6);
    await expect.poll(() => listOverflowingText(containers)).toEqual([]);
    for (const container of await page.getByTestId('cash-card').or(buttons).all()) {
      await expect(container).toBeInViewport({ ratio: 1 });
    }
  });
}

test('text and inputs follow the system size up to 1.2x, and no further', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp();
  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Search' }).click();
  const heading = page.getByRole('heading', { name: 'History' });
  const input = page.getByLabel('Search history');
  await expect(heading).toHaveCSS('font-size', '26px');
  await expect(input).toHaveCSS('font-size', '15px');

  await device.updateState({ fontScale: 3 });

  await expect(heading).toHaveCSS('font-size', '31.2px');
  await expect(input).toHaveCSS('font-size', '18px');
});
