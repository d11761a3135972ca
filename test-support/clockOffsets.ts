/** Lets a test move the clocks while timers keep running in real time. */
export function installClockOffsets() {
  const readWallClock = Date.now;
  const readMonotonicClock = performance.now.bind(performance);
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;

  Date.now = () => readWallClock() + wallOffsetMs;
  performance.now = () => readMonotonicClock() + monotonicOffsetMs;
  afterEach(() => {
    wallOffsetMs = 0;
  });

  return {
    /** Time passes with the phone awake. */
    advanceClock(durationMs: number) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    /** The user sets the time. */
    shiftWallClock(offsetMs: number) {
      wallOffsetMs += offsetMs;
    },
  };
}
