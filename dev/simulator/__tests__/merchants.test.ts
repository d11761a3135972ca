import { requestInvoice, utils } from 'lnurl-pay';

import { createTestNetwork } from './createTestNetwork';

let network;
beforeEach(async () => {
  network = await createTestNetwork();
});

async function fetchGet({ url, params = {} }) {
  const target = new URL(url);
  for (const [name, value] of Object.entries(params)) target.searchParams.set(name, String(value));
  return (await network.fetch(target)).json();
}

test('an independent client pays a Lightning address with a comment', async () => {
  const { control } = network;
  const { address } = await control.createLightningAddress({ commentAllowed: 20 });

  const { invoice } = await requestInvoice({
    lnUrlOrAddress: address,
    tokens: 21,
    comment: 'Thanks',
    validateInvoice: true,
    fetchGet,
  });
  await control.payInvoice({ invoice });

  const { payments } = await control.getLightningAddress({ address });
  expect(payments).toEqual([{ amountSats: 21n, comment: 'Thanks' }]);
});

test('an independent client decrypts an aes success action with the preimage', async () => {
  const { control } = network;
  const { lnurl } = await control.createLightningAddress({
    successAction: {
      tag: 'aes',
      description: 'Door code',
      plaintext: 'The code is 4711, on the left',
    },
  });

  const { invoice, successAction } = await requestInvoice({
    lnUrlOrAddress: lnurl,
    tokens: 1,
    fetchGet,
  });

  const { preimage } = await control.getInvoice({ invoice });
  expect(utils.decipherAES({ preimage, successAction })).toBe('The code is 4711, on the left');
});

test('the callback refuses an amount below the minimum', async () => {
  const { callback } = await fetchGet({ url: 'https://example.org/.well-known/lnurlp/anyone' });

  const reply = await fetchGet({ url: callback, params: { amount: 999 } });

  expect(reply).toEqual({ status: 'ERROR', reason: 'That amount is out of range.' });
});

test('a configured service error has its reason and HTTP status', async () => {
  const error = { reason: 'Closed today', stage: 'lookup', httpStatus: 503 };
  const { url } = await network.control.createLightningAddress({ error });

  const response = await network.fetch(url);

  expect(response.status).toBe(503);
  expect(await response.json()).toEqual({ status: 'ERROR', reason: 'Closed today' });
});

test('a voucher pays once', async () => {
  const { control, wallet } = network;
  const { callback, k1 } = await fetchGet(await control.createVoucher({ maxSats: 500n }));
  async function redeemVoucher() {
    const pr = await control.createInvoice({ wallet, amountSats: 500n });
    return (await fetchGet({ url: callback, params: { k1, pr } })).status;
  }

  expect([await redeemVoucher(), await redeemVoucher()]).toEqual(['OK', 'ERROR']);
  expect((await control.getBalances({ wallet })).sats).toBe(500n);
});
