import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWalletServices } from '../contexts/WalletServicesContext';
import {
  isQuoteExpired,
  type ConversionQuote,
  type ConversionRequest,
} from '../domain/payments/quote';
import { requireTimelyQuote, SETTLING_RETRY_OPTIONS } from './quoteQuery';
import { useClockValue } from './useClockValue';
import { useWalletSnapshot } from './useWalletSnapshot';

const EXPIRY_CHECK_INTERVAL_MS = 250;

export interface DisplayedQuote extends ConversionQuote {
  replacesExpiredQuote: boolean;
}

interface ConversionQuoteState {
  /** Always unexpired, and always for the current request and balance. */
  quote: DisplayedQuote | undefined;
  error: Error | null;
  refetchQuote: () => void;
}

/** Keeps a quote for `request` current while `isEnabled`, replacing each one as it expires. */
export function useConversionQuote(
  request: ConversionRequest,
  isEnabled: boolean,
): ConversionQuoteState {
  const { conversionQuoter } = useWalletServices();
  const balanceMinor = useWalletSnapshot('balances')?.[request.from].amountMinor;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['conversion-quote', request.from, `${request.amountMinor}`, `${balanceMinor}`],
    queryFn: async ({ client, queryKey }): Promise<DisplayedQuote> => {
      const previous = client.getQueryData<DisplayedQuote>(queryKey);
      const replacesExpiredQuote = previous !== undefined && isQuoteExpired(previous, Date.now());
      const quote = requireTimelyQuote(await conversionQuoter.quoteConversion(request));
      return { ...quote, replacesExpiredQuote };
    },
    enabled: isEnabled,
    gcTime: 0,
    // A refetch on resume would change the figures without a notice.
    staleTime: Infinity,
    ...SETTLING_RETRY_OPTIONS,
  });
  const hasExpired = useClockValue(
    (nowMs) => data !== undefined && isQuoteExpired(data, nowMs),
    EXPIRY_CHECK_INTERVAL_MS,
  );
  const expiredQuoteId = hasExpired ? data?.id : undefined;

  useEffect(() => {
    if (isEnabled && expiredQuoteId) void refetch();
  }, [isEnabled, expiredQuoteId, refetch]);

  return {
    quote: hasExpired || isFetching || error ? undefined : data,
    error: isFetching ? null : error,
    refetchQuote: () => void refetch(),
  };
}
