import { useLayoutEffect } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';

/** Blocks screenshots and screen recording while the calling component is mounted. */
export function useBlockScreenCapture(): void {
  const { screenProtection } = useDependencies().device;
  useLayoutEffect(() => screenProtection.blockCapture(), [screenProtection]);
}
