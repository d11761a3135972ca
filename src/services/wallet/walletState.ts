import type { Transaction } from '../../domain/history/transaction';
import { BALANCE_KINDS, type Balances } from '../../domain/money/money';
import type { HistoryRecords } from '../history/historyRecords';
import { createObservableStore, type ObservableStore } from '../observableStore';
import { hasSameEncoding } from '../storage/recordFormat';
import type { RecordStore } from '../storage/recordStore';
import { SUMMARY_RECORD, type WalletSummary } from './walletSummary';

const RECENT_TRANSACTION_COUNT = 5;
const MS_PER_MINUTE = 60_000;

/** Each field keeps its identity until its content changes, so an idle screen does not render. */
export interface WalletSnapshot extends WalletSummary {
  /** Newest first. Unset until the records are read and the network has been read once. */
  transactions?: Transaction[];
  /** The transfers fetched so far, while older history is being restored. */
  restoredTransferCount?: number;
  /** The last payment that was seen to arrive since unlock. */
  latestReceipt?: Transaction;
  isNetworkReachable: boolean;
  damagedRecordCount: number;
}

function keepIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && hasSameEncoding(previous, next) ? previous : next;
}

/** What the screens observe of the open wallet. */
export class WalletState {
  readonly snapshot: ObservableStore<WalletSnapshot>;

  constructor(
    summary: WalletSummary | undefined,
    private readonly records: HistoryRecords,
    private readonly store: RecordStore,
  ) {
    this.snapshot = createObservableStore<WalletSnapshot>({
      ...summary,
      isNetworkReachable: true,
      damagedRecordCount: 0,
    });
  }

  publishBalances(balances: Balances): void {
    this.publishChanges({
      balances: keepIfEqual(this.snapshot.getValue().balances, balances),
      // The screen shows whole minutes, and anything finer would cost a write on every poll.
      balancesUpdatedAtMs: Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE,
    });
  }

  publishHistory(): void {
    const { records } = this;
    const hasSynced = records.feedPositions.rows.size === BALANCE_KINDS.length;
    if (!hasSynced) return;
    const transactions = records.getHistory();
    const recentTransactions = transactions.slice(0, RECENT_TRANSACTION_COUNT);
    this.publishChanges({
      transactions,
      recentTransactions: keepIfEqual(
        this.snapshot.getValue().recentTransactions,
        recentTransactions,
      ),
      damagedRecordCount: records.damagedRecordCount,
    });
    this.publishRestoreProgress();
  }

  publishRestoreProgress(): void {
    const { isBackfilling, transfers } = this.records;
    this.publishChanges({ restoredTransferCount: isBackfilling ? transfers.rows.size : undefined });
  }

  publishChanges(changes: Partial<WalletSnapshot>): void {
    const previous = this.snapshot.getValue();
    const next = { ...previous, ...changes };
    this.snapshot.setValue(next);

    const { balances, balancesUpdatedAtMs, recentTransactions } = next;
    const hasSummaryChanged =
      balances !== previous.balances ||
      balancesUpdatedAtMs !== previous.balancesUpdatedAtMs ||
      recentTransactions !== previous.recentTransactions;
    if (hasSummaryChanged) {
      void this.store.writeCache(SUMMARY_RECORD, {
        balances,
        balancesUpdatedAtMs,
        recentTransactions,
      });
    }
  }
}
