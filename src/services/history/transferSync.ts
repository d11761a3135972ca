import { Mutex } from 'async-mutex';

import { isTransferFinal, type Transfer } from '../../domain/history/transfer';
import { BALANCE_KINDS, type BalanceKind } from '../../domain/money/money';
import type { TransferFeed, TransferPage } from '../spark/transferFeed';
import type { HistoryRecords } from './historyRecords';

const NEWEST_PAGE_SIZE = 20;
const OLDER_PAGE_SIZE = 100;

/** A transfer can be listed after newer ones, so each sync reads this many known rows again. */
const OVERLAP_ROW_COUNT = 10;

/** Copies the wallet network's transfers into the local records. */
export class TransferSync {
  /** One request at a time for each feed, so that an older reply never overwrites a newer one. */
  private readonly mutexes = { cash: new Mutex(), bitcoin: new Mutex() };
  private readonly newReceiptIds: string[] = [];

  constructor(
    private readonly records: HistoryRecords,
    private readonly feeds: Record<BalanceKind, TransferFeed>,
  ) {}

  /** Fetches what is new since the last sync, and the status of every unsettled transfer. */
  async syncNewestTransfers(): Promise<void> {
    await this.records.load();
    await this.runOnEachFeed(async (balance) => {
      const fetchedTransfers = await this.fetchNewestPages(balance);
      await this.fetchUnsettledTransfers(balance, new Set(fetchedTransfers.map(({ id }) => id)));
    });
  }

  backfillNextPages(): Promise<void> {
    return this.runOnEachFeed(async (balance) => {
      const { transfers, feedPositions } = this.records;
      const cursor = feedPositions.rows.get(balance)?.backfillCursor;
      if (cursor === undefined) return;
      const page = await this.feeds[balance].fetchPage(OLDER_PAGE_SIZE, cursor, transfers.rows);
      await transfers.putRows(page.transfers);
      await feedPositions.updateRow(balance, { backfillCursor: page.olderCursor });
    });
  }

  /** Returns the incoming transfers that have completed since the last call. */
  takeNewReceiptIds(): string[] {
    return this.newReceiptIds.splice(0);
  }

  private async runOnEachFeed(operation: (balance: BalanceKind) => Promise<void>): Promise<void> {
    await Promise.all(
      BALANCE_KINDS.map((balance) => this.mutexes[balance].runExclusive(() => operation(balance))),
    );
  }

  /** The position is written last, so an interrupted sync starts over and leaves no gap. */
  private async fetchNewestPages(balance: BalanceKind): Promise<Transfer[]> {
    const { transfers, feedPositions } = this.records;
    const position = feedPositions.rows.get(balance);
    const newestPage = await this.feeds[balance].fetchPage(
      NEWEST_PAGE_SIZE,
      undefined,
      transfers.rows,
    );
    const syncedThroughMs = newestPage.transfers[OVERLAP_ROW_COUNT]?.createdAtMs ?? 0;

    if (position) {
      await this.storePagesBackTo(balance, newestPage, position.syncedThroughMs);
      await feedPositions.updateRow(balance, { syncedThroughMs });
    } else {
      await transfers.putRows(newestPage.transfers);
      await feedPositions.putRows([
        { id: balance, syncedThroughMs, backfillCursor: newestPage.olderCursor },
      ]);
    }
    return newestPage.transfers;
  }

  /** A sender can backdate a token transaction, so only a row that is known already ends the search. */
  private async storePagesBackTo(
    balance: BalanceKind,
    page: TransferPage,
    timeMs: number,
  ): Promise<void> {
    const { rows } = this.records.transfers;
    const hasReachedTime = page.transfers.some(
      ({ id, createdAtMs }) => createdAtMs <= timeMs && rows.has(id),
    );
    if (!hasReachedTime && page.olderCursor !== undefined) {
      const olderPage = await this.feeds[balance].fetchPage(
        OLDER_PAGE_SIZE,
        page.olderCursor,
        rows,
      );
      await this.storePagesBackTo(balance, olderPage, timeMs);
    }
    // Older pages are stored first, so that no known row has a gap behind it.
    await this.storeUpdates(page.transfers);
  }

  private async fetchUnsettledTransfers(
    balance: BalanceKind,
    fetchedIds: Set<string>,
  ): Promise<void> {
    const { transfers, attempts } = this.records;
    const unsettledIds = transfers
      .listRows()
      .filter(
        (transfer) =>
          transfer.balance === balance &&
          !isTransferFinal(transfer) &&
          !fetchedIds.has(transfer.id),
      )
      .map(({ id }) => id);
    const unlistedIds = attempts
      .listRows()
      .flatMap((attempt) =>
        attempt.balance === balance && attempt.transferId ? [attempt.transferId] : [],
      )
      .filter((id) => !transfers.rows.has(id));
    await this.storeUpdates(
      await this.feeds[balance].fetchByIds([...unsettledIds, ...unlistedIds], transfers.rows),
    );
  }

  private async storeUpdates(updates: Transfer[]): Promise<void> {
    const { transfers } = this.records;
    const receipts = updates.filter(
      ({ id, direction, status }) =>
        direction === 'incoming' &&
        status === 'completed' &&
        transfers.rows.get(id)?.status !== status,
    );
    await transfers.putRows(updates);
    this.newReceiptIds.push(...receipts.map(({ id }) => id));
  }
}
