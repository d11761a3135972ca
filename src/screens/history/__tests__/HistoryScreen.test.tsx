import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { installBackButton } from '../../../../test-support/backButton';
import { renderUnlockedApp } from '../../../../test-support/renderApp';

const pressBack = installBackButton();

test('Android Back returns from See all to Home, on the same card', async () => {
  await renderUnlockedApp({ cashCents: 2_000n });
  fireEvent.press(await screen.findByLabelText('Show Bitcoin'));
  fireEvent.press(await screen.findByText('See all'));
  await screen.findByLabelText('Search');

  pressBack();

  expect(await screen.findByLabelText('Show Digital Cash')).toBeOnTheScreen();
});

test('opening a search result dismisses the keyboard', async () => {
  await renderUnlockedApp({ cashCents: 2_000n });
  fireEvent.press(await screen.findByText('See all'));
  fireEvent.press(await screen.findByLabelText('Search'));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent.press(await screen.findByTestId('history-row'));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('Retry loads the history after a storage read has failed', async () => {
  const { device, storage } = await renderUnlockedApp({ cashCents: 2_000n });
  await screen.findByText('See all');
  const listKeys = jest.spyOn(storage.records, 'keys').mockImplementation(() => {
    throw new Error('getAllKeys failed');
  });
  await device.restartApp();
  fireEvent.press(await screen.findByText('See all'));
  await screen.findByText("Couldn't load your payments");
  listKeys.mockRestore();

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByTestId('history-row')).toBeOnTheScreen();
});
