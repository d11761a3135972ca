import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test-support/advanceTime';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';

const NOTICE = "Some saved details can't be read.";
const POLL_INTERVAL_MS = 5_000;

installFakeClock();

async function renderDismissedNotice() {
  const { device, storage, wallet } = await renderUnlockedApp();
  const keyPrefix = `wallet:${wallet.keys.walletId}/notes`;
  storage.records.set(`${keyPrefix}/0`, 'damaged');
  await device.restartApp();
  await screen.findByText(NOTICE);
  fireEvent.press(screen.getByLabelText('Dismiss'));
  await advanceTime(POLL_INTERVAL_MS);
  return { device, records: storage.records, keyPrefix };
}

test('dismissal hides the notice and keeps the damaged record', async () => {
  const { records, keyPrefix } = await renderDismissedNotice();

  expect(screen.queryByText(NOTICE)).toBeNull();
  expect(records.get(`${keyPrefix}/0`)).toBe('damaged');
});

test('stays dismissed after a restart', async () => {
  const { device } = await renderDismissedNotice();

  await device.restartApp();
  await screen.findByText('No payments yet');
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('returns when another record is damaged', async () => {
  const { device, records, keyPrefix } = await renderDismissedNotice();
  records.set(`${keyPrefix}/1`, 'damaged');

  await device.restartApp();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
