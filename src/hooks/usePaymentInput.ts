import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { useWalletServices } from '../contexts/WalletServicesContext';
import { formatPaymentInput } from '../domain/payment-input/formatPaymentInput';
import { parsePaymentInput } from '../domain/payment-input/parsePaymentInput';
import { PaymentInputError } from '../domain/payment-input/paymentInputError';
import type { ResolvedInput } from '../services/payments/payeeResolver';

/** `text` is canonical. Unlike the raw text, it is safe in route params and query keys. */
export type ResolvedText = ResolvedInput & { text: string };

function buildQueryKey(text: string): QueryKey {
  return ['payment-input', text];
}

/** The returned function rejects with `PaymentInputError`, `LnurlError` or `WalletError`. */
export function useResolveText(): (rawText: string) => Promise<ResolvedText> {
  const { network } = useDependencies().config;
  const { payeeResolver } = useWalletServices();
  return async (rawText) => {
    const input = parsePaymentInput(rawText, { network, nowMs: Date.now() });
    if (!input.ok) throw new PaymentInputError(input.error);
    return {
      ...(await payeeResolver.resolveInput(input.value)),
      text: formatPaymentInput(input.value),
    };
  };
}

/** Saves the next `useResolvedText` its request. Some vouchers answer only once. */
export function useCacheResolvedText(): (resolved: ResolvedText) => void {
  const queryClient = useQueryClient();
  return (resolved) => void queryClient.setQueryData(buildQueryKey(resolved.text), resolved);
}

/** The result lasts as long as the caller: by the next time, an invoice may be paid or expired. */
export function useResolvedText(text: string): UseQueryResult<ResolvedText> {
  const queryClient = useQueryClient();
  const resolveText = useResolveText();
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: buildQueryKey(text) }),
    [queryClient, text],
  );
  return useQuery({
    queryKey: buildQueryKey(text),
    queryFn: () => resolveText(text),
    staleTime: Infinity,
  });
}
