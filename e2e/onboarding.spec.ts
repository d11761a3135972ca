import { PHRASE } from '../test-support/phrases';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createWallet, pickBackupWords } from './support/onboarding';

async function readBackedUp(device: Device): Promise<boolean> {
  const { secureItems } = await device.readStorage();
  return JSON.parse(secureItems.get('wallet')!).data.backedUp;
}

test('a wallet is created offline, and skipping leaves it not backed up', async ({
  page,
  device,
}) => {
  await device.launchApp({ deviceState: { isAirplaneModeOn: true } });
  await expect(page.getByText('Twofold is not a bank')).toBeVisible();

  expect(await createWallet(page)).toHaveLength(12);
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await device.waitForHome();
  expect(await readBackedUp(device)).toBe(false);
});

test('the backup check refuses a wrong word and then accepts the right ones', async ({
  page,
  device,
}) => {
  await device.launchApp();
  const words = await createWallet(page);
  await page.getByRole('button', { name: 'Next' }).click();

  await pickBackupWords(page, words, 7);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('alert')).toContainText("Those don't match");
  expect(await readBackedUp(device)).toBe(false);

  await pickBackupWords(page, words);
  await page.getByRole('button', { name: 'Done' }).click();
  await device.waitForHome();
  expect(await readBackedUp(device)).toBe(true);
});

test('a phrase is restored from four letters and one tap a word', async ({ page, device }) => {
  await device.launchApp();
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByLabel('Word 1', { exact: true }).click();

  for (const word of PHRASE.split(' ')) {
    await page.keyboard.type(word.slice(0, 4));
    await page.getByRole('button', { name: word, exact: true }).click();
  }
  await page.getByRole('button', { name: 'Continue' }).click();

  await device.waitForHome();
  expect(await readBackedUp(device)).toBe(true);
});

test('a phone without a screen lock is asked to set one first', async ({ page, device }) => {
  await device.launchApp({ deviceState: { authenticationResult: 'no_screen_lock' } });

  await page.getByRole('button', { name: 'Create wallet' }).click();
  await expect(page.getByRole('heading', { name: 'Set a screen lock' })).toBeVisible();
  expect((await device.readStorage()).secureItems.size).toBe(0);

  await device.updateState({ authenticationResult: 'success' });
  await page.getByRole('button', { name: "I've set one" }).click();
  expect(await createWallet(page)).toHaveLength(12);
});
