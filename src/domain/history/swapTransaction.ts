import { getOtherBalanceKind, type BalanceKind } from '../money/money';
import { roundUnitsDown, roundUnitsUp, splitDebit } from '../money/networkUnits';
import {
  calculateInputFee,
  hasPaidInvoice,
  isSwapOrderFinal,
  type SwapOrder,
  type SwapTerms,
} from './swapOrder';
import type { Transaction, TransactionStatus } from './transaction';
import { formatTimestamp, sumChanges } from './transactionFields';
import type { Transfer } from './transfer';

export interface Swap {
  deposit: Transfer;
  terms: SwapTerms;
  /** Unset until Orchestra has seen the deposit. */
  order: SwapOrder | undefined;
  /** The output of a conversion, or a refund. */
  returnTransfer: Transfer | undefined;
}

export function describeSwap(
  source: BalanceKind,
  terms: SwapTerms,
): Pick<Transaction, 'kind' | 'output'> {
  const kind = getOtherBalanceKind(source);
  return {
    kind: terms.destination === 'wallet' ? 'convert' : 'send',
    output:
      terms.outputUnits > 0n
        ? { kind, amountMinor: roundUnitsDown(kind, terms.outputUnits) }
        : undefined,
  };
}

/** Funds have arrived only when the wallet network confirms it, whatever `order` reports. */
function hasReturnArrived(order: SwapOrder, returnTransfer: Transfer | undefined): boolean {
  return (
    hasPaidInvoice(order) ||
    order.returnTransferId === undefined ||
    returnTransfer?.status === 'completed'
  );
}

function isSwapSettled({ deposit, order, returnTransfer }: Swap): boolean {
  if (deposit.status === 'failed') return true;
  return order !== undefined && isSwapOrderFinal(order) && hasReturnArrived(order, returnTransfer);
}

function getSwapStatus(swap: Swap): TransactionStatus {
  const orderStatus = swap.order?.status ?? 'pending';
  if (
    swap.deposit.status === 'failed' ||
    orderStatus === 'refunding' ||
    orderStatus === 'refunded'
  ) {
    return 'failed';
  }
  return isSwapSettled(swap) ? 'completed' : 'pending';
}

/** A failed swap costs only what its refund left out. */
function calculateRetainedFee({ deposit, returnTransfer }: Swap): bigint {
  if (returnTransfer?.balance !== deposit.balance) return 0n;
  const retainedUnits = deposit.totalUnits - returnTransfer.totalUnits;
  return retainedUnits > 0n ? roundUnitsUp(deposit.balance, retainedUnits) : 0n;
}

export function buildSwapTransaction(swap: Swap): Transaction {
  const { deposit, terms, order, returnTransfer } = swap;
  const { id, balance, totalUnits } = deposit;
  const status = getSwapStatus(swap);
  const isSettled = isSwapSettled(swap);
  const debit = splitDebit(balance, totalUnits, calculateInputFee(balance, totalUnits, terms));
  const { kind, output } = describeSwap(balance, terms);
  return {
    id,
    kind,
    balance,
    ...(status === 'failed'
      ? { amountMinor: roundUnitsUp(balance, totalUnits), feeMinor: calculateRetainedFee(swap) }
      : { ...debit, output }),
    status,
    createdAt: formatTimestamp(deposit.createdAtMs),
    settledAt: isSettled ? formatTimestamp((returnTransfer ?? deposit).updatedAtMs) : undefined,
    externalRef: order?.paymentHash ?? id,
    isRefundPending: status === 'failed' && !isSettled,
    changeUnits: sumChanges(deposit, returnTransfer),
  };
}
