import { isSwapOrderFinal } from '../../domain/history/swapOrder';
import { getNewestTimeMs, type Transfer } from '../../domain/history/transfer';
import type { Attempt, SwapQuote } from '../../domain/payments/attempt';
import { matchAttempts } from '../../domain/payments/matchAttempts';
import type { SwapOrders } from '../spark/orchestra/swapOrders';
import { readClocks } from '../timing/clockReading';
import { RequestThrottle } from '../timing/requestThrottle';
import { StallDetector } from '../timing/stallDetector';
import type { HistoryRecords } from './historyRecords';

/** Orchestra allows one status request for an order in this time. */
const STATUS_INTERVAL_MS = 3_000;
/** No order ends sooner, and asking at once would hold the next request back for a whole interval. */
const FIRST_STATUS_DELAY_MS = 750;
const LOOKUP_INTERVAL_MS = 10_000;
const LOOKUP_BATCH_SIZE = 20;

/** A transfer that has no order after this long is no swap deposit. */
const DETECTION_TIMEOUT_MS = 5 * 60_000;

/** Copies Orchestra's orders into the local records. What fails is tried again by a later call. */
export class SwapOrderSync {
  private readonly statusThrottle = new RequestThrottle(STATUS_INTERVAL_MS);
  private readonly lookupThrottle = new RequestThrottle(LOOKUP_INTERVAL_MS);
  private readonly stallDetector = new StallDetector();

  constructor(
    private readonly records: HistoryRecords,
    private readonly swapOrders: SwapOrders,
  ) {}

  /** Follows the swaps in the journal. */
  async syncOwnOrders(): Promise<void> {
    const tracedIds = new Map(
      [...matchAttempts(this.records.sources)].map(([transferId, { id }]) => [id, transferId]),
    );
    const requests = this.records.attempts
      .listRows()
      .filter(({ id, state }) => state !== 'expired' || tracedIds.has(id))
      .filter((attempt) => this.isStatusDue(attempt))
      .flatMap(({ id, swap, transferId = tracedIds.get(id) }) =>
        swap ? [this.syncOwnOrder(id, swap, transferId)] : [],
      );
    await Promise.allSettled(requests);
  }

  /** Asks which sends were swap deposits, for those made before a restore or on another device. */
  async lookUpDeposits(): Promise<void> {
    const deposits = this.listPossibleDeposits()
      .filter(({ id }) => !this.isLookupFinal(id) && this.lookupThrottle.isDue(id))
      .sort((first, second) => second.createdAtMs - first.createdAtMs)
      .slice(0, LOOKUP_BATCH_SIZE);
    const networkTimeMs = getNewestTimeMs(this.records.transfers.listRows());
    await Promise.allSettled(deposits.map((deposit) => this.lookUpDeposit(deposit, networkTimeMs)));
  }

  private isStatusDue({ id, transferId, createdAtMs }: Attempt): boolean {
    if (transferId !== undefined && this.isLookupFinal(transferId)) return false;
    return (
      Math.abs(Date.now() - createdAtMs) >= FIRST_STATUS_DELAY_MS && this.statusThrottle.isDue(id)
    );
  }

  private isLookupFinal(transferId: string): boolean {
    const lookup = this.records.swapLookups.rows.get(transferId);
    return lookup !== undefined && (lookup.order === null || isSwapOrderFinal(lookup.order));
  }

  /** A send that this device knows to be no swap is never disclosed to Orchestra. */
  private listPossibleDeposits(): Transfer[] {
    const { transfers, labels, sources } = this.records;
    const attemptsByTransferId = matchAttempts(sources);
    const plainSendIds = new Set(
      labels.listRows().flatMap((label) => (label.isSwap ? [] : [label.transferId])),
    );
    return transfers
      .listRows()
      .filter(({ direction, method }) => direction === 'outgoing' && method === 'spark')
      .filter(({ id }) => !attemptsByTransferId.has(id) && !plainSendIds.has(id));
  }

  /** `transferId` comes from the wallet network. An id in another form would fail every sync. */
  private async syncOwnOrder(
    attemptId: string,
    quote: SwapQuote,
    transferId: string | undefined,
  ): Promise<void> {
    this.statusThrottle.recordRequest(attemptId);
    const order = await this.swapOrders.fetchOrderOfQuote(quote);
    if (!order) return;
    const { attempts, swapLookups } = this.records;
    await attempts.updateRow(attemptId, { state: 'accepted', ...(transferId && { transferId }) });
    if (transferId) await swapLookups.putRows([{ id: transferId, order }]);
  }

  private async lookUpDeposit({ id, createdAtMs }: Transfer, networkTimeMs: number): Promise<void> {
    this.lookupThrottle.recordRequest(id);
    const requestedAt = readClocks();
    const order = await this.swapOrders.fetchOrderOfDeposit(id);
    const isConclusive =
      order !== null ||
      networkTimeMs - createdAtMs > DETECTION_TIMEOUT_MS ||
      this.stallDetector.hasTimedOut(id, createdAtMs, requestedAt);
    if (isConclusive) await this.records.swapLookups.putRows([{ id, order }]);
  }
}
