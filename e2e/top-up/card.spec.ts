import { expect, test } from '../support/fixtures';
import { expectBalances, getRecentRows } from '../support/home';
import { openTopUp, startCardPurchase, submitCheckout } from '../support/topUp';

test('a card purchase goes from quote to credited', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp();

  await openTopUp(page, 'By card');
  await expect(page.getByText('Min $20 · Max $2,000')).toBeVisible();
  await page.getByRole('radio', { name: '$50' }).click();
  await expect(page.getByLabel('Provider fee, $1.50')).toBeVisible();
  await expect(page.getByLabel('Charged to card, $51.50')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await submitCheckout(page, 'Approve');

  await expect(page.getByRole('heading', { name: 'Added $50.00' })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  await page.getByRole('button', { name: 'Done' }).click();
  await expectBalances(page, { cash: '$50.00', bitcoin: '0 sats' });
  await expect(getRecentRows(page)).toHaveText([/Card top-up\+\$50\.00/]);
  expect(await wallet.getBalances()).toEqual({ cashCents: 5_000n, sats: 0n });
});

test('closing the browser cancels, and a later success wins', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await startCardPurchase(page, '50');
  const checkoutUrl = await page.locator('iframe').getAttribute('src');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { name: 'Top-up cancelled' })).toBeVisible();
  await page.request.post(`${checkoutUrl}/approve`);

  await expect(page.getByRole('heading', { name: 'Added $50.00' })).toBeVisible();
  await expectBalances(page, { cash: '$50.00', bitcoin: '0 sats' });
});

test('a late success replaces the cancelled row after the sheet has closed', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp();
  await startCardPurchase(page, '50');
  const checkoutUrl = await page.locator('iframe').getAttribute('src');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getRecentRows(page)).toHaveText([/Card top-up.*Cancelled/]);

  await page.request.post(`${checkoutUrl}/approve`);

  await expect(getRecentRows(page)).toHaveText([/Card top-up\+\$50\.00/]);
});

test('a purchase stays pending after a restart, until the user cancels it', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp();
  await startCardPurchase(page, '50');

  await device.restartApp();
  await expect(getRecentRows(page)).toHaveText([/Card top-up.*Pending/]);
  await getRecentRows(page).click();
  await page.getByRole('button', { name: 'Cancel top-up' }).click();

  await expect(page.getByRole('heading', { name: 'Top-up cancelled' })).toBeVisible();
});

test('a declined card adds nothing and can start again', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp();
  await startCardPurchase(page, '50');

  await submitCheckout(page, 'Decline');

  await expect(page.getByRole('heading', { name: 'Card payment failed' })).toBeVisible();
  expect(await wallet.getBalances()).toEqual({ cashCents: 0n, sats: 0n });
  await page.getByRole('button', { name: 'Start again' }).click();
  await expect(page.getByText('Min $20 · Max $2,000')).toBeVisible();
});

test('a processing purchase reopens from the top-ups in progress', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await startCardPurchase(page, '50');
  await submitCheckout(page, 'Leave processing');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('group', { name: 'In progress' }).getByRole('button').click();

  await expect(page.getByRole('heading', { name: 'Processing' })).toBeVisible();
  await expect(page.getByLabel('Charged to card, $51.50')).toBeVisible();
});
