import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';

/** The ISO 4217 codes in which the backend prices bitcoin. */
export function usePriceCurrencies(): UseQueryResult<string[]> {
  const { prices } = useWalletServices();
  return useQuery({ queryKey: ['price-currencies'], queryFn: () => prices.fetchCurrencies() });
}
