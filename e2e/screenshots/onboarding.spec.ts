import { BAD_CHECKSUM_PHRASE, EIGHT_LETTER_PHRASE } from '../../test-support/phrases';
import { createTestWallet } from '../../test-support/testWallet';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createWallet, pastePhrase, pickBackupWords, restartLocked } from '../support/onboarding';
import { openSetting } from '../support/settings';

test('create and back up', async ({ page, device }) => {
  await device.launchApp({ deviceState: { authenticationResult: 'no_screen_lock' } });
  await page.getByText('Spend dollars').waitFor();
  await captureScreen(page, 'onboarding/welcome');

  await page.getByRole('button', { name: 'Create wallet' }).click();
  await page.getByText('Set a screen lock').waitFor();
  await captureScreen(page, 'onboarding/welcome-no-screen-lock');

  await page.getByRole('button', { name: "I've set one" }).click();
  await device.updateState({ authenticationResult: 'success' });
  const words = await createWallet(page);
  await captureScreen(page, 'onboarding/backup-phrase');

  await page.getByRole('button', { name: 'Next' }).click();
  await pickBackupWords(page, words, 7);
  await captureScreen(page, 'onboarding/backup-check');

  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'onboarding/backup-check-mismatch');
});

test('unlock, restore and replace', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await restartLocked(device);
  await captureScreen(page, 'onboarding/unlock');

  await device.updateState({ authenticationResult: 'failed' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(page, 'onboarding/unlock-failed');

  await page.getByRole('button', { name: 'Restore with phrase' }).click();
  await page.getByLabel('Word 1', { exact: true }).click();
  await page.keyboard.type('legal winner th');
  await captureScreen(page, 'onboarding/restore-typing');

  await pastePhrase(device, BAD_CHECKSUM_PHRASE);
  await captureScreen(page, 'onboarding/restore-bad-checksum');

  await pastePhrase(device, EIGHT_LETTER_PHRASE.replace('accident', 'acsident'));
  await captureScreen(page, 'onboarding/restore-unknown-word');

  await pastePhrase(device, EIGHT_LETTER_PHRASE);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Replace wallet?').waitFor();
  await captureScreen(page, 'onboarding/restore-replace');
});

test('unreadable seed', async ({ page, device, simulator }) => {
  const { storage } = await createTestWallet(simulator);
  storage.secureItems.clear();
  await device.launchApp({ storage });
  await page.getByText('Restore your wallet').waitFor();
  await captureScreen(page, 'onboarding/unlock-seed-unreadable');

  await page.getByRole('button', { name: 'I lost my phrase' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'onboarding/unlock-delete-unreadable');
});

test('later backup and the app switcher', async ({ page, device }) => {
  await device.launchUnlockedApp({ phrase: EIGHT_LETTER_PHRASE, backedUp: false });
  await device.updateState({ authenticationResult: 'cancelled' });
  await page.getByText('Back up your wallet').click();
  await captureScreen(page, 'onboarding/sheet-prompt');

  await device.updateState({ authenticationResult: 'success' });
  await page.getByRole('button', { name: 'Show phrase' }).click();
  await captureScreen(page, 'onboarding/sheet-phrase');

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen(page, 'onboarding/sheet-check');

  await device.updateState({ appStatus: 'inactive' });
  await captureScreen(page, 'onboarding/sheet-covered');
});

test('a crashed screen', async ({ page, device }) => {
  await device.launchApp();
  await page.getByText('Spend dollars').waitFor();
  await page.evaluate(() => {
    const unsubscribe = window.twofoldDevice.subscribe(() => {
      unsubscribe();
      throw new Error('blockCapture failed');
    });
  });

  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'onboarding/crash');
});

test('a failed deletion', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('removeItem failed');
    };
  });

  await openSetting(page, 'Delete wallet');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete wallet' }).last().click();
  await page.getByText("The wallet wasn't deleted").waitFor();
  await captureScreen(page, 'onboarding/unlock-deletion-failed');
});

test('a wallet that cannot be stored', async ({ page, device }) => {
  await device.launchApp();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (this === localStorage) throw new Error('setItem failed');
      setItem.call(this, key, value);
    };
  });

  await page.getByRole('button', { name: 'Create wallet' }).click();
  await page.getByText("couldn't use this phone's storage").waitFor();
  await captureScreen(page, 'onboarding/welcome-storage-failed');
});
