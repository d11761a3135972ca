import { hasErrorCode } from '../domain/walletError';

const MAX_RETRY_COUNT = 15;

/** Query options that retry a quote, without showing an error, while its balance is settling. */
export const SETTLING_RETRY_OPTIONS = {
  retry: (failureCount: number, error: Error): boolean =>
    hasErrorCode(error, 'balance_settling') && failureCount < MAX_RETRY_COUNT,
  retryDelay: 1_000,
};
