import { BALANCE_NAMES } from '../../constants/balanceNames';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import type { ConversionQuote } from '../../domain/payments/quote';
import { hasErrorCode } from '../../domain/walletError';
import { describeWalletError } from '../shared/describeWalletError';

/** A `transient` problem can pass on a retry. An `amount` problem needs another amount. */
export type ConversionProblem =
  { kind: 'offline' } | { kind: 'transient' | 'amount'; message: string };

interface ConversionState {
  isOffline: boolean;
  error: Error | null;
  quote: ConversionQuote | undefined;
}

/** Returns what blocks Confirm, if anything does. */
export function describeConversionProblem(
  { isOffline, error, quote }: ConversionState,
  format: MoneyFormat,
): ConversionProblem | undefined {
  if (error) {
    const isLimitError =
      hasErrorCode(error, 'swap_below_minimum') || hasErrorCode(error, 'swap_above_maximum');
    return {
      kind: isLimitError ? 'amount' : 'transient',
      message: describeWalletError(error, format),
    };
  }
  if (isOffline) return { kind: 'offline' };
  if (!quote || quote.shortfallMinor === 0n) return undefined;
  const shortfall = formatMoney({ kind: quote.from, amountMinor: quote.shortfallMinor }, format);
  return { kind: 'amount', message: `You need ${shortfall} more in ${BALANCE_NAMES[quote.from]}.` };
}
