import { BALANCE_NAMES } from '../../constants/balanceNames';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import type { ConversionQuote } from '../../domain/payments/quote';
import { hasErrorCode } from '../../domain/walletError';
import { describeWalletError } from '../shared/describeWalletError';

export interface ConversionProblem {
  message: string;
  isRetryable: boolean;
}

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
    return { message: describeWalletError(error, format), isRetryable: !isLimitError };
  }
  if (isOffline) return { message: "You're offline. Connect to convert.", isRetryable: false };
  if (!quote || quote.shortfallMinor === 0n) return undefined;
  const shortfall = formatMoney({ kind: quote.from, amountMinor: quote.shortfallMinor }, format);
  return {
    message: `You need ${shortfall} more in ${BALANCE_NAMES[quote.from]}.`,
    isRetryable: false,
  };
}
