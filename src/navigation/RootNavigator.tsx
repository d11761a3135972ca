import type { ReactNode } from 'react';

import { useSessionState } from '../contexts/SessionContext';
import { LockedNavigator } from './LockedNavigator';
import { UnlockedTree } from './UnlockedTree';

/** Locking unmounts the whole unlocked tree, so no sheet, toast or Back press can reach it. */
export function RootNavigator(): ReactNode {
  const state = useSessionState();
  if (state.status === 'loading') return null;
  if (state.status === 'unlocked') return <UnlockedTree state={state} />;
  return <LockedNavigator key={state.status} status={state.status} />;
}
