import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesContext';
import { useWalletServices } from '../contexts/WalletServicesContext';
import type {
  CardAvailability,
  CardCheckout,
  CardOrder,
  CardPurchase,
  CardQuote,
} from '../domain/top-up/cardPurchase';
import { useCreateTopUp, type TopUpCreation } from './useCreateTopUp';
import { useTopUpStatus, type PolledTopUp } from './useTopUpStatus';

const POLL_INTERVAL_MS = 3_000;

export function useCardAvailability(): UseQueryResult<CardAvailability> {
  const { cards } = useWalletServices();
  const countryCode = useDependencies().device.region.getCountryCode();
  return useQuery({
    queryKey: ['card', 'availability', countryCode],
    queryFn: () => cards.fetchAvailability(countryCode),
  });
}

export function useCardQuote(order: CardOrder, isEnabled: boolean): UseQueryResult<CardQuote> {
  const { cards } = useWalletServices();
  return useQuery({
    queryKey: ['card', 'quote', order.countryCode, String(order.amountCents)],
    queryFn: () => cards.fetchQuote(order),
    enabled: isEnabled,
    gcTime: 0,
  });
}

export function useCreateCheckout(order: CardOrder): TopUpCreation<CardCheckout> {
  const { cards } = useWalletServices();
  return useCreateTopUp(order, (...request) => cards.createCheckout(...request));
}

export function useCardPurchase(id: string): PolledTopUp<CardPurchase> {
  const { cards, sync } = useWalletServices();
  return useTopUpStatus({
    queryKey: ['card', 'purchase', id],
    fetchTopUp: () => cards.fetchPurchase(id),
    readStoredTopUp: async () => (await sync.readStoredTopUp(id))?.purchase,
    intervalMs: POLL_INTERVAL_MS,
  });
}

/** The status is fetched again afterwards, so that a late reply cannot overwrite a newer one. */
export function useCancelPurchase(id: string): UseMutationResult<void, Error, void> {
  const { cards } = useWalletServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cards.cancelPurchase(id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['card', 'purchase', id] }),
  });
}
