import type { NumberSeparators } from '../money/locale';
import type { BalanceKind } from '../money/money';
import { parseAmount } from '../money/parseAmount';
import type { Transaction } from './transaction';
import { getCrossBalanceRefund, getTransactionTotal } from './transactionAmounts';

/** Both bounds are inclusive. */
interface AmountRange {
  kind: BalanceKind;
  minMinor: bigint;
  maxMinor: bigint;
}

const SIGN = /^[-+\u2212]/;
const CENTS = /[.,]\d\d?(?!\d)/;
const MAX_CENTS = 99n;

/** Returns every reading of `term`: dollars, sats and BTC. Whole dollars match any cents. */
export function parseAmountRanges(term: string, separators: NumberSeparators): AmountRange[] {
  return (['usd', 'sats', 'btc'] as const).flatMap((unit) => {
    const amount = parseAmount(term.replace(SIGN, ''), unit, separators);
    if (!amount.ok) return [];
    const isWholeDollars = unit === 'usd' && !CENTS.test(term);
    return {
      kind: unit === 'usd' ? 'cash' : 'bitcoin',
      minMinor: amount.value,
      maxMinor: isWholeDollars ? amount.value + MAX_CENTS : amount.value,
    };
  });
}

function isInRange(range: AmountRange, kind: BalanceKind, amountMinor: bigint): boolean {
  return kind === range.kind && amountMinor >= range.minMinor && amountMinor <= range.maxMinor;
}

/** Checks the amount with and without its fee, and the other side of a swap. */
export function hasAmountInRanges(transaction: Transaction, ranges: AmountRange[]): boolean {
  if (ranges.length === 0) return false;
  const { balance, amountMinor } = transaction;
  const output = transaction.output ?? getCrossBalanceRefund(transaction);
  return ranges.some(
    (range) =>
      isInRange(range, balance, amountMinor) ||
      isInRange(range, balance, getTransactionTotal(transaction).amountMinor) ||
      (output !== undefined && isInRange(range, output.kind, output.amountMinor)),
  );
}
