import type { LimitViolation } from '../../domain/top-up/amountLimits';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import { decodeDollars } from '../../services/top-ups/dollarAmounts';

type FormatAmount = (amountCents: bigint) => string;

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: "Can't reach Twofold's server. No money has moved. Check your connection.",
  provider_unavailable: "The provider isn't responding. No money has moved. Try again shortly.",
  provider_refused: 'The provider refused this top-up. No money has moved. Try another way.',
  unsupported_route: 'This network is no longer offered. No money has moved. Choose another.',
  rate_limited: 'Too many attempts. No money has moved. Wait a minute and try again.',
};

const UNKNOWN_ERROR_MESSAGE = "Couldn't start this top-up. No money has moved. Try again later.";

/** Words a failure before any payment: of a quote, a checkout or a new deposit address. */
export function describeTopUpError(error: Error, formatAmount: FormatAmount): string {
  if (!(error instanceof ApiError)) return UNKNOWN_ERROR_MESSAGE;
  const { minFiat, maxFiat } = error.fields;
  if (!minFiat) return MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
  const upperBound = maxFiat ? `to ${formatAmount(decodeDollars(maxFiat))}` : 'or more';
  return `The limits have changed. Enter ${formatAmount(decodeDollars(minFiat))} ${upperBound}.`;
}

export function describeLimitViolation(
  { bound, limitCents }: LimitViolation,
  formatAmount: FormatAmount,
): string {
  return `The ${bound} is ${formatAmount(limitCents)}.`;
}
