import { expect, test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';
import { openTopUp } from '../support/topUp';

test('a card amount below the minimum shows the minimum', async ({ page, device }) => {
  await device.launchUnlockedApp({ deviceState: { countryCode: 'GB' } });

  await openTopUp(page, 'By card');
  await typeAmount(page, '19.99');

  await expect(page.getByRole('alert')).toContainText('The minimum is $20.00.');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
