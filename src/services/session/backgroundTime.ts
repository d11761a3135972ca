import type { DeviceServices, Unsubscribe } from '../device/deviceServices';

interface ClockReading {
  wallMs: number;
  uptimeMs: number;
}

/**
 * Reports, on each return from the background, how long the app was there: timers do not run
 * meanwhile. `inactive` does not count as background.
 */
export function watchBackgroundTime(
  { appStatus, readUptimeMs }: Pick<DeviceServices, 'appStatus' | 'readUptimeMs'>,
  onReturn: (elapsedMs: number) => void,
): Unsubscribe {
  let backgroundStart: ClockReading | undefined;

  function handleStatusChange(): void {
    const now = { wallMs: Date.now(), uptimeMs: readUptimeMs() };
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

/** Setting the wall clock, in either direction, can only lengthen the result. */
function measureElapsedMs(start: ClockReading, end: ClockReading): number {
  return Math.max(end.uptimeMs - start.uptimeMs, Math.abs(end.wallMs - start.wallMs));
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
