import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { LightningAddress } from '../services/addresses/lightningAddressService';

const ADDRESS_QUERY_KEY = ['lightning-address'];

/** The wallet's own address, or `null` if it has claimed none. */
export function useLightningAddress(): UseQueryResult<LightningAddress | null> {
  const { lightningAddress } = useWalletServices();
  return useQuery({
    queryKey: ADDRESS_QUERY_KEY,
    queryFn: () => lightningAddress.getAddress(),
    staleTime: Infinity,
    // The same wallet may have claimed one on another phone.
    refetchOnMount: ({ state }) => (state.data ? false : 'always'),
  });
}

/** Claims a username. The outcome reaches the screens through `useLightningAddress`. */
export function useClaimAddress(): UseMutationResult<LightningAddress, Error, string> {
  const { lightningAddress, sparkAddress } = useWalletServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (username) => lightningAddress.claimAddress(username, sparkAddress),
    onSuccess: async (address) => {
      // A look-up that started before the claim would report no address.
      await queryClient.cancelQueries({ queryKey: ADDRESS_QUERY_KEY });
      queryClient.setQueryData(ADDRESS_QUERY_KEY, address);
    },
    // The backend may have stored a claim whose reply was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: ADDRESS_QUERY_KEY }),
  });
}
