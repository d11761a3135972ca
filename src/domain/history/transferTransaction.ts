import { roundUnitsDown, splitDebit } from '../money/networkUnits';
import type { Transaction } from './transaction';
import { formatTimestamp, getTransferStatus, sumChanges } from './transactionFields';
import { isTransferFinal, type Transfer } from './transfer';

/** A changed transfer is a new object, so an entry is never stale. */
const transactionCache = new WeakMap<Transfer, Transaction>();

function buildTransferTransaction(transfer: Transfer): Transaction {
  const { id, balance, totalUnits } = transfer;
  const isOutgoing = transfer.direction === 'outgoing';
  const status = getTransferStatus(transfer);
  const { amountMinor, feeMinor } = isOutgoing
    ? splitDebit(balance, totalUnits, transfer.feeUnits)
    : { amountMinor: roundUnitsDown(balance, totalUnits), feeMinor: 0n };
  return {
    id,
    kind: isOutgoing ? 'send' : 'receive',
    balance,
    amountMinor,
    feeMinor: status === 'failed' ? 0n : feeMinor,
    status,
    createdAt: formatTimestamp(transfer.createdAtMs),
    settledAt: isTransferFinal(transfer) ? formatTimestamp(transfer.updatedAtMs) : undefined,
    memo: transfer.memo,
    externalRef: transfer.paymentHash ?? id,
    preimage: transfer.preimage,
    isRefundPending: transfer.status === 'refunding',
    changeUnits: sumChanges(transfer),
  };
}

/** Returns the plain send or receive that a transfer is on its own. */
export function getTransferTransaction(transfer: Transfer): Transaction {
  let transaction = transactionCache.get(transfer);
  if (!transaction) {
    transaction = buildTransferTransaction(transfer);
    transactionCache.set(transfer, transaction);
  }
  return transaction;
}
