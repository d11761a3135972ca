import type { DeviceServices, Unsubscribe } from '../device/deviceServices';

/** Allows for the small corrections that network time makes. */
const CLOCK_TOLERANCE_MS = 2_000;

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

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
    if (appStatus.getValue() === 'background') {
      backgroundStart ??= readClocks();
    } else if (backgroundStart) {
      const elapsedMs = measureElapsedMs(backgroundStart);
      backgroundStart = undefined;
      onReturn(elapsedMs);
    }
  }

  handleStatusChange();
  return appStatus.subscribe(handleStatusChange);
}

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/**
 * The monotonic clock stops while the phone sleeps, so the wall clock gives the time. A wall clock
 * that fell behind the monotonic one was set back, which gives Infinity.
 */
function measureElapsedMs(start: ClockReading): number {
  const now = readClocks();
  const wallElapsedMs = now.wallMs - start.wallMs;
  const monotonicElapsedMs = now.monotonicMs - start.monotonicMs;
  return wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS ? Infinity : wallElapsedMs;
}
