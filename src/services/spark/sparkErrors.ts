import type { WalletErrorCode } from '../../domain/walletError';

/** The SDK throws these before it submits anything. Its error class alone proves nothing. */
const PRE_SUBMISSION_ERRORS: [messagePrefix: string, code: WalletErrorCode][] = [
  ['Total target amount exceeds available balance', 'insufficient_funds'],
  ['Insufficient token amount', 'insufficient_funds'],
  ['maxFeeSats does not cover fee estimate', 'quote_expired'],
];

/**
 * INVALID_ARGUMENT, PERMISSION_DENIED and FAILED_PRECONDITION. ALREADY_EXISTS is left out, because
 * it can be the answer to the SDK's own retry of a request that succeeded.
 */
const GRPC_REFUSAL_CODES: unknown[] = [3, 7, 9];

interface WrappedError extends Error {
  code?: unknown;
  originalError?: unknown;
}

function isOperatorRefusal(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code, originalError, cause }: WrappedError = error;
  return GRPC_REFUSAL_CODES.includes(code) || isOperatorRefusal(originalError ?? cause);
}

/** Returns why a request certainly had no effect, or `undefined` if its outcome is unknown. */
export function findRefusalCode(error: unknown): WalletErrorCode | undefined {
  const match = PRE_SUBMISSION_ERRORS.find(
    ([messagePrefix]) => error instanceof Error && error.message.startsWith(messagePrefix),
  );
  if (match) return match[1];
  return isOperatorRefusal(error) ? 'network_refused' : undefined;
}
