import { createFakeSparkSdk } from '../../dev/fakes/spark/createFakeSparkSdk';
import type { KeyValueStore } from '../../src/services/storage/keyValueStore';
import { openWallet } from '../../src/services/wallet/openWallet';
import type { WalletServices } from '../../src/services/wallet/walletServices';
import { WALLET_CONFIG, WALLET_KEYS } from '../walletHarness';
import type { Network } from './network';

export interface AppProcess {
  services: WalletServices;
  /** Settles as `promise` does, or resolves to `undefined` once the process is killed. */
  raceKill<Value>(promise: Promise<Value>): Promise<Value | undefined>;
  kill(): void;
}

/**
 * Opens the real services with a checkpoint before and after every request and storage write.
 * Nothing else outlives a process, so a kill at each checkpoint stands for a kill at any await.
 */
export async function startProcess(
  network: Network,
  storage: KeyValueStore,
  onCheckpoint: () => void,
): Promise<AppProcess> {
  let isKilled = false;
  let notifyKilled: (value: undefined) => void;
  const killed = new Promise<undefined>((resolve) => (notifyKilled = resolve));

  async function passCheckpoint() {
    if (!isKilled) onCheckpoint();
    if (isKilled) await new Promise(() => undefined);
  }

  function addCheckpoints<Args extends unknown[], Value>(call: (...args: Args) => Promise<Value>) {
    return async (...args: Args) => {
      await passCheckpoint();
      return call(...args).finally(passCheckpoint);
    };
  }

  const fetch = addCheckpoints(network.fetch);
  const services = await openWallet(WALLET_KEYS, {
    config: WALLET_CONFIG,
    fetch,
    keyValueStore: {
      ...storage,
      setItem: addCheckpoints(storage.setItem),
      multiRemove: addCheckpoints(storage.multiRemove),
    },
    loadSparkSdk: async () => createFakeSparkSdk({ ...network.simulator, fetch }),
  });
  return {
    services,
    raceKill: (promise) => Promise.race([killed, promise]),
    kill() {
      isKilled = true;
      notifyKilled(undefined);
    },
  };
}
