import type { ClockReading } from './clockReading';

/** Also the longest time for which operators keep a token transaction valid. */
const STALL_TIMEOUT_MS = 5 * 60_000;
const MIN_OBSERVED_DURATION_MS = 60_000;

/**
 * Decides that an operation has made no progress for too long. The user can set the device's
 * clock, so the stall must also have been observed for a while by the monotonic clock.
 */
export class StallDetector {
  private readonly firstObservedAtMsById = new Map<string, number>();

  /**
   * Call it for each reply that shows no progress. The app can be suspended before it handles a
   * reply, so the reply is dated `requestedAt`, when its request began.
   */
  hasTimedOut(id: string, createdAtMs: number, requestedAt: ClockReading): boolean {
    const firstObservedAtMs = this.firstObservedAtMsById.get(id) ?? performance.now();
    this.firstObservedAtMsById.set(id, firstObservedAtMs);
    return (
      Math.abs(requestedAt.wallMs - createdAtMs) >= STALL_TIMEOUT_MS &&
      requestedAt.monotonicMs - firstObservedAtMs >= MIN_OBSERVED_DURATION_MS
    );
  }

  recordProgress(id: string): void {
    this.firstObservedAtMsById.delete(id);
  }
}
