import type { SparkClient, SparkSdk } from '../../../src/services/spark/sparkSdk';
import type { SimulatorConnection } from '../../simulator/controlClient';
import { deriveIdentity } from './identity';
import { createLightningInvoice, payLightningInvoice } from './lightning';
import { callSimulator } from './session';
import type { Session } from './session';
import { fulfillSparkInvoice } from './sparkInvoices';
import {
  getBalance,
  queryTokenTransactionsByTxHashes,
  queryTokenTransactionsWithFilters,
} from './tokenQueries';
import { buildReceiveRequest, buildWalletTransfer } from './transferResults';
import { transferSats, transferTokens } from './transfers';

function createClient(session: Session): SparkClient {
  const { identityKey } = session;
  return {
    cleanup: () => Promise.resolve(),
    experimental_syncWallet: () => Promise.resolve(),
    getIdentityPublicKey: () => Promise.resolve(identityKey),
    getBalance: () => getBalance(session),
    createLightningInvoice: (params) => createLightningInvoice(session, params),
    payLightningInvoice: (params) => payLightningInvoice(session, params),
    fulfillSparkInvoice: (requests) => fulfillSparkInvoice(session, requests),
    transfer: (params) => transferSats(session, params),
    transferTokens: (params) => transferTokens(session, params),
    queryTokenTransactionsByTxHashes: (hashes) => queryTokenTransactionsByTxHashes(session, hashes),
    queryTokenTransactionsWithFilters: (params) =>
      queryTokenTransactionsWithFilters(session, params),

    async getLightningSendFeeEstimate(params) {
      return Number(await callSimulator(session, 'getLightningSendFeeEstimate', params));
    },

    async getLightningReceiveRequest(id) {
      const receive = await callSimulator(session, 'getLightningReceiveRequest', { id });
      return receive && buildReceiveRequest(receive);
    },

    async getTransfer(id) {
      const transfer = await callSimulator(session, 'getTransfer', { id });
      return transfer && buildWalletTransfer(transfer, identityKey);
    },

    async getTransfers(limit = 20, offset = 0) {
      const page = await callSimulator(session, 'getTransfers', { limit, offset });
      const transfers = page.transfers.map((transfer) =>
        buildWalletTransfer(transfer, identityKey),
      );
      return { transfers, offset: page.offset };
    },

    async setPrivacyEnabled(isEnabled) {
      const privateEnabled = await callSimulator(session, 'setPrivacyEnabled', { isEnabled });
      return { ownerIdentityPublicKey: identityKey, privateEnabled };
    },
  };
}

/** Creates a stand-in for the Spark SDK that keeps its keys locally and its funds in the simulator. */
export function createFakeSparkSdk({
  fetch,
  simulatorUrl,
  now = () => Date.now(),
}: SimulatorConnection & Partial<Pick<Session, 'now'>>): SparkSdk {
  return {
    async initialize({ mnemonicOrSeed, accountNumber, options }) {
      const network = options?.network === 'MAINNET' ? 'MAINNET' : 'REGTEST';
      const defaultAccountNumber = network === 'REGTEST' ? 0 : 1;
      const keyPair = deriveIdentity(mnemonicOrSeed, accountNumber ?? defaultAccountNumber);
      const session: Session = { ...keyPair, fetch, simulatorUrl, network, now };
      await callSimulator(session, 'initialize');
      return { wallet: createClient(session) };
    },
  };
}
