import { useEffect } from 'react';

/** Loading blocks the JavaScript thread, which must first be free to start the prompt or camera. */
const PRELOAD_DELAY_MS = 150;

/**
 * Calls `loadModules` while the user is busy with the current screen. With Metro's `inlineRequires`,
 * a module is evaluated when one of its exports is first read, so it needs only to return those.
 */
export function usePreload(loadModules: () => unknown[]): void {
  useEffect(() => {
    const timer = setTimeout(loadModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [loadModules]);
}
