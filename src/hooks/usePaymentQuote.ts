import { useQuery, type QueryState } from '@tanstack/react-query';
import { useId } from 'react';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { PaymentQuote, PaymentRequest } from '../domain/payments/quote';
import { requireTimelyQuote, SETTLING_RETRY_OPTIONS } from './quoteQuery';
import { useIsTyping } from './useIsTyping';

export interface PaymentQuoteState {
  /** Unset while a quote is being fetched, so it always belongs to the current request. */
  quote: PaymentQuote | undefined;
  error: Error | null;
  refreshQuote: () => void;
}

function getLifetimeMs({ state }: { state: QueryState<PaymentQuote> }): number {
  return state.data ? Math.max(0, state.data.expiresAtMs - state.dataUpdatedAt) : 0;
}

/** Quotes `request`, and again whenever the quote expires. While `isPaused`, it fetches nothing. */
export function usePaymentQuote(request: PaymentRequest, isPaused: boolean): PaymentQuoteState {
  const { paymentQuoter } = useWalletServices();
  // The payee is fixed for the lifetime of the caller, and no two callers may share a quote.
  const callerId = useId();
  const { amount, balance, comment = '' } = request;
  const amountKey = amount === 'max' ? amount : `${amount.amountMinor} ${amount.kind}`;
  const typedKey = `${amountKey}/${comment}`;
  // Each LNURL quote asks the payee for an invoice, so none is requested while the user types.
  const isTyping = useIsTyping(typedKey);
  const hasAmount = amount === 'max' || amount.amountMinor > 0n;

  const { data, error, isFetching, refetch } = useQuery<PaymentQuote>({
    queryKey: ['payment-quote', callerId, typedKey, balance],
    queryFn: () => paymentQuoter.quotePayment(request).then(requireTimelyQuote),
    enabled: hasAmount && !isTyping && !isPaused,
    gcTime: 0,
    staleTime: getLifetimeMs,
    refetchInterval: getLifetimeMs,
    ...SETTLING_RETRY_OPTIONS,
  });
  return {
    quote: isFetching || error ? undefined : data,
    error: isFetching ? null : error,
    refreshQuote: () => void refetch(),
  };
}
