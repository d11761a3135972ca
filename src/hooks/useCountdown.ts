import { useClockValue } from './useClockValue';

const TICK_INTERVAL_MS = 250;

/** Returns the time left as `29:41`. It renders every second, so call it in a small component. */
export function useCountdown(expiresAtMs: number): string {
  const remainingSec = useClockValue(
    (nowMs) => Math.max(0, Math.ceil((expiresAtMs - nowMs) / 1_000)),
    TICK_INTERVAL_MS,
  );
  return `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
}

/** Renders once, when `expiresAtMs` passes. */
export function useHasExpired(expiresAtMs: number | undefined): boolean {
  return useClockValue(
    (nowMs) => expiresAtMs !== undefined && nowMs >= expiresAtMs,
    TICK_INTERVAL_MS,
  );
}
