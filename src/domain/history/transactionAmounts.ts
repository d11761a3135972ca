import { getOtherBalanceKind, type Money } from '../money/money';
import { roundUnitsDown } from '../money/networkUnits';
import type { Transaction } from './transaction';

export function isDebit({ kind }: Transaction): boolean {
  return kind === 'send' || kind === 'convert';
}

/** A failed or expired transaction: its amount stayed where it was, or came back. */
export function isVoid({ status }: Transaction): boolean {
  return status === 'failed' || status === 'expired';
}

/** Whether funds are still in flight, to their receiver or back as a refund. */
export function isInFlight({ status, isRefundPending = false }: Transaction): boolean {
  return status === 'pending' || isRefundPending;
}

/** Returns the unsigned amount of a row. A debit includes its fee, so rows add up to the balance. */
export function getTransactionTotal(transaction: Transaction): Money {
  const { balance, amountMinor, feeMinor } = transaction;
  const includesFee = isDebit(transaction) && !isVoid(transaction);
  return { kind: balance, amountMinor: includesFee ? amountMinor + feeMinor : amountMinor };
}

/** A top-up that never arrived keeps the `feeMinor` of its quote, which nobody paid. */
export function getChargedFee(transaction: Transaction): Money {
  const isCharged = isDebit(transaction) || !isVoid(transaction);
  return { kind: transaction.balance, amountMinor: isCharged ? transaction.feeMinor : 0n };
}

/** Orchestra can refund a failed swap in the other asset. The debit then stands, beside this credit. */
export function getCrossBalanceRefund({
  status,
  balance,
  changeUnits,
}: Transaction): Money | undefined {
  const kind = getOtherBalanceKind(balance);
  if (status !== 'failed' || changeUnits[kind] === 0n) return undefined;
  return { kind, amountMinor: roundUnitsDown(kind, changeUnits[kind]) };
}
