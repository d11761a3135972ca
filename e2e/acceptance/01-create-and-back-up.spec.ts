import { expect, test } from '../support/fixtures';
import { expectBalances } from '../support/home';
import { createWalletThroughScreens } from '../support/onboarding';

test('a new, backed-up wallet shows 0 on both cards and no backup banner', async ({
  page,
  device,
}) => {
  await device.launchApp();

  await createWalletThroughScreens(device);

  await expectBalances(page, { cash: '$0.00', bitcoin: '0 sats' });
  await expect(page.getByText('No payments yet')).toBeVisible();
  await expect(page.getByText('Back up your wallet')).toBeHidden();
});
