import * as v from 'valibot';

import { buildHistory, type HistorySources } from '../../domain/history/buildHistory';
import { swapLookupSchema, type SwapLookup } from '../../domain/history/swapOrder';
import { topUpSchema, type TopUp } from '../../domain/history/topUp';
import type { Transaction } from '../../domain/history/transaction';
import { transferSchema, type Transfer } from '../../domain/history/transfer';
import { balanceKindSchema } from '../../domain/money/moneySchemas';
import { attemptSchema, type Attempt } from '../../domain/payments/attempt';
import { paymentLabelSchema, type PaymentLabel } from '../../domain/payments/paymentLabel';
import { WalletError } from '../../domain/walletError';
import type { RecordStore } from '../storage/recordStore';
import { RecordTable } from '../storage/recordTable';

const noteSchema = v.object({ id: v.string(), text: v.string() });

const feedPositionSchema = v.object({
  id: balanceKindSchema,
  /** By the network's clock. A sync reads back to here. */
  syncedThroughMs: v.number(),
  /** Set while older pages remain to be fetched. */
  backfillCursor: v.optional(v.string()),
});

/** The stored rows that history is computed from. */
export class HistoryRecords {
  // Caches of the network, Orchestra and the backend.
  readonly transfers: RecordTable<Transfer>;
  readonly feedPositions: RecordTable<v.InferOutput<typeof feedPositionSchema>>;
  readonly swapLookups: RecordTable<SwapLookup>;
  readonly topUps: RecordTable<TopUp>;
  // What only this device knows.
  readonly attempts: RecordTable<Attempt>;
  readonly labels: RecordTable<PaymentLabel>;
  readonly notes: RecordTable<v.InferOutput<typeof noteSchema>>;

  /** Live views of the tables. */
  readonly sources: HistorySources;
  private history = { revision: 0, transactions: [] as Transaction[] };

  constructor(store: RecordStore) {
    this.transfers = new RecordTable(store, {
      name: 'transfers',
      rowSchema: transferSchema,
      pageSize: 100,
    });
    this.feedPositions = new RecordTable(store, {
      name: 'feeds',
      rowSchema: feedPositionSchema,
      pageSize: 1,
    });
    this.swapLookups = new RecordTable(store, {
      name: 'swaps',
      rowSchema: swapLookupSchema,
      pageSize: 100,
    });
    this.topUps = new RecordTable(store, {
      name: 'top-ups',
      rowSchema: topUpSchema,
      pageSize: 100,
    });
    this.attempts = new RecordTable(store, {
      name: 'journal',
      rowSchema: attemptSchema,
      pageSize: 1,
    });
    this.labels = new RecordTable(store, {
      name: 'labels',
      rowSchema: paymentLabelSchema,
      pageSize: 50,
    });
    this.notes = new RecordTable(store, { name: 'notes', rowSchema: noteSchema, pageSize: 20 });
    this.sources = {
      transfers: this.transfers.rows,
      swapLookups: this.swapLookups.rows,
      topUps: this.topUps.rows,
      attempts: this.attempts.rows,
      labels: this.labels.rows,
      notes: this.notes.rows,
    };
  }

  /** Counts the unreadable records that the network cannot replace. They are left as they are. */
  get damagedRecordCount(): number {
    const tables = [this.attempts, this.labels, this.notes];
    return tables.reduce((sum, table) => sum + table.damagedPageCount, 0);
  }

  /** Whether older pages remain to be fetched, as they do after a restore. */
  get isBackfilling(): boolean {
    return this.feedPositions.listRows().some(({ backfillCursor }) => backfillCursor);
  }

  /** Reads every table, once, and discards the damaged parts of the caches. */
  async load(): Promise<void> {
    const caches = [this.feedPositions, this.transfers, this.swapLookups, this.topUps];
    try {
      await Promise.all(
        [...caches, this.attempts, this.labels, this.notes].map((table) => table.load()),
      );
      // An incremental sync stops at what it knows, so it must start over to reach the lost rows.
      if (this.transfers.hasDamagedPages) await this.feedPositions.removeAllRows();
      if (this.topUps.hasDamagedPages) await this.topUps.removeAllRows();
      for (const cache of caches) await cache.removeDamagedPages();
    } catch (error) {
      throw new WalletError('storage_failed', 'The history records could not be read', {
        cause: error,
      });
    }
  }

  /** Returns the same array until a row changes. */
  getHistory(): Transaction[] {
    const tables = [
      this.transfers,
      this.swapLookups,
      this.topUps,
      this.attempts,
      this.labels,
      this.notes,
    ];
    const revision = tables.reduce((sum, table) => sum + table.revision, 0);
    if (revision !== this.history.revision) {
      this.history = { revision, transactions: buildHistory(this.sources) };
    }
    return this.history.transactions;
  }
}
