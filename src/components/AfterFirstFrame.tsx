import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a later, interruptible render, so that their siblings appear sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? null : children;
}
