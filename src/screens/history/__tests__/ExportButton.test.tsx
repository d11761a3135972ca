import { fireEvent, screen } from '@testing-library/react-native';

import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { renderUnfinishedRestore } from '../../../../test-support/unfinishedRestore';

installFakeClock();

test('reports a file that could not be shared', async () => {
  const { dependencies } = await renderUnlockedApp({ cashCents: 2_000n });
  jest.spyOn(dependencies.device.sharing, 'shareFile').mockRejectedValue(new Error('disk full'));
  fireEvent.press(await screen.findByText('See all'));

  fireEvent.press(await screen.findByLabelText('Export as CSV'));

  expect(await screen.findByText("Couldn't export your history. Try again.")).toBeOnTheScreen();
});

test('is disabled while older history is still missing', async () => {
  await renderUnfinishedRestore();

  fireEvent.press(await screen.findByText('See all'));

  expect(await screen.findByLabelText('Export as CSV')).toBeDisabled();
  expect(screen.getByText('Restoring your history.')).toBeOnTheScreen();
});
