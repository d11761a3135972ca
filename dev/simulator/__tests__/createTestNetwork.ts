import { createFakeSparkSdk } from '../../fakes/spark/createFakeSparkSdk';
import { createSimulator } from '../createSimulator';
import { encodeAddress } from '../spark/address';

/** A simulator on a manual clock, with one connected wallet that holds `funds`. */
export async function createTestNetwork(funds = {}) {
  let nowMs = Date.UTC(2027, 0, 1);
  const simulator = createSimulator({ now: () => nowMs });
  let walletCount = 0;

  async function connectWallet() {
    const mnemonicOrSeed = new Uint8Array(64).fill(++walletCount);
    const { wallet: client } = await createFakeSparkSdk(simulator).initialize({ mnemonicOrSeed });
    return { client, wallet: encodeAddress(await client.getIdentityPublicKey()) };
  }

  function advanceClock(durationMs = 1_000) {
    nowMs += durationMs;
  }

  const { client, wallet } = await connectWallet();
  await simulator.control.fundWallet({ wallet, ...funds });
  return { ...simulator, client, wallet, connectWallet, advanceClock };
}
