import type { Page } from '@playwright/test';

import type { Device } from './device';

/** Presses Create wallet on Welcome, and returns the words that Backup shows. */
export async function createWallet(page: Page): Promise<string[]> {
  await page.getByRole('button', { name: 'Create wallet' }).click();
  return readPhraseWords(page);
}

export async function readPhraseWords(page: Page): Promise<string[]> {
  await page.getByTestId('phrase-word').last().waitFor();
  return page.getByTestId('phrase-word').allTextContents();
}

/** On the backup check, picks the right words, except a wrong one for `wrongWordNumber`. */
export async function pickBackupWords(page: Page, words: string[], wrongWordNumber?: number) {
  for (const wordNumber of [3, 7, 11]) {
    const pattern = new RegExp(`^${words[wordNumber - 1]}$`);
    await page
      .getByRole('radiogroup', { name: `Word ${wordNumber}` })
      .getByRole('radio')
      .filter(wordNumber === wrongWordNumber ? { hasNotText: pattern } : { hasText: pattern })
      .first()
      .click();
  }
}

/** On Restore, pastes `phrase` from the clipboard. */
export async function pastePhrase(device: Device, phrase: string) {
  await device.updateState({ clipboardText: phrase });
  await device.page.getByRole('button', { name: 'Paste' }).click();
}

/** From Welcome or Unlock, opens Restore and submits `phrase`. */
export async function submitPhrase(device: Device, phrase: string) {
  await device.page.getByRole('button', { name: 'Restore' }).click();
  await pastePhrase(device, phrase);
  await device.page.getByRole('button', { name: 'Continue' }).click();
}

/** Restarts the app and cancels the prompt, which leaves it on Unlock. */
export async function restartLocked(device: Device) {
  await device.updateState({ authenticationResult: 'cancelled' });
  await device.restartApp();
  await device.page.getByRole('button', { name: 'Restore with phrase', disabled: false }).waitFor();
}

/** From Welcome to Home with a new, backed-up wallet. Returns its phrase. */
export async function createWalletThroughScreens(device: Device): Promise<string> {
  const words = await createWallet(device.page);
  await device.page.getByRole('button', { name: 'Next' }).click();
  await pickBackupWords(device.page, words);
  await device.page.getByRole('button', { name: 'Done' }).click();
  await device.waitForHome();
  return words.join(' ');
}

export async function restoreWalletThroughScreens(device: Device, phrase: string) {
  await submitPhrase(device, phrase);
  await device.waitForHome();
}
