import { isSwapOrderFinal } from '../../domain/history/swapOrder';
import type { Transfer } from '../../domain/history/transfer';
import type { Attempt, SwapQuote } from '../../domain/payments/attempt';
import { matchAttempts } from '../../domain/payments/matchAttempts';
import type { SwapOrders } from '../spark/orchestra/swapOrders';
import type { HistoryRecords } from './historyRecords';
import { RequestThrottle } from './requestThrottle';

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

  constructor(
    private readonly records: HistoryRecords,
    private readonly swapOrders: SwapOrders,
  ) {}

  /** Follows the swaps in the journal. */
  async syncOwnOrders(): Promise<void> {
    const tracedAttempts = new Set(matchAttempts(this.records.sources).values());
    const requests = this.records.attempts
      .listRows()
      .filter((attempt) => attempt.state !== 'expired' || tracedAttempts.has(attempt))
      .filter((attempt) => this.isStatusDue(attempt))
      .flatMap(({ id, swap }) => (swap ? [this.syncOwnOrder(id, swap)] : []));
    await Promise.allSettled(requests);
  }

  /** Asks which sends were swap deposits, for those made before a restore or on another device. */
  async lookUpDeposits(): Promise<void> {
    const deposits = this.listPossibleDeposits()
      .filter(({ id }) => !this.isLookupFinal(id) && this.lookupThrottle.isDue(id))
      .sort((first, second) => second.createdAtMs - first.createdAtMs)
      .slice(0, LOOKUP_BATCH_SIZE);
    await Promise.allSettled(deposits.map((deposit) => this.lookUpDeposit(deposit)));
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

  private async syncOwnOrder(attemptId: string, quote: SwapQuote): Promise<void> {
    this.statusThrottle.recordRequest(attemptId);
    const order = await this.swapOrders.fetchOrderOfQuote(quote);
    if (!order) return;
    const transferId = order.depositTransferId;
    await this.records.attempts.updateRow(attemptId, { state: 'accepted', transferId });
    await this.records.swapLookups.putRows([{ id: transferId, order }]);
  }

  private async lookUpDeposit({ id, createdAtMs }: Transfer): Promise<void> {
    this.lookupThrottle.recordRequest(id);
    const order = await this.swapOrders.fetchOrderOfDeposit(id);
    if (order || Date.now() - createdAtMs > DETECTION_TIMEOUT_MS) {
      await this.records.swapLookups.putRows([{ id, order }]);
    }
  }
}
