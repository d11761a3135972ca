import type { AppDependencies } from '../../dependencies';
import { LightningAddressService } from '../addresses/lightningAddressService';
import { createApiClient } from '../api/apiClient';
import { FavouriteService } from '../favourites/favouriteService';
import { HistoryRecords } from '../history/historyRecords';
import { SwapOrderSync } from '../history/swapOrderSync';
import { TopUpSync } from '../history/topUpSync';
import { TransferSync } from '../history/transferSync';
import type { WalletKeys } from '../keystore/walletKeys';
import { LnurlClient } from '../lnurl/lnurlClient';
import { AttemptReconciler } from '../payments/attemptReconciler';
import { AttemptSender } from '../payments/attemptSender';
import { ConversionQuoter } from '../payments/conversionQuoter';
import { PayeeResolver } from '../payments/payeeResolver';
import { PaymentPlanner } from '../payments/paymentPlanner';
import { PaymentQuoter } from '../payments/paymentQuoter';
import { QuoteExecutor } from '../payments/quoteExecutor';
import { PriceService } from '../prices/priceService';
import { createWalletNetwork } from '../spark/walletNetwork';
import { RecordStore } from '../storage/recordStore';
import { CardService } from '../top-ups/cardService';
import { DepositService } from '../top-ups/depositService';
import { BalanceSync } from './balanceSync';
import type { WalletServices } from './walletServices';
import { WalletState } from './walletState';
import { SUMMARY_RECORD } from './walletSummary';
import { WalletSync } from './walletSync';

/** Wires the services of an unlocked wallet. It reads one small record and makes no request. */
export async function openWallet(
  keys: WalletKeys,
  dependencies: Omit<AppDependencies, 'device'>,
): Promise<WalletServices> {
  const { config, fetch, keyValueStore } = dependencies;
  const store = new RecordStore(keyValueStore, `wallet:${keys.walletId}`);
  const records = new HistoryRecords(store);
  const state = new WalletState(await store.readCache(SUMMARY_RECORD), records, store);

  const network = createWalletNetwork(keys, dependencies);
  const { connection, swapQuotes } = network;
  const api = createApiClient({ baseUrl: config.apiUrl, fetch, keys });
  const lnurl = new LnurlClient({ fetch, network: config.network });
  const lightningAddress = new LightningAddressService(api, store);

  const balanceSync = new BalanceSync(network.balanceReader, records, state);
  const transferSync = new TransferSync(records, network.feeds);
  const swapOrderSync = new SwapOrderSync(records, network.swapOrders);
  const topUpSync = new TopUpSync(records, api);
  const sender = new AttemptSender({ ...network, records, balanceSync });
  const reconciler = new AttemptReconciler(records, sender, connection);
  const planner = new PaymentPlanner(connection, swapQuotes, lnurl);

  return {
    sparkAddress: network.sparkAddress,
    snapshot: state.snapshot,
    sync: new WalletSync({
      records,
      state,
      balanceSync,
      transferSync,
      swapOrderSync,
      topUpSync,
      reconciler,
    }),
    payeeResolver: new PayeeResolver({ ...network, records, lnurl, lightningAddress }),
    paymentQuoter: new PaymentQuoter(planner, swapQuotes, balanceSync),
    conversionQuoter: new ConversionQuoter(swapQuotes, balanceSync),
    quoteExecutor: new QuoteExecutor({ connection, records, transferSync, sender, state }),
    invoices: network.invoices,
    lightningAddress,
    favourites: new FavouriteService(store),
    prices: new PriceService(api, store),
    cards: new CardService(api, network.sparkAddress),
    deposits: new DepositService(api, network.sparkAddress),
    lnurl,
    api,
    store,
    async saveNote(transactionId, text) {
      await records.load();
      await records.notes.putRows([{ id: transactionId, text }]);
      state.publishHistory();
    },
    close() {
      connection.close();
      return store.close();
    },
  };
}
