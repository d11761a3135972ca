import type { Transaction } from '../src/domain/history/transaction';
import { RecordStore } from '../src/services/storage/recordStore';
import { SUMMARY_RECORD } from '../src/services/wallet/walletSummary';
import { buildTransaction } from './buildTransaction';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import type { TestWallet } from './testWallet';

/** Writes Home's cached rows. The first sync replaces them, so launch the app offline. */
export function storeRecentTransactions(wallet: TestWallet, rows: Partial<Transaction>[]) {
  const keyValueStore = createMemoryKeyValueStore(wallet.storage.records);
  return new RecordStore(keyValueStore, `wallet:${wallet.keys.walletId}`).write(SUMMARY_RECORD, {
    recentTransactions: rows.map((row, index) => buildTransaction({ id: `row-${index}`, ...row })),
  });
}
