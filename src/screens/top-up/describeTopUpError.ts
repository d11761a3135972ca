import type { LimitViolation } from '../../domain/top-up/amountLimits';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: "Can't reach Twofold's server. No money has moved. Check your connection.",
  provider_unavailable: "The provider isn't responding. No money has moved. Try again shortly.",
  provider_refused: 'The provider refused this top-up. No money has moved. Try another way.',
  amount_out_of_range: 'The limits have changed. No money has moved. Try another amount.',
  unsupported_route: 'This network is no longer offered. No money has moved. Choose another.',
  rate_limited: 'Too many tries. No money has moved. Wait a minute and try again.',
};

const UNKNOWN_ERROR_MESSAGE = "Couldn't start this top-up. No money has moved. Try again later.";

/** Words a failure before any payment: of a quote, a checkout or a new deposit address. */
export function describeTopUpError(error: Error): string {
  return (error instanceof ApiError ? MESSAGES[error.code] : undefined) ?? UNKNOWN_ERROR_MESSAGE;
}

export function describeLimitViolation(
  { bound, limitCents }: LimitViolation,
  formatAmount: (amountCents: bigint) => string,
): string {
  return `The ${bound} is ${formatAmount(limitCents)}.`;
}
