import { PUBLIC_API_URL } from '../dev/devFetch';
import { createFakeSparkSdk } from '../dev/fakes/spark/createFakeSparkSdk';
import {
  ORCHESTRA_API_KEY,
  ORCHESTRA_URL,
  USDB_TOKEN_IDENTIFIER,
} from '../dev/simulator/constants';
import { createSimulator, type Simulator } from '../dev/simulator/createSimulator';
import type { Fault } from '../dev/simulator/faults';
import type { AppConfig } from '../src/dependencies';
import { parsePaymentInput } from '../src/domain/payment-input/parsePaymentInput';
import type { ConversionRequest, PaymentRequest } from '../src/domain/payments/quote';
import { deriveWalletKeys } from '../src/services/keystore/keyDerivation';
import type { SparkClient } from '../src/services/spark/sparkSdk';
import { openWallet } from '../src/services/wallet/openWallet';
import { buildSats } from './buildMoney';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createStubBackend } from './stubBackend';
import { unwrapResult } from './unwrapResult';

export const WALLET_KEYS = deriveWalletKeys(new Uint8Array(64).fill(7), 'regtest');

export const WALLET_CONFIG: AppConfig = {
  network: 'regtest',
  apiUrl: PUBLIC_API_URL,
  usdbTokenIdentifier: USDB_TOKEN_IDENTIFIER,
  orchestra: { baseUrl: ORCHESTRA_URL, apiKey: ORCHESTRA_API_KEY },
  version: '1.0.0',
};

interface HarnessOptions {
  sats?: bigint;
  usdbBaseUnits?: bigint;
  config?: Partial<AppConfig>;
  /** Replaces some of the fake SDK's methods. */
  overrideClient?: (client: SparkClient) => Partial<SparkClient>;
  simulator?: Simulator;
  items?: Map<string, string>;
}

/** Opens the real wallet services on an in-process simulator. Needs `installFakeClock`. */
export async function openWalletHarness(options: HarnessOptions = {}) {
  const { simulator = createSimulator(), sats, usdbBaseUnits, overrideClient } = options;
  const backend = createStubBackend();
  const keyValueStore = createMemoryKeyValueStore(options.items);
  const sdkFetch = jest.fn(simulator.fetch);
  const sdk = createFakeSparkSdk({ ...simulator, fetch: sdkFetch });
  /** Carries the requests to Orchestra and to LNURL services. */
  const serviceFetch = jest.fn(simulator.fetch);

  const services = await openWallet(WALLET_KEYS, {
    config: { ...WALLET_CONFIG, ...options.config },
    fetch: (input, init) =>
      (input instanceof Request ? input.url : String(input)).startsWith(PUBLIC_API_URL)
        ? backend.fetch(input, init)
        : serviceFetch(input, init),
    keyValueStore,
    loadSparkSdk: async () => ({
      async initialize(props) {
        const { wallet } = await sdk.initialize(props);
        return { wallet: { ...wallet, ...overrideClient?.(wallet) } };
      },
    }),
  });
  const { control } = simulator;
  const wallet = services.sparkAddress;
  await control.fundWallet({ wallet, sats, usdbBaseUnits });
  jest.advanceTimersByTime(1_000);

  const resolveText = (text: string) =>
    services.payeeResolver.resolveInput(
      unwrapResult(parsePaymentInput(text, { network: 'regtest', nowMs: Date.now() })),
    );

  async function quotePayment(text: string, request: Partial<PaymentRequest> = {}) {
    const resolved = await resolveText(text);
    if (resolved.kind !== 'pay') throw new Error(`text=${text} has kind=${resolved.kind}`);
    return services.paymentQuoter.quotePayment({
      payee: resolved.payee,
      amount: buildSats(1_000n),
      ...request,
    });
  }

  /** Lets `durationMs` pass, then polls once. */
  async function advanceTime(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    await services.sync.refreshWallet();
    await services.sync.refreshHistoryDetails();
  }

  return {
    services,
    control,
    wallet,
    backend,
    keyValueStore,
    sdkFetch,
    serviceFetch,
    resolveText,
    quotePayment,
    advanceTime,
    getSnapshot: services.snapshot.getValue,
    listTransactions: () => services.snapshot.getValue().transactions ?? [],
    findTransaction: (id: string) =>
      services.snapshot.getValue().transactions?.find((row) => row.id === id),
    listStoredKeys: (name: string) =>
      [...keyValueStore.items.keys()].filter((key) => key.includes(`/${name}`)),
    injectFault: (fault: Fault) => control.injectFault({ wallet, ...fault }),
    clearFaults: () => control.clearFaults(),
    sendPayment: async (text: string, request?: Partial<PaymentRequest>) =>
      services.quoteExecutor.executeQuote(await quotePayment(text, request)),
    convertFunds: async (request: ConversionRequest) =>
      services.quoteExecutor.executeQuote(await services.conversionQuoter.quoteConversion(request)),

    /** Polls until everything that no fault delays has settled. */
    async settleWallet() {
      for (let pollIndex = 0; pollIndex < 3; pollIndex += 1) await advanceTime(10_000);
    },

    async restartApp() {
      await services.close();
      return openWalletHarness({ simulator, items: keyValueStore.items });
    },

    openSecondDevice: () => openWalletHarness({ simulator }),

    /** Passes Orchestra's replies to `path` through `rewrite`, which returns a body or a `Response`. */
    rewriteReplies(path: string, rewrite: (body: Record<string, object>) => object) {
      serviceFetch.mockImplementation(async (input, init) => {
        const response = await simulator.fetch(input, init);
        if (!new URL(String(input)).pathname.endsWith(path)) return response;
        const reply = rewrite(await response.json());
        return reply instanceof Response
          ? reply
          : Response.json(reply, { status: response.status });
      });
    },
  };
}
