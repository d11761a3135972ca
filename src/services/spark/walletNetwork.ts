import type { AppDependencies } from '../../dependencies';
import { encodeSparkAddress } from '../../domain/payment-input/sparkAddress';
import type { BalanceKind } from '../../domain/money/money';
import type { WalletKeys } from '../keystore/walletKeys';
import { BalanceReader } from './balances';
import { InvoiceService } from './invoiceService';
import { OrchestraClient } from './orchestra/orchestraClient';
import { SwapOrders } from './orchestra/swapOrders';
import { SwapQuotes } from './orchestra/swapQuotes';
import { SatsFeed } from './satsFeed';
import { SparkConnection } from './sparkConnection';
import { TokenFeed } from './tokenFeed';
import type { TransferFeed } from './transferFeed';

/** One wallet's access to Spark and to its swap service. */
export interface WalletNetwork {
  identityPublicKey: string;
  sparkAddress: string;
  usdbTokenIdentifier: string;
  connection: SparkConnection;
  balanceReader: BalanceReader;
  feeds: Record<BalanceKind, TransferFeed>;
  invoices: InvoiceService;
  swapQuotes: SwapQuotes;
  swapOrders: SwapOrders;
}

/** Makes no request and does not load the SDK. */
export function createWalletNetwork(
  keys: WalletKeys,
  { config, fetch, loadSparkSdk }: Pick<AppDependencies, 'config' | 'fetch' | 'loadSparkSdk'>,
): WalletNetwork {
  const { identityPublicKey } = keys;
  const { network, usdbTokenIdentifier } = config;
  const sparkAddress = encodeSparkAddress(identityPublicKey, network);
  const account = { identityPublicKey, sparkAddress, usdbTokenIdentifier };
  const connection = new SparkConnection(keys, network, loadSparkSdk);
  const orchestra = new OrchestraClient(config.orchestra, fetch);
  return {
    ...account,
    connection,
    balanceReader: new BalanceReader(connection, usdbTokenIdentifier),
    feeds: {
      cash: new TokenFeed(connection, account),
      bitcoin: new SatsFeed(connection, identityPublicKey),
    },
    invoices: new InvoiceService(connection),
    swapQuotes: new SwapQuotes(orchestra, { sparkAddress, network }),
    swapOrders: new SwapOrders(orchestra),
  };
}
