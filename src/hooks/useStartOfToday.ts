import { startOfDay } from 'date-fns/startOfDay';

import { useClockValue } from './useClockValue';

const CHECK_INTERVAL_MS = 10_000;

/** Returns the last local midnight in Unix milliseconds, and renders again at the next one. */
export function useStartOfToday(): number {
  return useClockValue((nowMs) => startOfDay(nowMs).getTime(), CHECK_INTERVAL_MS);
}
