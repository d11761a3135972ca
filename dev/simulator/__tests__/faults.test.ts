import { ORCHESTRA_URL } from '../constants';
import { createSimulator } from '../createSimulator';
import { createTestNetwork } from './createTestNetwork';

test.each([
  ['unreachable', 14, 0n],
  ['refused', 7, 0n],
  ['retry_rejected', 9, 40n],
  ['response_lost', 14, 40n],
])(
  'a transfer under the %s fault fails with gRPC code %i and moves %s',
  async (kind, code, sats) => {
    const { client, control, wallet } = await createTestNetwork({ sats: 100n });
    const receiverSparkAddress = await control.createSparkAddress();
    await control.injectFault({ wallet, kind });

    const transfer = client.transfer({ amountSats: 40, receiverSparkAddress });

    await expect(transfer).rejects.toMatchObject({
      name: 'SparkRequestError',
      originalError: { code },
    });
    expect(await control.getBalances({ wallet: receiverSparkAddress })).toMatchObject({ sats });
  },
);

test('a fault affects only its wallet', async () => {
  const { client, control, wallet, connectWallet } = await createTestNetwork();
  await control.injectFault({ wallet, kind: 'unreachable' });

  const other = await connectWallet();
  await control.clearFaults({ wallet: other.wallet });

  await expect(other.client.getBalance()).resolves.toMatchObject({ balance: 0n });
  await expect(client.getBalance()).rejects.toThrow('UNAVAILABLE');
});

test('a fault affects only its operation, count times', async () => {
  const { client, control, wallet } = await createTestNetwork();

  await control.injectFault({ wallet, kind: 'unreachable', operation: 'getBalance', count: 1 });

  await expect(client.getTransfers()).resolves.toMatchObject({ transfers: [] });
  await expect(client.getBalance()).rejects.toThrow('UNAVAILABLE');
  await expect(client.getBalance()).resolves.toMatchObject({ balance: 0n });
});

test('late history hides a row whose funds have moved', async () => {
  const { client, control, wallet, advanceClock } = await createTestNetwork();
  await control.injectFault({ wallet, kind: 'late_history', delayMs: 15_000 });

  await control.fundWallet({ wallet, sats: 5n });

  expect((await client.getBalance()).balance).toBe(5n);
  expect((await client.getTransfers()).transfers).toHaveLength(0);
  advanceClock(15_000);
  expect((await client.getTransfers()).transfers).toHaveLength(1);
});

test('a late claim keeps sats incoming until the fault is cleared', async () => {
  const { client, control, wallet } = await createTestNetwork();
  await control.injectFault({ wallet, kind: 'late_claim' });
  await control.fundWallet({ wallet, sats: 5n });
  expect((await client.getBalance()).satsBalance).toEqual({
    available: 0n,
    owned: 0n,
    incoming: 5n,
  });

  await control.clearFaults({ wallet });

  expect((await client.getBalance()).satsBalance).toEqual({
    available: 5n,
    owned: 5n,
    incoming: 0n,
  });
});

test('aborting a slow request rejects it', async () => {
  const { control, fetch } = createSimulator({ sleep: () => new Promise(() => undefined) });
  await control.injectFault({ kind: 'slow' });
  const controller = new AbortController();

  const response = fetch(`${ORCHESTRA_URL}/limits`, { signal: controller.signal });
  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});

test('a host that is not simulated is unreachable', async () => {
  await expect(createSimulator().fetch('https://unknown.example/')).rejects.toThrow(
    'Network request failed',
  );
});
