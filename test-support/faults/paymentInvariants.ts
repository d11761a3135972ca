import assert from 'node:assert';

import type { Transaction } from '../../src/domain/history/transaction';
import { convertMinorToUnits } from '../../src/domain/money/networkUnits';
import type { LedgerRow } from './ledgerRows';
import type { Confirmation, Intent } from './user';

function getSendKey({ quote }: Confirmation): string {
  const { recipient } = quote.plan;
  return recipient.kind === 'bolt11' ? quote.id : recipient.publicKey;
}

/** Returns the completed debits that went to the payee of `intent`, or made its conversion. */
function listDeliveries({ target, confirmations }: Intent, rows: LedgerRow[]): LedgerRow[] {
  const keys = 'payee' in target ? target.payee.listKeys() : confirmations.map(getSendKey);
  return rows.filter(({ payeeKey, status }) => status === 'completed' && keys.includes(payeeKey));
}

function isInvoice({ target }: Intent): boolean {
  return 'payee' in target && !target.payee.isReusable;
}

/** Each debit has a press of its own that showed at least as much and gave no error. */
export function assertDebitsConfirmed(intents: Intent[], rows: LedgerRow[]): void {
  const unused = intents
    .flatMap(({ confirmations }) => confirmations)
    .filter(({ result }) => result !== 'error')
    .sort((first, second) => Number(first.total.amountMinor - second.total.amountMinor));
  for (const { id, balance, debitUnits, sendKey } of rows.filter((row) => row.debitUnits > 0n)) {
    const index = unused.findIndex(
      (confirmation) =>
        getSendKey(confirmation) === sendKey &&
        confirmation.total.kind === balance &&
        debitUnits <= convertMinorToUnits(balance, confirmation.total.amountMinor),
    );
    assert(index >= 0, `Unconfirmed debit: id=${id} debitUnits=${debitUnits}`);
    unused.splice(index, 1);
  }
}

/** `intents` share one target. */
export function assertNotPaidTwice(intents: Intent[], rows: LedgerRow[]): void {
  const paidCount = listDeliveries(intents[0], rows).length;
  const intendedCount = isInvoice(intents[0]) ? 1 : intents.length;
  assert(
    paidCount <= intendedCount,
    `Paid twice: paidCount=${paidCount} intendedCount=${intendedCount}`,
  );
}

/**
 * `intents` share one target and one device. The simulator's nodes return a second payment of an
 * invoice, but a real node may keep it, so no funds may leave for one.
 */
export function assertInvoiceNotResent(intents: Intent[], rows: LedgerRow[]): void {
  if (!isInvoice(intents[0])) return;
  const sendKeys = new Set(intents.flatMap(({ confirmations }) => confirmations.map(getSendKey)));
  const debits = rows.filter(({ sendKey }) => sendKeys.has(sendKey));
  const paidAtMs = debits.find(({ status }) => status === 'completed')?.createdAtMs ?? Infinity;
  const debitCount = debits.filter(({ createdAtMs }) => createdAtMs >= paidAtMs).length;
  assert(debitCount <= 1, `Invoice resent: debitCount=${debitCount} since paidAtMs=${paidAtMs}`);
}

/** `intents` share one target. `history` holds the rows of every device. */
export function assertResultsTrue(
  intents: Intent[],
  rows: LedgerRow[],
  history: Transaction[],
): void {
  const statuses = intents
    .flatMap(({ confirmations }) => confirmations)
    .map(({ quote, result }) => {
      const row = history.find(({ id }) => id === quote.id);
      assert(row || result !== 'transaction', `Missing row: quoteId=${quote.id}`);
      assert(!row || result !== 'error', `Row after an error: quoteId=${quote.id}`);
      return row?.status;
    });
  const completedCount = statuses.filter((status) => status === 'completed').length;
  const paidCount = listDeliveries(intents[0], rows).length;
  // Two devices that both submit an invoice may both show its one payment as theirs.
  const reportedCount = isInvoice(intents[0]) ? Math.min(completedCount, 1) : completedCount;
  assert(reportedCount === paidCount, `Misreported: statuses=${statuses} paidCount=${paidCount}`);
}
