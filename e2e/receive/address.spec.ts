import { createTestWallet } from '../../test-support/testWallet';
import { expect, test } from '../support/fixtures';
import { restoreWalletThroughScreens } from '../support/onboarding';
import { readQrCode } from '../support/readQrCode';
import {
  generateUsername,
  openClaimAddress,
  openReceive,
  registerAddress,
} from '../support/receive';

test('copies and shares the address that its QR code holds', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator);
  const address = await registerAddress(wallet);
  await device.launchApp({ storage: wallet.storage });
  await openReceive(page);
  expect(await readQrCode(page)).toBe(`lightning:${address}`);

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Lightning address QR code' }).click();

  await expect(page.getByText('Lightning address copied')).toBeVisible();
  expect(await device.getState()).toMatchObject({ clipboardText: address, sharedTexts: [address] });
});

test('a restored wallet shows its address offline, without having opened Receive', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator);
  const username = generateUsername();
  const address = await registerAddress(wallet, username);
  await device.launchApp();
  await restoreWalletThroughScreens(device, wallet.phrase);
  await expect
    .poll(async () => [...(await device.readStorage()).records.values()].join())
    .toContain(username);

  await device.updateState({ isAirplaneModeOn: true });
  await device.restartApp();
  await openReceive(page);

  await expect(page.getByText(address)).toBeVisible();
});

test('the Spark address receives Digital Cash', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp();
  await openReceive(page);
  await page.getByRole('radio', { name: 'Spark address' }).click();

  await simulator.fundWallet({ wallet: await readQrCode(page), usdbBaseUnits: 12_500_000n });

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('cash-balance')).toHaveText('$12.50');
});

test('a taken name leads to a suggestion that can be claimed', async ({
  page,
  device,
  simulator,
}) => {
  const takenUsername = generateUsername();
  await registerAddress(await createTestWallet(simulator), takenUsername);
  const claimButton = page.getByRole('button', { name: 'Claim', exact: true });
  await device.launchUnlockedApp();
  await openClaimAddress(page);

  await page.getByLabel('Choose a name').fill(takenUsername);
  await expect(page.getByText('Taken. Try adding digits.')).toBeVisible();
  await expect(claimButton).toBeDisabled();

  await page.getByRole('group', { name: 'Available names' }).getByRole('button').first().click();
  await claimButton.click();
  await expect(page.getByText(new RegExp(`^${takenUsername}\\d@twofold`))).toBeVisible();
});

test('typing a whole address with capitals claims its name in lower case', async ({
  page,
  device,
}) => {
  const username = generateUsername();
  await device.launchUnlockedApp();
  await openClaimAddress(page);

  await page
    .getByLabel('Choose a name')
    .pressSequentially(` ${username.toUpperCase()}@Twofold.ex `);
  await page.getByRole('button', { name: 'Claim', exact: true }).click();

  await expect(page.getByText(`${username}@twofold.example`, { exact: true })).toBeVisible();
});

test('Claim is disabled while the server is unreachable, until Retry succeeds', async ({
  page,
  device,
}) => {
  const claimButton = page.getByRole('button', { name: 'Claim', exact: true });
  await device.launchUnlockedApp();
  await openClaimAddress(page);
  await page.route('**/address/check*', (route) => route.abort());

  await page.getByLabel('Choose a name').fill(generateUsername());
  await expect(page.getByText("Can't reach Twofold's server")).toBeVisible();
  await expect(claimButton).toBeDisabled();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(claimButton).toBeEnabled();
});

test('a concurrent claim from another phone takes precedence', async ({ page, device }) => {
  const wallet = await device.launchUnlockedApp();
  await openClaimAddress(page);
  await page.getByLabel('Choose a name').fill(generateUsername());
  await expect(page.getByText('is available')).toBeVisible();
  const address = await registerAddress(wallet);

  await page.getByRole('button', { name: 'Claim', exact: true }).click();

  await expect(page.getByText(address)).toBeVisible();
});
