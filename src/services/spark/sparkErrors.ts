import type { WalletErrorCode } from '../../domain/walletError';

/** The SDK throws these before it submits anything. Its error class alone proves nothing. */
const PRE_SUBMISSION_ERRORS: [messagePrefix: string, code: WalletErrorCode][] = [
  ['Total target amount exceeds available balance', 'insufficient_funds'],
  ['Insufficient token amount', 'insufficient_funds'],
  ['maxFeeSats does not cover fee estimate', 'quote_expired'],
];

/**
 * The SDK repeats a request whose response is lost. Operators can then reject the repeat of a
 * transfer that succeeded, with FAILED_PRECONDITION for one, so no other status proves a refusal.
 */
const GRPC_PERMISSION_DENIED = 7;

interface WrappedError extends Error {
  code?: unknown;
  originalError?: unknown;
}

function isOperatorRefusal(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code, originalError, cause }: WrappedError = error;
  return code === GRPC_PERMISSION_DENIED || isOperatorRefusal(originalError ?? cause);
}

/** Returns why a request certainly had no effect, or `undefined` if its outcome is unknown. */
export function findRefusalCode(error: unknown): WalletErrorCode | undefined {
  const match = PRE_SUBMISSION_ERRORS.find(
    ([messagePrefix]) => error instanceof Error && error.message.startsWith(messagePrefix),
  );
  if (match) return match[1];
  return isOperatorRefusal(error) ? 'network_refused' : undefined;
}
