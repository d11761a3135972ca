import type { Transfer } from '../../domain/history/transfer';
import { matchAttempts } from '../../domain/payments/matchAttempts';
import type { HistoryRecords } from '../history/historyRecords';
import type { SparkConnection } from '../spark/sparkConnection';
import type { ClockReading } from '../timing/clockReading';
import { RequestThrottle } from '../timing/requestThrottle';
import { StallDetector } from '../timing/stallDetector';
import type { AttemptSender } from './attemptSender';

const RESUME_INTERVAL_MS = 10_000;

/** Reconciles the journal with the network. `buildHistory` is correct before it has run, too. */
export class AttemptReconciler {
  private readonly stallDetector = new StallDetector();
  private readonly resumeThrottle = new RequestThrottle(RESUME_INTERVAL_MS);

  constructor(
    private readonly records: HistoryRecords,
    private readonly sender: AttemptSender,
    private readonly connection: SparkConnection,
  ) {}

  /** Call it after a successful sync that began at `syncStartedAt`. */
  async reconcileAttempts(syncStartedAt: ClockReading): Promise<void> {
    await this.resumeInterruptedSends();
    await this.archiveSettledAttempts();
    if (!this.records.isBackfilling) await this.expireUntracedAttempts(syncStartedAt);
  }

  /** Only a send whose funds are locked is resumed. One that never arrived is never sent late. */
  private async resumeInterruptedSends(): Promise<void> {
    for (const [transferId, attempt] of matchAttempts(this.records.sources)) {
      const isInterrupted =
        attempt.state === 'unconfirmed' &&
        !this.sender.inFlightIds.has(attempt.id) &&
        isLockedWithoutRequest(this.records.transfers.rows.get(transferId));
      if (!isInterrupted || !this.resumeThrottle.isDue(attempt.id)) continue;
      this.resumeThrottle.recordRequest(attempt.id);
      await this.connection.request((client) => this.sender.resumeAttempt(client, attempt));
    }
  }

  private async archiveSettledAttempts(): Promise<void> {
    const { attempts, labels, sources } = this.records;
    // The transfer of a send in flight has no known id yet, and could be taken for another's.
    if (this.sender.inFlightIds.size > 0) return;
    const history = this.records.getHistory();
    for (const [transferId, { id, paymentHash, swap, details }] of matchAttempts(sources)) {
      const isSettled = history.some((row) => row.id === id && row.settledAt !== undefined);
      if (!isSettled) continue;
      await labels.putRows([{ id, transferId, paymentHash, isSwap: swap !== undefined, details }]);
      await attempts.removeRow(id);
    }
  }

  private async expireUntracedAttempts(syncStartedAt: ClockReading): Promise<void> {
    const { attempts, sources } = this.records;
    const tracedAttempts = new Set(matchAttempts(sources).values());
    for (const attempt of attempts.listRows()) {
      const { id, state, createdAtMs } = attempt;
      if (state !== 'unconfirmed') continue;
      if (tracedAttempts.has(attempt) || this.sender.inFlightIds.has(id)) {
        this.stallDetector.recordProgress(id);
      } else if (this.stallDetector.hasTimedOut(id, createdAtMs, syncStartedAt)) {
        await attempts.updateRow(id, { state: 'expired' });
      }
    }
  }
}

function isLockedWithoutRequest(transfer: Transfer | undefined): boolean {
  return (
    transfer?.method === 'lightning' &&
    transfer.status === 'pending' &&
    transfer.paymentHash === undefined
  );
}
