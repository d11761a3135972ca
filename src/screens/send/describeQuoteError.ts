import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import { WalletError, type WalletErrorCode } from '../../domain/walletError';
import { describePaymentError } from '../shared/describePaymentError';

/** Paying Lightning from Digital Cash is a swap, but the user asked to pay and not to convert. */
const CASH_MESSAGES: Partial<Record<WalletErrorCode, string>> = {
  swap_below_minimum: 'This is too small to pay from Digital Cash.',
  swap_above_maximum: 'This is too large to pay from Digital Cash.',
  wrong_balance: "Digital Cash can't pay this payee.",
  swap_not_configured: "Digital Cash can't pay this in this version of Twofold.",
  swap_unreachable: "Digital Cash can't pay this right now.",
  swap_refused: "Digital Cash can't pay this right now.",
  swap_invalid_reply: "Digital Cash can't pay this right now.",
};
const TRANSIENT_CODES: WalletErrorCode[] = [
  'network_unreachable',
  'network_refused',
  'balance_settling',
  'price_unavailable',
];

export interface QuoteErrorDescription {
  message: string;
  /** What could get past the error without a change of amount. */
  remedy?: 'retry' | 'use_bitcoin';
}

export function describeQuoteError(error: Error, format: MoneyFormat): QuoteErrorDescription {
  const message = describePaymentError(error, format);
  if (!(error instanceof WalletError) || TRANSIENT_CODES.includes(error.code)) {
    return { message, remedy: 'retry' };
  }
  const cashMessage = CASH_MESSAGES[error.code];
  if (cashMessage === undefined) return { message };

  const limitName = error.code === 'swap_below_minimum' ? 'minimum' : 'maximum';
  const limitMessage = error.limit
    ? ` Its ${limitName} is ${formatMoney(error.limit, format)}.`
    : '';
  return { message: cashMessage + limitMessage, remedy: 'use_bitcoin' };
}
