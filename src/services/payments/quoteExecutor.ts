import { Mutex } from 'async-mutex';

import type { Attempt } from '../../domain/payments/attempt';
import { assertInvoiceUnexpired, assertInvoiceUnpaid } from '../../domain/payments/invoiceChecks';
import { buildBaseline } from '../../domain/payments/matchAttempts';
import { isQuoteExpired, type Quote } from '../../domain/payments/quote';
import { WalletError } from '../../domain/walletError';
import type { HistoryRecords } from '../history/historyRecords';
import type { TransferSync } from '../history/transferSync';
import type { SparkConnection } from '../spark/sparkConnection';
import type { WalletState } from '../wallet/walletState';
import type { AttemptSender } from './attemptSender';

interface QuoteExecutorOptions {
  connection: SparkConnection;
  records: HistoryRecords;
  transferSync: TransferSync;
  sender: AttemptSender;
  state: WalletState;
}

/** Spends a confirmed payment or conversion quote, at most once. */
export class QuoteExecutor {
  private readonly executionsByQuoteId = new Map<string, Promise<string>>();
  /** Makes the duplicate check and the journal write one step. */
  private readonly journalMutex = new Mutex();

  constructor(private readonly options: QuoteExecutorOptions) {}

  /**
   * Resolves to the id of a transaction, which tells the outcome. Rejects with `WalletError` only
   * if no funds moved. A repeated call for the same quote joins the first.
   */
  executeQuote(quote: Quote): Promise<string> {
    const execution =
      this.executionsByQuoteId.get(quote.id) ??
      this.startExecution(quote).catch((error: unknown) => {
        this.executionsByQuoteId.delete(quote.id);
        throw error;
      });
    this.executionsByQuoteId.set(quote.id, execution);
    return execution;
  }

  private async startExecution(quote: Quote): Promise<string> {
    const { connection, transferSync, sender, state } = this.options;
    const client = await connection.request((connectedClient) => connectedClient);
    // Shows what another device has paid, and makes an outage an error instead of an unknown outcome.
    await transferSync.syncNewestTransfers().catch(rethrowAsWalletError);
    const attempt = await this.journalMutex.runExclusive(() => this.writeAttempt(quote));

    const outcome = await sender.sendAttempt(client, attempt);
    state.publishHistory();
    if (outcome.status === 'refused') {
      throw new WalletError(outcome.code, `quoteId=${quote.id} was refused`);
    }
    return attempt.id;
  }

  private async writeAttempt(quote: Quote): Promise<Attempt> {
    const { records } = this.options;
    const { id, plan, shortfallMinor, expiresAtMs } = quote;
    const nowMs = Date.now();
    assertInvoiceUnpaid(plan.paymentHash, records.getHistory());
    assertInvoiceUnexpired(quote.invoiceExpiresAtMs, nowMs);
    if (isQuoteExpired(quote, nowMs)) {
      throw new WalletError('quote_expired', `quoteId=${id} expired at expiresAtMs=${expiresAtMs}`);
    }
    if (shortfallMinor > 0n) {
      throw new WalletError(
        'insufficient_funds',
        `quoteId=${id} has shortfallMinor=${shortfallMinor}`,
      );
    }

    const baseline = buildBaseline(plan, records.transfers.listRows());
    const attempt: Attempt = { ...plan, id, createdAtMs: nowMs, state: 'unconfirmed', baseline };
    await records.attempts.putRows([attempt]).catch(rethrowAsWalletError);
    return attempt;
  }
}

function rethrowAsWalletError(error: unknown): never {
  if (error instanceof WalletError) throw error;
  throw new WalletError('storage_failed', 'A local record could not be written', { cause: error });
}
