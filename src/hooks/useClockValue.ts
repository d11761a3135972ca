import { useCallback, useSyncExternalStore } from 'react';

/** Derives a value from the time, checks it every `intervalMs`, and renders only when it changes. */
export function useClockValue<Value extends boolean | number | string>(
  deriveValue: (nowMs: number) => Value,
  intervalMs: number,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(Date.now()));
}
