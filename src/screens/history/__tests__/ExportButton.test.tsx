import { fireEvent, screen } from '@testing-library/react-native';

import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderApp, renderUnlockedApp } from '../../../../test-support/renderApp';
import { createTestWallet } from '../../../../test-support/testWallet';

installFakeClock();

test('reports a file that could not be shared', async () => {
  const { dependencies } = await renderUnlockedApp({ cashCents: 2_000n });
  jest.spyOn(dependencies.device.sharing, 'shareFile').mockRejectedValue(new Error('disk full'));
  fireEvent.press(await screen.findByText('See all'));

  fireEvent.press(await screen.findByLabelText('Export as CSV'));

  expect(await screen.findByText("Couldn't export your history. Try again.")).toBeOnTheScreen();
});

test('is disabled while older history is still missing', async () => {
  const simulator = createSimulator();
  const { storage, sparkAddress: wallet } = await createTestWallet(simulator.control);
  await simulator.control.seedHistory({ wallet, rowCount: 80 });
  let pageCount = 0;
  const fetchFirstPageOnly: typeof fetch = (url, init) =>
    String(url).endsWith('/getTransfers') && ++pageCount > 1
      ? Promise.reject(new TypeError('Network request failed'))
      : simulator.fetch(url, init);
  await renderApp({ simulator: { ...simulator, fetch: fetchFirstPageOnly }, storage });

  fireEvent.press(await screen.findByText('See all'));

  expect(await screen.findByLabelText('Export as CSV')).toBeDisabled();
  expect(screen.getByText('Restoring your history.')).toBeOnTheScreen();
});
