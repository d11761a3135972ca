import type { DeviceServices } from '../device/deviceServices';
import type { Unsubscribe } from '../observableStore';
import { type ClockReading, readClocks } from '../timing/clockReading';

/** Allows for the small corrections that network time makes. */
const CLOCK_TOLERANCE_MS = 2_000;

/**
 * Reports, on each return from the background, how long the app was there: timers do not run
 * meanwhile. `inactive` does not count as background.
 */
export function watchBackgroundTime(
  appStatus: DeviceServices['appStatus'],
  onReturn: (elapsedMs: number) => void,
): Unsubscribe {
  let backgroundStart: ClockReading | undefined;

  function handleStatusChange(): void {
    const now = readClocks();
    if (appStatus.getValue() === 'background') {
      backgroundStart ??= now;
    } else if (backgroundStart) {
      const elapsedMs = measureElapsedMs(backgroundStart, now);
      backgroundStart = undefined;
      onReturn(elapsedMs);
    }
  }

  handleStatusChange();
  return appStatus.subscribe(handleStatusChange);
}

/** If the two clocks disagree, neither can be trusted, and the result is Infinity. */
function measureElapsedMs(start: ClockReading, end: ClockReading): number {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return Math.abs(wallElapsedMs - monotonicElapsedMs) > CLOCK_TOLERANCE_MS
    ? Infinity
    : wallElapsedMs;
}

export async function waitForForeground(appStatus: DeviceServices['appStatus']): Promise<void> {
  if (appStatus.getValue() !== 'background') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = appStatus.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
