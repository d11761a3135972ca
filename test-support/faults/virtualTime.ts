/** Fires fake timers, in order, until `promise` settles. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  for (;;) {
    await new Promise(setImmediate);
    if (isSettled) return promise;
    if (jest.getTimerCount() === 0) throw new Error('Deadlock: promise is pending with no timer');
    jest.advanceTimersToNextTimer();
  }
}

/** Waits on a fake timer, so it needs a `runUntilSettled` above it. */
export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
