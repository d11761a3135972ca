import type { Network } from '../../domain/network';
import { WalletError } from '../../domain/walletError';
import { SPARK_ACCOUNT_NUMBERS } from '../keystore/keyDerivation';
import type { WalletKeys } from '../keystore/walletKeys';
import { runWithTimeout } from '../timing/runWithTimeout';
import { findRefusalCode } from './sparkErrors';
import type { LoadSparkSdk, SparkClient } from './sparkSdk';

const SEED_LENGTH = 64;
const REQUEST_TIMEOUT_MS = 30_000;
/** The SDK's requests have no deadline. Connecting also renews leaves, which can be slow. */
const CONNECT_TIMEOUT_MS = 90_000;
const SDK_NETWORKS = { mainnet: 'MAINNET', regtest: 'REGTEST' } as const;

/** The SDK's wallet. It connects on the first request, and again after a failed connection. */
export class SparkConnection {
  private client: Promise<SparkClient> | undefined;
  private isClosed = false;

  constructor(
    private readonly keys: WalletKeys,
    private readonly network: Network,
    private readonly loadSparkSdk: LoadSparkSdk,
  ) {}

  /** Runs a call that moves no funds. Every failure is a `WalletError`. */
  async request<Value>(call: (client: SparkClient) => Value | Promise<Value>): Promise<Value> {
    try {
      return await runWithTimeout(REQUEST_TIMEOUT_MS, async () => call(await this.getClient()));
    } catch (error) {
      const code = findRefusalCode(error) ?? 'network_unreachable';
      throw new WalletError(code, `Spark request failed with code=${code}`, { cause: error });
    }
  }

  /** Does not wait for the SDK, which may be stuck on the network. */
  close(): void {
    this.isClosed = true;
    void Promise.allSettled([this.client?.then((client) => client.cleanup())]);
  }

  private getClient(): Promise<SparkClient> {
    if (this.isClosed) throw new Error('SparkConnection is closed');
    this.client ??= runWithTimeout(CONNECT_TIMEOUT_MS, ({ signal }) => this.connect(signal)).catch(
      (error: unknown) => {
        this.client = undefined;
        throw error;
      },
    );
    return this.client;
  }

  private async connect(signal: AbortSignal): Promise<SparkClient> {
    const { seed, identityPublicKey } = this.keys;
    // Given an empty seed, the SDK silently creates a new wallet.
    if (seed.length !== SEED_LENGTH) {
      throw new Error(`seed has length=${seed.length}, expected ${SEED_LENGTH}`);
    }
    const sdk = await this.loadSparkSdk();
    const { wallet } = await sdk.initialize({
      mnemonicOrSeed: seed,
      accountNumber: SPARK_ACCOUNT_NUMBERS[this.network],
      options: { network: SDK_NETWORKS[this.network] },
    });
    try {
      if ((await wallet.getIdentityPublicKey()) !== identityPublicKey) {
        throw new Error('The SDK derived another identityPublicKey than the stored one');
      }
      // A wallet's history is public by default.
      await wallet.setPrivacyEnabled(true);
      if (signal.aborted) throw new Error(`Connected after timeoutMs=${CONNECT_TIMEOUT_MS}`);
      return wallet;
    } catch (error) {
      await wallet.cleanup();
      throw error;
    }
  }
}
