import type { Money } from '../money/money';
import type { Transaction } from './transaction';

export function isDebit({ kind }: Transaction): boolean {
  return kind === 'send' || kind === 'convert';
}

/** A failed or expired transaction: its amount stayed where it was, or came back. */
export function isVoid({ status }: Transaction): boolean {
  return status === 'failed' || status === 'expired';
}

/** Returns the unsigned amount of a row. A debit includes its fee, so rows add up to the balance. */
export function getTransactionTotal(transaction: Transaction): Money {
  const { balance, amountMinor, feeMinor } = transaction;
  const includesFee = isDebit(transaction) && !isVoid(transaction);
  return { kind: balance, amountMinor: includesFee ? amountMinor + feeMinor : amountMinor };
}
