import { decode } from 'bolt11';

import { createControlClient } from '../controlClient';
import { createTestNetwork } from './createTestNetwork';

async function requestJson({ fetch, simulatorUrl }, path, body = undefined) {
  const init = body && { method: 'POST', body: JSON.stringify(body) };
  return (await fetch(`${simulatorUrl}${path}`, init)).json();
}

test('a backend invoice commits to the description hash and pays an offline wallet', async () => {
  const network = await createTestNetwork();
  const sparkAddress = await network.control.createSparkAddress();
  const descriptionHash = 'ab'.repeat(32);
  const body = { sparkAddress, amountSats: 21, descriptionHash };

  const { invoice } = await requestJson(network, '/backend/invoices', body);
  await network.control.payInvoice({ invoice });

  expect(decode(invoice).tagsObject.purpose_commit_hash).toBe(descriptionHash);
  expect((await network.control.getBalances({ wallet: sparkAddress })).sats).toBe(21n);
});

test('a repeated token transfer credits once', async () => {
  const network = await createTestNetwork();
  const { control, wallet } = network;
  const body = { idempotencyKey: 'purchase', sparkAddress: wallet, amountBaseUnits: '25' };

  const first = await requestJson(network, '/backend/token-transfers', body);

  expect(await requestJson(network, '/backend/token-transfers', body)).toEqual(first);
  expect((await control.getBalances({ wallet })).usdbBaseUnits).toBe(25n);
});

test.each([
  ['usd', '65000.12'],
  ['EUR', '59800.11'],
])('the %s ticker is %s', async (currency, price) => {
  const network = await createTestNetwork();

  expect(await requestJson(network, `/backend/ticker/${currency}`)).toEqual({ price });
});

test('the HTTP control client preserves bigint amounts', async () => {
  const network = await createTestNetwork();
  const { wallet } = network;
  const control = createControlClient(network);

  await control.fundWallet({ wallet, usdbBaseUnits: 2n ** 60n + 1n });

  expect(await control.getBalances({ wallet })).toEqual({
    sats: 0n,
    usdbBaseUnits: 2n ** 60n + 1n,
  });
});

test('the HTTP control client reports the error of a failed command', async () => {
  const control = createControlClient(await createTestNetwork());

  await expect(control.setPrice({ price: '-1' })).rejects.toThrow(
    'price=-1 must be a positive decimal',
  );
});
