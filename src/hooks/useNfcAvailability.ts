import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesContext';
import type { NfcAvailability } from '../services/device/deviceServices';

/** Reads the setting again on resume, and every `pollIntervalMs` if that is given. */
export function useNfcAvailability(pollIntervalMs?: number): NfcAvailability | undefined {
  const { nfc } = useDependencies().device;
  return useQuery({
    queryKey: ['nfc-availability'],
    queryFn: () => nfc.getAvailability(),
    refetchInterval: pollIntervalMs,
  }).data;
}
