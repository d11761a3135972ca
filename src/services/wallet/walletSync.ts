import { Mutex } from 'async-mutex';

import type { TopUp } from '../../domain/history/topUp';
import { hasErrorCode } from '../../domain/walletError';
import type { HistoryRecords } from '../history/historyRecords';
import type { SwapOrderSync } from '../history/swapOrderSync';
import type { TopUpSync } from '../history/topUpSync';
import type { TransferSync } from '../history/transferSync';
import type { AttemptReconciler } from '../payments/attemptReconciler';
import { readClocks } from '../timing/clockReading';
import type { BalanceSync } from './balanceSync';
import type { WalletState } from './walletState';

/** For this long after a payment, the user is probably watching for its result. */
const RESULT_WINDOW_MS = 60_000;

interface WalletSyncOptions {
  records: HistoryRecords;
  state: WalletState;
  balanceSync: BalanceSync;
  transferSync: TransferSync;
  swapOrderSync: SwapOrderSync;
  topUpSync: TopUpSync;
  reconciler: AttemptReconciler;
}

/** Brings the wallet's state up to date. It sets no timer: the app polls it in the foreground. */
export class WalletSync {
  private readonly refreshMutex = new Mutex();

  constructor(private readonly options: WalletSyncOptions) {}

  get isAwaitingResult(): boolean {
    return this.options.records.attempts
      .listRows()
      .some(({ createdAtMs }) => Math.abs(Date.now() - createdAtMs) < RESULT_WINDOW_MS);
  }

  /** Makes no request, so History works offline. */
  async loadStoredHistory(): Promise<void> {
    await this.options.records.load();
    this.options.state.publishHistory();
  }

  /** Fetches balances and new transfers, and resolves pending payments. */
  refreshWallet(): Promise<void> {
    const { state, swapOrderSync, reconciler } = this.options;
    return this.refreshMutex.runExclusive(async () => {
      const startedAt = readClocks();
      const ordersSynced = swapOrderSync.syncOwnOrders();
      await this.readWalletNetwork();
      await ordersSynced;
      state.publishHistory();
      this.publishLatestReceipt();
      await reconciler.reconcileAttempts(startedAt);
      state.publishHistory();
    });
  }

  /**
   * Fetches older history, and labels transfers as swaps and top-ups. It is apart from
   * `refreshWallet`, so that a long restore or a slow backend never delays a payment's result.
   */
  async refreshHistoryDetails(): Promise<void> {
    const { records, state, topUpSync } = this.options;
    await records.load();
    const { latestReceipt } = state.snapshot.getValue();
    await Promise.allSettled(
      [topUpSync.syncTopUpsIfDue(latestReceipt), this.restoreOlderHistory()].map((task) =>
        task.finally(() => state.publishHistory()),
      ),
    );
  }

  /** Call it after starting a top-up, or on seeing that one has changed. */
  async refreshTopUps(): Promise<void> {
    await this.options.topUpSync.syncTopUps();
    await this.loadStoredHistory();
  }

  async readStoredTopUp(id: string): Promise<TopUp | undefined> {
    const { topUps } = this.options.records;
    await topUps.load();
    return topUps.rows.get(id);
  }

  private async readWalletNetwork(): Promise<void> {
    const { state, transferSync, balanceSync } = this.options;
    try {
      // The balances are read second, so they include every transfer that history shows.
      await transferSync.syncNewestTransfers().finally(() => balanceSync.refreshBalances());
      state.publishChanges({ isNetworkReachable: true });
    } catch (error) {
      const isNetworkError =
        hasErrorCode(error, 'network_unreachable') || hasErrorCode(error, 'network_refused');
      state.publishChanges({ isNetworkReachable: !isNetworkError });
      throw error;
    }
    state.publishHistory();
  }

  private async restoreOlderHistory(): Promise<void> {
    const { records, state, transferSync, swapOrderSync } = this.options;
    await swapOrderSync.lookUpDeposits();
    while (records.isBackfilling) {
      state.publishRestoreProgress();
      await transferSync.backfillNextPages();
    }
  }

  /** The output or refund of a swap has no row of its own, and so is no receipt. */
  private publishLatestReceipt(): void {
    const { records, state, transferSync } = this.options;
    const receiptIds = new Set(transferSync.takeNewReceiptIds());
    const latestReceipt =
      receiptIds.size > 0 ? records.getHistory().find(({ id }) => receiptIds.has(id)) : undefined;
    if (latestReceipt) state.publishChanges({ latestReceipt });
  }
}
