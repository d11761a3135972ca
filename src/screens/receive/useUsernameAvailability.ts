import { skipToken, useQuery } from '@tanstack/react-query';

import { useWalletServices } from '../../contexts/WalletServicesContext';
import { buildUsernameCandidates } from '../../domain/address/username';

const MAX_SUGGESTION_COUNT = 3;

export type UsernameAvailability = 'unknown' | 'available' | 'taken' | 'unreachable';

/** Each name has its own query, so a late reply cannot describe another name. */
export function useUsernameAvailability(username: string | undefined): {
  availability: UsernameAvailability;
  retryCheck: () => void;
} {
  const { lightningAddress } = useWalletServices();
  const query = useQuery({
    queryKey: ['username', username, 'availability'],
    queryFn: username ? () => lightningAddress.isUsernameAvailable(username) : skipToken,
    select: (isAvailable) => (isAvailable ? 'available' : 'taken'),
    gcTime: 0,
  });
  return {
    availability: query.isError ? 'unreachable' : (query.data ?? 'unknown'),
    retryCheck: () => void query.refetch(),
  };
}

/** Returns variants of `takenUsername` that the backend has confirmed as available. */
export function useUsernameSuggestions(takenUsername: string): string[] {
  const { lightningAddress } = useWalletServices();

  async function fetchSuggestions(): Promise<string[]> {
    const candidates = buildUsernameCandidates(takenUsername, Math.random);
    const results = await Promise.all(
      candidates.map((candidate) => lightningAddress.isUsernameAvailable(candidate)),
    );
    return candidates.filter((_, index) => results[index]).slice(0, MAX_SUGGESTION_COUNT);
  }

  const query = useQuery({
    queryKey: ['username', takenUsername, 'suggestions'],
    queryFn: fetchSuggestions,
    staleTime: Infinity,
    gcTime: 0,
  });
  return query.data ?? [];
}
