import { useWalletServices } from '../contexts/WalletServicesContext';

/** It is derived from the keys, so it is known offline. */
export function useSparkAddress(): string {
  return useWalletServices().sparkAddress;
}
