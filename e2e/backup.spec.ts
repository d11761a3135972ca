import { EIGHT_LETTER_PHRASE } from '../test-support/phrases';
import { expect, test } from './support/fixtures';
import { pickBackupWords, readPhraseWords } from './support/onboarding';
import { emulatePhone, SMALL_PHONE } from './support/phones';

test("passing the check from Home's banner removes the banner", async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp({ backedUp: false });
  await page.getByText('Back up your wallet').click();
  await page.getByRole('button', { name: 'Next' }).click();

  await pickBackupWords(page, wallet.phrase.split(' '));
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Wallet backed up')).toBeVisible();
  await expect(page.getByText('Back up your wallet')).toBeHidden();
  await expect(page.getByTestId('phrase-word')).toHaveCount(0);
});

test('the phrase stays hidden until a fresh prompt succeeds', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp({ backedUp: false });
  const showButton = page.getByRole('button', { name: 'Show phrase' });
  await device.updateState({ authenticationResult: 'cancelled' });

  await page.getByText('Back up your wallet').click();
  await expect(showButton).toBeEnabled();
  await expect(page.getByTestId('phrase-word')).toHaveCount(0);

  await device.updateState({ authenticationResult: 'success' });
  await showButton.click();
  expect(await readPhraseWords(page)).toEqual(wallet.phrase.split(' '));
  expect(await device.getState()).toMatchObject({ isCaptureBlocked: true });
});

test('eight-letter words are whole on a small phone at 1.2x text', async ({ page, device }) => {
  await device.launchUnlockedApp({
    phrase: EIGHT_LETTER_PHRASE,
    backedUp: false,
    deviceState: { fontScale: 1.2 },
  });
  await emulatePhone(page, SMALL_PHONE);

  await page.getByText('Back up your wallet').click();

  const words = page.getByTestId('phrase-word');
  await expect
    .poll(() =>
      words.evaluateAll((nodes) => nodes.map((node) => node.scrollWidth - node.clientWidth)),
    )
    .toEqual(Array(12).fill(0));
});
