import type { Money } from './money/money';

/** No funds have moved after any of these. An unknown outcome is a pending transaction instead. */
export type WalletErrorCode =
  | 'network_unreachable'
  | 'network_refused'
  | 'storage_failed'
  | 'insufficient_funds'
  /** The SDK is reorganizing the funds, which takes seconds. */
  | 'balance_settling'
  /** The quote is too old, or the fee has risen since. */
  | 'quote_expired'
  | 'price_unavailable'
  | 'expired_invoice'
  | 'already_paid'
  | 'payment_in_progress'
  | 'own_address'
  /** A Spark invoice for another token, or for another sender. */
  | 'unpayable_invoice'
  /** The payee accepts only the other balance. */
  | 'wrong_balance'
  | 'below_minimum'
  | 'above_maximum'
  | 'swap_below_minimum'
  | 'swap_above_maximum'
  | 'swap_not_configured'
  | 'swap_unreachable'
  | 'swap_refused'
  /** Orchestra's reply is malformed, or differs from the request. */
  | 'swap_invalid_reply';

interface WalletErrorOptions extends ErrorOptions {
  limit?: Money;
}

export class WalletError extends Error {
  override readonly name = 'WalletError';
  /** The minimum or maximum that the amount broke, if it is known. */
  readonly limit: Money | undefined;

  constructor(
    readonly code: WalletErrorCode,
    message: string,
    options: WalletErrorOptions = {},
  ) {
    super(message, options);
    this.limit = options.limit;
  }
}

export function hasErrorCode(error: unknown, code: WalletErrorCode): boolean {
  return error instanceof WalletError && error.code === code;
}
