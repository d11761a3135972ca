import { createContext, use, useSyncExternalStore } from 'react';

import type { AppDependencies } from '../dependencies';
import type { AppStatus } from '../services/device/deviceServices';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies was called outside DependenciesContext');
  return dependencies;
}

export function useAppStatus(): AppStatus {
  const { appStatus } = useDependencies().device;
  return useSyncExternalStore(appStatus.subscribe, appStatus.getValue);
}

export function useIsConnected(): boolean {
  const { connectivity } = useDependencies().device;
  return useSyncExternalStore(connectivity.subscribe, connectivity.getValue);
}
