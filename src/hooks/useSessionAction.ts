import { useRef, useState } from 'react';

import { KeystoreError, type KeystoreErrorCode } from '../services/keystore/keystoreError';

export type SessionFailure = KeystoreErrorCode | 'storage_failed';

export interface SessionAction {
  /** Ignored while an earlier action is running. */
  runAction: (action: () => Promise<void>) => void;
  isBusy: boolean;
  failure: SessionFailure | undefined;
}

/** Tracks one `Session` operation. React Query is not used: a phrase must never enter its cache. */
export function useSessionAction(onFailure?: (failure: SessionFailure) => void): SessionAction {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<SessionFailure>();

  async function trackAction(action: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(undefined);
    try {
      await action();
    } catch (error) {
      const code = error instanceof KeystoreError ? error.code : 'storage_failed';
      setFailure(code);
      onFailure?.(code);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { runAction: (action) => void trackAction(action), isBusy, failure };
}
