import { isQuoteExpired, type Quote } from '../domain/payments/quote';
import { hasErrorCode, WalletError } from '../domain/walletError';

const MAX_RETRY_COUNT = 15;
const MIN_REMAINING_LIFETIME_MS = 3_000;

/** Query options that retry a quote, without showing an error, while its balance is settling. */
export const SETTLING_RETRY_OPTIONS = {
  retry: (failureCount: number, error: Error): boolean =>
    hasErrorCode(error, 'balance_settling') && failureCount < MAX_RETRY_COUNT,
  retryDelay: 1_000,
};

/** Fails a quote that arrives too late to confirm. Replacing it unprompted could loop without end. */
export function requireTimelyQuote<AnyQuote extends Quote>(quote: AnyQuote): AnyQuote {
  const nowMs = Date.now();
  if (!isQuoteExpired(quote, nowMs + MIN_REMAINING_LIFETIME_MS)) return quote;
  throw new WalletError(
    'network_unreachable',
    `quoteId=${quote.id} with expiresAtMs=${quote.expiresAtMs} arrived at nowMs=${nowMs}`,
  );
}
