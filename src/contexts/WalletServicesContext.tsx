import {
  focusManager,
  IsRestoringProvider,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, use, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import type { WalletServices } from '../services/wallet/walletServices';
import { useAppStatus, useIsConnected } from './DependenciesContext';

const WalletServicesContext = createContext<WalletServices | null>(null);

/** A request fails at once and visibly: it is neither retried nor queued until the phone is online. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface WalletServicesProviderProps {
  services: WalletServices;
  children: ReactNode;
}

/** Each unlock has its own query cache, so nothing of one wallet can reach the next. */
export function WalletServicesProvider({
  services,
  children,
}: WalletServicesProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isInForeground = useAppStatus() !== 'background';
  const isConnected = useIsConnected();
  // Queries wait while this is true, so that signing a request cannot delay the stored balances.
  const isFirstFrame = useDeferredValue(false, true);

  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);
  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);

  return (
    <WalletServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <IsRestoringProvider value={isFirstFrame}>{children}</IsRestoringProvider>
      </QueryClientProvider>
    </WalletServicesContext>
  );
}

export function useWalletServices(): WalletServices {
  const services = use(WalletServicesContext);
  if (!services) throw new Error('useWalletServices was called outside WalletServicesProvider');
  return services;
}
