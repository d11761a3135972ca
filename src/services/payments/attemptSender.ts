import { getPlanTotalUnits, type Attempt } from '../../domain/payments/attempt';
import type { HistoryRecords } from '../history/historyRecords';
import type { SwapOrders } from '../spark/orchestra/swapOrders';
import { sendTransfer, type SendOutcome } from '../spark/sendTransfer';
import type { SparkClient } from '../spark/sparkSdk';
import { runWithTimeout } from '../timing/runWithTimeout';
import type { BalanceSync } from '../wallet/balanceSync';

/** The SDK's sends have no timeout. After this one, a send goes on as a pending transaction. */
const SEND_TIMEOUT_MS = 10_000;

interface AttemptSenderOptions {
  sparkAddress: string;
  usdbTokenIdentifier: string;
  records: HistoryRecords;
  swapOrders: SwapOrders;
  balanceSync: BalanceSync;
}

/** Submits journalled attempts to the network and records their outcomes. Never throws. */
export class AttemptSender {
  private readonly activeIds = new Set<string>();

  /** The attempts whose SDK call has not returned. */
  readonly inFlightIds: ReadonlySet<string> = this.activeIds;

  constructor(private readonly options: AttemptSenderOptions) {}

  /**
   * Makes the first submission. A certain refusal removes the attempt, so nothing is recorded. After
   * the timeout the user has been shown a pending transaction, which expires instead of vanishing.
   */
  async sendAttempt(client: SparkClient, attempt: Attempt): Promise<SendOutcome> {
    const { records, balanceSync } = this.options;
    let hasReturned = false;
    const firstOutcome = await this.runSend(client, attempt, async (outcome) => {
      const isLightningSend = outcome.status === 'accepted' && attempt.recipient.kind === 'bolt11';
      balanceSync.recordSend(isLightningSend ? getPlanTotalUnits(attempt) : 0n);
      if (outcome.status !== 'refused') await this.recordAcceptance(attempt, outcome);
      else if (hasReturned) await records.attempts.updateRow(attempt.id, { state: 'expired' });
      else await records.attempts.removeRow(attempt.id);
    });
    hasReturned = true;
    // An attempt that could not be removed must expire first, or it could match a retry's transfer.
    const isLeftInJournal =
      firstOutcome.status === 'refused' && records.attempts.rows.has(attempt.id);
    return isLeftInJournal ? { status: 'unknown' } : firstOutcome;
  }

  /**
   * Finishes a Lightning send whose funds are locked, under the same idempotency key. The SDK selects
   * funds before it sends that key, so a refusal here says nothing about the attempt.
   */
  async resumeAttempt(client: SparkClient, attempt: Attempt): Promise<void> {
    await this.runSend(client, attempt, (outcome) => this.recordAcceptance(attempt, outcome));
  }

  private async runSend(
    client: SparkClient,
    attempt: Attempt,
    recordOutcome: (outcome: SendOutcome) => Promise<void>,
  ): Promise<SendOutcome> {
    this.activeIds.add(attempt.id);
    const result = await runWithTimeout(SEND_TIMEOUT_MS, async () => {
      const outcome = await sendTransfer(client, attempt, this.options.usdbTokenIdentifier);
      // If the outcome cannot be stored, reconciliation finds it on the network.
      const recording = Promise.allSettled([recordOutcome(outcome)]).then(() =>
        this.activeIds.delete(attempt.id),
      );
      return { outcome, recording };
    }).catch(() => undefined);
    if (!result) return { status: 'unknown' };

    // Outside the timeout, which would otherwise report a removed attempt as pending.
    await result.recording;
    return result.outcome;
  }

  private async recordAcceptance({ id, swap }: Attempt, outcome: SendOutcome): Promise<void> {
    if (outcome.status !== 'accepted') return;
    const { records, swapOrders, sparkAddress } = this.options;
    const { transferId } = outcome;
    await records.attempts.updateRow(id, { state: 'accepted', transferId });
    if (swap && transferId) {
      // Orchestra also detects the deposit by itself, so the result does not wait for this.
      void Promise.allSettled([swapOrders.submitDeposit(swap.quoteId, transferId, sparkAddress)]);
    }
  }
}
