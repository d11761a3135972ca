import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from '../../../../test-support/advanceTime';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { renderUnfinishedRestore } from '../../../../test-support/unfinishedRestore';

const POLL_INTERVAL_MS = 5_000;
const FUNDS = { cashCents: 24_860n, sats: 1_284_300n };

function queryMountedHistory() {
  return screen.queryByTestId('history', { includeHiddenElements: true });
}

function getHistoryRows() {
  return within(screen.getByTestId('history')).getAllByTestId('history-row');
}

async function pressButton(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

async function pressSeeAll() {
  fireEvent.press(screen.getByText('See all'));
  await advanceTime(0);
}

/** React commits at the end of each `advanceTime`, so an effect's timer needs a second call. */
async function waitForPreload() {
  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime(POLL_INTERVAL_MS);
}

installFakeClock(new Date('2027-01-09T09:12'));

test('mounts History behind an idle Home, hidden from screen readers', async () => {
  await renderUnlockedApp(FUNDS);

  await waitForPreload();

  expect(queryMountedHistory()).not.toBeNull();
  expect(screen.queryByTestId('history')).toBeNull();
});

test('does not mount History while the scanner is open', async () => {
  await renderUnlockedApp(FUNDS);
  await pressButton('Quick Pay');

  await waitForPreload();

  expect(queryMountedHistory()).toBeNull();
});

test('does not mount History while older payments are being restored', async () => {
  await renderUnfinishedRestore();

  await waitForPreload();

  expect(screen.getByText('Restoring your history.')).toBeOnTheScreen();
  expect(queryMountedHistory()).toBeNull();
});

test('See all opens the preloaded History without mounting it again', async () => {
  await renderUnlockedApp(FUNDS);
  await waitForPreload();
  const preloadedHistory = queryMountedHistory();

  await pressSeeAll();

  expect(screen.getByTestId('history') === preloadedHistory).toBe(true);
});

test('the preloaded History includes a payment that arrived later', async () => {
  const { wallet } = await renderUnlockedApp(FUNDS);
  await waitForPreload();
  await wallet.addFunds({ cashCents: 140n });
  await advanceTime(POLL_INTERVAL_MS);

  await pressButton('History');

  expect(getHistoryRows()).toHaveLength(3);
});

test('See all drops the filter of an earlier visit', async () => {
  await renderUnlockedApp(FUNDS);
  await waitForPreload();
  await pressButton('History');
  await pressButton('Cash');
  expect(getHistoryRows()).toHaveLength(1);
  await pressButton('Home');
  await waitForPreload();

  await pressSeeAll();

  expect(getHistoryRows()).toHaveLength(2);
});
