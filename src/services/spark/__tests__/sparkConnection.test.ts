import { installFakeClock } from '../../../../test-support/fakeClock';
import { openWalletHarness, WALLET_KEYS } from '../../../../test-support/walletHarness';
import { SparkConnection } from '../sparkConnection';

installFakeClock();

function createConnection({
  keys = WALLET_KEYS,
  identityPublicKey = WALLET_KEYS.identityPublicKey,
} = {}) {
  const wallet = {
    getIdentityPublicKey: async () => identityPublicKey,
    setPrivacyEnabled: jest.fn(),
    cleanup: jest.fn(),
  };
  const initialize = jest.fn(async () => ({ wallet }));
  const connection = new SparkConnection(keys, 'mainnet', async () => ({ initialize }));
  return { connection, wallet, initialize, sendRequest: () => connection.request(() => 'reply') };
}

test('connects once, to account 1 on mainnet', async () => {
  const { sendRequest, initialize } = createConnection();

  await Promise.all([sendRequest(), sendRequest()]);

  expect(initialize.mock.calls).toEqual([
    [{ mnemonicOrSeed: WALLET_KEYS.seed, accountNumber: 1, options: { network: 'MAINNET' } }],
  ]);
});

test('turns privacy mode on', async () => {
  const app = await openWalletHarness();

  await app.settleWallet();

  expect(await app.control.getWallet(app)).toMatchObject({ isPrivacyEnabled: true });
});

test('never gives the SDK an empty seed', async () => {
  const { sendRequest, initialize } = createConnection({
    keys: { ...WALLET_KEYS, seed: new Uint8Array() },
  });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });

  expect(initialize).not.toHaveBeenCalled();
});

test('closes a wallet that has another identity key', async () => {
  const { sendRequest, wallet } = createConnection({ identityPublicKey: '02aa' });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });

  expect(wallet.cleanup).toHaveBeenCalled();
});

test('connects again after a failed connection', async () => {
  const { sendRequest, initialize } = createConnection();
  initialize.mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });

  expect(await sendRequest()).toBe('reply');
});

test('closes the SDK and takes no more requests', async () => {
  const { connection, sendRequest, wallet } = createConnection();
  await sendRequest();

  connection.close();

  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });
  expect(wallet.cleanup).toHaveBeenCalled();
});

test('replaces a connection that hangs, and closes it if it opens later', async () => {
  const { sendRequest, initialize, wallet } = createConnection();
  const lateWallet = { ...wallet, cleanup: jest.fn() };
  initialize.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 100_000, { wallet: lateWallet })),
  );
  await Promise.allSettled([sendRequest(), jest.advanceTimersByTimeAsync(90_000)]);

  expect(await sendRequest()).toBe('reply');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(lateWallet.cleanup).toHaveBeenCalled();
});
