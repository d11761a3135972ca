import { OTHER_PHRASE } from '../test-support/phrases';
import { expect, test } from './support/fixtures';
import { restartLocked, submitPhrase } from './support/onboarding';

test('after 5 minutes in the background, Unlock replaces an open sheet', async ({
  page,
  device,
}) => {
  await page.clock.install();
  await device.launchUnlockedApp();
  await page.getByRole('button', { name: 'Quick Pay' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();

  await device.updateState({ appStatus: 'background', authenticationResult: 'cancelled' });
  await expect(page.getByTestId('app-switcher-cover')).toBeVisible();
  await page.clock.fastForward('05:00');
  await device.updateState({ appStatus: 'active' });

  await expect(page.getByText('Twofold is locked')).toBeVisible();
  await expect(page.getByLabel(/^(Close|Quick Pay)$/)).toHaveCount(0);

  await device.updateState({ authenticationResult: 'success' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await device.waitForHome();
  await expect(page.getByLabel('Close')).toHaveCount(0);
});

test("the wallet's own phrase unlocks it without the passkey", async ({ device }) => {
  const wallet = await device.launchUnlockedApp();
  await restartLocked(device);

  await submitPhrase(device, wallet.phrase);

  await device.waitForHome();
  expect((await device.readStorage()).secureItems).toEqual(wallet.storage.secureItems);
});

test('another phrase replaces the wallet only after DELETE and the passkey', async ({
  page,
  device,
}) => {
  const wallet = await device.launchUnlockedApp({ backedUp: false, sats: 5_000n });
  const replaceButton = page.getByRole('button', { name: 'Replace wallet' });
  await restartLocked(device);

  await submitPhrase(device, OTHER_PHRASE);
  await expect(page.getByText('This wallet was never backed up')).toBeVisible();
  await expect(replaceButton).toBeDisabled();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await device.updateState({ authenticationResult: 'failed' });
  await replaceButton.click();
  await expect(page.getByText("couldn't confirm it's you")).toBeVisible();
  expect((await device.readStorage()).secureItems).toEqual(wallet.storage.secureItems);

  await device.updateState({ authenticationResult: 'success' });
  await replaceButton.click();
  await device.waitForHome();
  const { secureItems, records } = await device.readStorage();
  expect([...secureItems, ...records].join()).not.toContain(wallet.keys.walletId);
});

test('going back from the replacement keeps the typed phrase', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await restartLocked(device);
  await submitPhrase(device, OTHER_PHRASE);
  await expect(page.getByText('This wallet may still hold money')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel('Word 12')).toHaveValue('above');
});
