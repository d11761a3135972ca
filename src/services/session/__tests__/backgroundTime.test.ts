import { installFakeClock } from '../../../../test-support/fakeClock';
import type { AppStatus } from '../../device/deviceServices';
import { createObservableStore } from '../../observableStore';
import { watchBackgroundTime } from '../backgroundTime';

function startWatching(initialStatus: AppStatus = 'active') {
  const appStatus = createObservableStore(initialStatus);
  const onReturn = jest.fn();
  watchBackgroundTime(appStatus, onReturn);
  return { setStatus: appStatus.setValue, onReturn };
}

installFakeClock();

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
  ['the clock was set back to just after the app left', 600_000, -590_000],
  ['the clock was set back to before the app left', 600_000, -3_600_000],
  ['the phone slept, which stops the monotonic clock', 5_000, 60_000],
])('reports Infinity if %s', (_name, awakeMs, wallClockChangeMs) => {
  const { setStatus, onReturn } = startWatching('background');
  jest.advanceTimersByTime(awakeMs);
  jest.setSystemTime(Date.now() + wallClockChangeMs);

  setStatus('active');

  expect(onReturn).toHaveBeenCalledWith(Infinity);
});
