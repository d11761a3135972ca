import type { Attempt } from '../payments/attempt';
import { matchAttempts, type MatchSources } from '../payments/matchAttempts';
import type { PaymentLabel } from '../payments/paymentLabel';
import { buildAttemptTransaction } from './attemptTransaction';
import { findSwaps, type SwapSources } from './findSwaps';
import { buildSwapTransaction } from './swapTransaction';
import type { TopUp } from './topUp';
import { buildTopUpTransaction } from './topUpTransaction';
import type { Transaction } from './transaction';
import { getTransferTransaction } from './transferTransaction';

export interface HistorySources extends MatchSources, SwapSources {
  topUps: ReadonlyMap<string, TopUp>;
  /** By transaction id. */
  notes: ReadonlyMap<string, { text: string }>;
}

/** Keeps a labelled row's identity across rebuilds, which the search's cache depends on. */
const labelledRows = new WeakMap<
  Attempt | PaymentLabel,
  { source: Transaction; row: Transaction }
>();

function applyLabel(
  transaction: Transaction,
  label: Attempt | PaymentLabel | undefined,
): Transaction {
  if (!label) return transaction;
  const cached = labelledRows.get(label);
  if (cached?.source === transaction) return cached.row;

  const externalRef = label.paymentHash ?? transaction.externalRef;
  const row = { ...transaction, ...label.details, id: label.id, externalRef };
  labelledRows.set(label, { source: transaction, row });
  return row;
}

/** A note written on a plain transfer follows it into the swap or top-up that it proves to be. */
function applyNote(
  transaction: Transaction,
  notes: HistorySources['notes'],
  transferId = transaction.id,
): Transaction {
  const note = notes.get(transaction.id) ?? notes.get(transferId);
  return note?.text ? { ...transaction, note: note.text } : transaction;
}

function compareNewestFirst(first: Transaction, second: Transaction): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** Returns one row for each user action, newest first. Every transfer counts in exactly one row. */
export function buildHistory(sources: HistorySources): Transaction[] {
  const { transfers, attempts, labels, topUps, notes } = sources;
  const attemptsByTransferId = matchAttempts(sources);
  const labelsByTransferId = new Map(
    [...labels.values()].map((label) => [label.transferId, label]),
  );
  const remainingTransfers = new Map(transfers);
  const history: Transaction[] = [];

  function addRow(transaction: Transaction, mergedTransferId?: string): void {
    const { id } = transaction;
    const label = attemptsByTransferId.get(id) ?? labelsByTransferId.get(id);
    history.push(applyNote(applyLabel(transaction, label), notes, mergedTransferId));
    if (mergedTransferId) remainingTransfers.delete(mergedTransferId);
  }

  for (const swap of findSwaps(sources, attemptsByTransferId).values()) {
    addRow(buildSwapTransaction(swap), swap.returnTransfer?.id);
    remainingTransfers.delete(swap.deposit.id);
  }
  for (const topUp of topUps.values()) {
    const delivery = topUp.transferId ? remainingTransfers.get(topUp.transferId) : undefined;
    addRow(buildTopUpTransaction(topUp, delivery), delivery?.id);
  }
  for (const transfer of remainingTransfers.values()) {
    if (transfer.direction !== 'internal') addRow(getTransferTransaction(transfer));
  }
  const matchedAttempts = new Set(attemptsByTransferId.values());
  for (const attempt of attempts.values()) {
    // An attempt with a label has settled, and the app stopped before removing it.
    if (!matchedAttempts.has(attempt) && !labels.has(attempt.id)) {
      addRow(buildAttemptTransaction(attempt));
    }
  }
  return history.sort(compareNewestFirst);
}
