import { Mutex } from 'async-mutex';

import { isAwaitingDelivery, type TopUp } from '../../domain/history/topUp';
import type { Transaction } from '../../domain/history/transaction';
import { listDeliveryCandidates } from '../../domain/top-up/deliveryCandidates';
import type { ApiClient } from '../api/apiClient';
import { unwrapTimedReply } from '../api/timedReply';
import { RequestThrottle } from '../timing/requestThrottle';
import { decodeTopUp } from '../top-ups/topUpReplies';
import type { HistoryRecords } from './historyRecords';

const PAGE_SIZE = 50;
const PENDING_INTERVAL_MS = 5_000;
/** Still needed when none is pending: another device can start one, and a late one is still credited. */
const IDLE_INTERVAL_MS = 2 * 60_000;
const THROTTLE_KEY = 'top-ups';
/** A provider can report a delivery some polls after the wallet network does. */
const MAX_RECEIPT_CHECK_COUNT = 6;

/** Copies the backend's card purchases and chain deposits into the local records. */
export class TopUpSync {
  private readonly mutex = new Mutex();
  private readonly pendingThrottle = new RequestThrottle(PENDING_INTERVAL_MS);
  private readonly idleThrottle = new RequestThrottle(IDLE_INTERVAL_MS);

  private readonly checkCountsByReceiptId = new Map<string, number>();

  constructor(
    private readonly records: HistoryRecords,
    private readonly api: ApiClient,
  ) {}

  async syncTopUpsIfDue(latestReceipt: Transaction | undefined): Promise<void> {
    if (latestReceipt) await this.checkReceipt(latestReceipt);
    const nowMs = Date.now();
    const isAnyPending = this.records.topUps
      .listRows()
      .some((topUp) => isAwaitingDelivery(topUp, nowMs));
    const throttle = isAnyPending ? this.pendingThrottle : this.idleThrottle;
    if (throttle.isDue(THROTTLE_KEY)) await this.syncTopUps();
  }

  syncTopUps(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Oldest first, so that an interrupted write leaves no gap behind a known top-up.
      await this.records.topUps.putRows((await this.fetchChangedTopUps()).reverse());
      this.pendingThrottle.recordRequest(THROTTLE_KEY);
      this.idleThrottle.recordRequest(THROTTLE_KEY);
    });
  }

  /** Until its top-up names it, a delivery is a second row. */
  private async checkReceipt(receipt: Transaction): Promise<void> {
    const checkCount = this.checkCountsByReceiptId.get(receipt.id) ?? 0;
    if (checkCount >= MAX_RECEIPT_CHECK_COUNT) return;
    this.checkCountsByReceiptId.set(receipt.id, checkCount + 1);
    const candidates = listDeliveryCandidates(this.records.topUps.listRows(), receipt);
    if (candidates.length === 0) return;
    // Reading one top-up makes the backend ask its provider. The list can be 15 minutes behind.
    await Promise.allSettled(
      candidates.map(({ id, kind }) =>
        this.api.GET(kind === 'card_topup' ? '/card/{id}' : '/deposits/{id}', {
          params: { path: { id } },
        }),
      ),
    );
    await this.syncTopUps();
  }

  /** Pages back until it has reached a known top-up and passed every pending one. */
  private async fetchChangedTopUps(): Promise<TopUp[]> {
    await this.records.load();
    const table = this.records.topUps;
    const pendingTopUps = table.listRows().filter(({ status }) => status === 'pending');
    const fetched = new Map<string, TopUp>();
    let cursor: string | undefined;
    do {
      const { data: page, convertToDeviceTimeMs } = await unwrapTimedReply(
        this.api.GET('/top-ups', { params: { query: { cursor, limit: PAGE_SIZE } } }),
      );
      for (const data of page.items) {
        fetched.set(data.id, decodeTopUp({ data, convertToDeviceTimeMs }));
      }
      const isUpToDate =
        page.items.some(({ id }) => table.rows.has(id)) &&
        pendingTopUps.every(({ id }) => fetched.has(id));
      cursor = isUpToDate ? undefined : (page.nextCursor ?? undefined);
    } while (cursor !== undefined);
    return [...fetched.values()];
  }
}
