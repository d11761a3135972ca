import { installFakeClock } from '../../../../test-support/fakeClock';
import { createStubBackend } from '../../../../test-support/stubBackend';
import { openWalletHarness, WALLET_CONFIG } from '../../../../test-support/walletHarness';
import { deriveWalletKeys } from '../../keystore/keyDerivation';
import { openWallet } from '../openWallet';

installFakeClock();

test('reads no address, balance or history that another wallet left on the phone', async () => {
  const previousApp = await openWalletHarness({ sats: 10_000n });
  previousApp.backend.routes['GET /address'] = { username: 'sam', domain: 'twofold.example' };
  await previousApp.services.lightningAddress.getAddress();
  await previousApp.settleWallet();

  const services = await openWallet(deriveWalletKeys(new Uint8Array(64).fill(8), 'regtest'), {
    config: WALLET_CONFIG,
    fetch: createStubBackend().fetch,
    keyValueStore: previousApp.keyValueStore,
    loadSparkSdk: jest.fn(),
  });
  await services.sync.loadStoredHistory();

  expect(await services.lightningAddress.getAddress()).toBeNull();
  expect(services.snapshot.getValue()).toEqual({ isNetworkReachable: true, damagedRecordCount: 0 });
});
