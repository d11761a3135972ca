import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openTab } from '../support/home';
import { pickBackupWords, readPhraseWords } from '../support/onboarding';
import { pressPay, scanCode } from '../support/send';
import { openSetting } from '../support/settings';

async function chooseThreshold(page: Page, name: string) {
  await openSetting(page, 'Confirm payments');
  await page.getByRole('radio', { name, exact: true }).click();
}

test('the recovery phrase needs a fresh prompt, and its check marks it as backed up', async ({
  page,
  device,
}) => {
  const wallet = await device.launchUnlockedApp({ backedUp: false });
  await device.updateState({ authenticationPrompts: [] });

  await openSetting(page, 'Recovery phrase, Back up now');
  const words = await readPhraseWords(page);
  await page.getByRole('button', { name: 'Next' }).click();
  await pickBackupWords(page, words);
  await page.getByRole('button', { name: 'Done' }).click();

  expect(words.join(' ')).toBe(wallet.phrase);
  expect((await device.getState()).authenticationPrompts).toHaveLength(1);
  await expect(page.getByRole('button', { name: 'Recovery phrase, Backed up' })).toBeVisible();
});

test('the lock timeout applies at once and is remembered', async ({ page, device }) => {
  await page.clock.install();
  await device.launchUnlockedApp();
  await openSetting(page, 'Lock after, 5 minutes');
  await page.getByRole('radio', { name: '1 minute' }).click();
  await expect(page.getByRole('button', { name: 'Lock after, 1 minute' })).toBeVisible();

  await device.updateState({ appStatus: 'background', authenticationResult: 'cancelled' });
  await page.clock.fastForward('01:00');
  await device.updateState({ appStatus: 'active' });
  await expect(page.getByText('Twofold is locked')).toBeVisible();

  await device.updateState({ authenticationResult: 'success' });
  await device.restartApp();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Lock after, 1 minute' })).toBeVisible();
});

test('the payment threshold does not change unless the prompt succeeds', async ({
  page,
  device,
}) => {
  await device.launchUnlockedApp();
  await device.updateState({ authenticationResult: 'failed' });

  await chooseThreshold(page, 'Never');

  await expect(page.getByText("couldn't confirm it's you")).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Over $100' })).toBeChecked();
});

for (const { threshold, amountSats, promptCount } of [
  { threshold: 'Always', amountSats: 100n, promptCount: 1 },
  { threshold: 'Never', amountSats: 500_000n, promptCount: 0 },
]) {
  test(`threshold=${threshold} gives promptCount=${promptCount} for ${amountSats} sats`, async ({
    page,
    device,
    simulator,
  }) => {
    await device.launchUnlockedApp({ sats: 1_000_000n });
    const invoice = await simulator.createInvoice({ amountSats });
    await chooseThreshold(page, threshold);
    await expect(page.getByRole('radio', { name: threshold })).toBeChecked();
    await device.restartApp();
    await device.waitForHome();
    await device.updateState({ authenticationPrompts: [] });

    await scanCode(device, invoice);
    await pressPay(page);

    await expect
      .poll(() => simulator.getInvoice({ invoice }))
      .toMatchObject({ paidSats: amountSats });
    expect((await device.getState()).authenticationPrompts).toHaveLength(promptCount);
  });
}
