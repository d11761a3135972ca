import { requestInvoice, utils, type FetcGetArgs } from 'lnurl-pay';

import { createDevFetch } from '../../dev/devFetch';
import { ORIGINS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getRecentRows } from '../support/home';
import { readQrCode } from '../support/readQrCode';
import { openClaimAddress } from '../support/receive';

async function fetchJson({ url, params = {} }: FetcGetArgs) {
  const requestUrl = new URL(url);
  for (const [name, value] of Object.entries(params)) {
    requestUrl.searchParams.set(name, String(value));
  }
  return (await createDevFetch(ORIGINS, fetch)(requestUrl.href)).json();
}

test('another wallet pays a claimed address while the app is closed', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await device.launchUnlockedApp();
  await openClaimAddress(page);
  await page.getByLabel('Choose a name').fill('sample_user');
  await page.getByRole('button', { name: 'Claim', exact: true }).click();
  await expect(page.getByText('sample_user@twofold.example')).toBeVisible();
  const scannedAddress = await readQrCode(page);
  // Leaving the page closes the app.
  await page.goto(`${ORIGINS.apiUrl}/health`);

  const { invoice } = await requestInvoice({
    lnUrlOrAddress: scannedAddress.replace('lightning:', ''),
    tokens: utils.toSats(2_100),
    validateInvoice: true,
    fetchGet: fetchJson,
  });
  await simulator.payInvoice({ invoice });

  await page.goto('/');
  await expect(page.getByTestId('bitcoin-balance')).toHaveText('2,100 sats');
  await expect(getRecentRows(page)).toContainText('+2,100 sats');
  await expect.poll(wallet.getBalances).toEqual({ cashCents: 0n, sats: 2_100n });
});
