import { BAD_CHECKSUM_PHRASE } from '../../test-support/phrases';
import { expect, test } from '../support/fixtures';

test('a phrase with a bad checksum shows an inline error and keeps Continue disabled', async ({
  page,
  device,
}) => {
  await device.launchApp();
  await page.getByRole('button', { name: 'Restore' }).click();

  await page.getByLabel('Word 1', { exact: true }).click();
  await page.keyboard.type(BAD_CHECKSUM_PHRASE);

  await expect(page.getByRole('alert')).toContainText('checksum');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await page.getByLabel('Word 12').fill('yellow');

  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
