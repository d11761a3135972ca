import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { Quote } from '../domain/payments/quote';
import { useRefreshWallet } from './useWalletSync';

/** Spends a confirmed quote. The result is a transaction id; an error means that no funds moved. */
export function useExecuteQuote(): UseMutationResult<string, Error, Quote> {
  const { quoteExecutor } = useWalletServices();
  const refreshWallet = useRefreshWallet();
  return useMutation({
    mutationFn: (quote) => quoteExecutor.executeQuote(quote),
    onSettled: () => void refreshWallet(),
  });
}
