/** Call it at the top of a test file. Jest then controls the app's and the simulator's clocks. */
export function installFakeClock(now?: Date) {
  beforeEach(() =>
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());
}
