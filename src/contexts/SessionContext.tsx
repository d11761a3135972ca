import { createContext, use, useSyncExternalStore } from 'react';

import type { WalletSettings } from '../services/keystore/walletRecord';
import type { Session, SessionState } from '../services/session/session';

export const SessionContext = createContext<Session | null>(null);

/** Provided only while the wallet is unlocked. */
export const WalletSettingsContext = createContext<WalletSettings | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}

/** Change them with `useSession().updateSettings`. */
export function useWalletSettings(): WalletSettings {
  const settings = use(WalletSettingsContext);
  if (!settings) throw new Error('useWalletSettings was called outside the unlocked tree');
  return settings;
}
