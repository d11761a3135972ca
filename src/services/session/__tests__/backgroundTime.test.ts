import type { AppStatus } from '../../device/deviceServices';
import { createObservableStore } from '../../device/observableStore';
import { watchBackgroundTime } from '../backgroundTime';

function startWatching(initialStatus: AppStatus = 'active') {
  const appStatus = createObservableStore(initialStatus);
  const onReturn = jest.fn();
  watchBackgroundTime({ appStatus, readUptimeMs: () => performance.now() }, onReturn);
  return { setStatus: appStatus.setValue, onReturn };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the time in the background once, before the app is active again', () => {
  const { setStatus, onReturn } = startWatching();
  setStatus('background');
  jest.advanceTimersByTime(90_000);

  setStatus('inactive');
  jest.advanceTimersByTime(500);
  setStatus('active');

  expect(onReturn.mock.calls).toEqual([[90_000]]);
});

test('does not count time under a system prompt', () => {
  const { setStatus, onReturn } = startWatching();
  setStatus('inactive');
  jest.advanceTimersByTime(600_000);

  setStatus('active');

  expect(onReturn).not.toHaveBeenCalled();
});

test.each([
  ['back to just after the app left', -590_000, 600_000],
  ['back to before the app left', -3_600_000, 3_000_000],
  ['forward', 60_000, 660_000],
])('a clock that was set %s does not shorten the time', (_name, clockChangeMs, expectedMs) => {
  const { setStatus, onReturn } = startWatching('background');
  jest.advanceTimersByTime(600_000);
  jest.setSystemTime(Date.now() + clockChangeMs);

  setStatus('active');

  expect(onReturn).toHaveBeenCalledWith(expectedMs);
});
