import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppStatus, useDependencies } from '../../contexts/DependenciesContext';
import type { NfcReadResult } from '../../services/device/deviceServices';

const READ_TIMEOUT_MS = 30_000;

/** Reads one tag each time `isEnabled` turns true. Releases the reader when the screen is out of view. */
export function useNfcSession(isEnabled: boolean, onResult: (result: NfcReadResult) => void): void {
  const { nfc } = useDependencies().device;
  const isFocused = useIsFocused();
  // The NFC sheet of iOS makes the app inactive, which must not end the session.
  const isInForeground = useAppStatus() !== 'background';
  const isActive = isEnabled && isFocused && isInForeground;
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    void nfc.readTag({ signal, timeoutMs: READ_TIMEOUT_MS }).then((result) => {
      if (!signal.aborted) handleResult(result);
    });
    return () => controller.abort();
  }, [isActive, nfc]);
}
