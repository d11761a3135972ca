import { openConvert } from '../support/convert';
import { expect, test } from '../support/fixtures';
import { expectBalances } from '../support/home';

test('converting Max to Digital Cash leaves no Bitcoin', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp({ sats: 100_000n, cashCents: 500n });

  await openConvert(page, 'Bitcoin');
  await page.getByRole('button', { name: 'Max' }).click();
  await expect(page.getByLabel('Fee, $0.07')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText('Converted 100,000 sats to Digital Cash')).toBeVisible();
  await expectBalances(page, { cash: '$69.93', bitcoin: '0 sats' });
  expect(await wallet.getBalances()).toEqual({ cashCents: 6_993n, sats: 0n });
});
