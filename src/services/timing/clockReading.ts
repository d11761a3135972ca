/** The user can set the wall clock, and the monotonic clock stops while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}
