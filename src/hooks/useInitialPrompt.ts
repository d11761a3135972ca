import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppStatus } from '../contexts/DependenciesContext';

/**
 * Calls `showPrompt` as soon as the app is active, since the system cancels an earlier prompt.
 * Only once: dismissing a prompt makes the app active again.
 */
export function useInitialPrompt(showPrompt: () => void): void {
  const isActive = useAppStatus() === 'active';
  const hasPrompted = useRef(false);
  const handleActive = useEffectEvent(showPrompt);

  useEffect(() => {
    if (!isActive || hasPrompted.current) return;
    hasPrompted.current = true;
    handleActive();
  }, [isActive]);
}
