import { fireEvent, screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';

test('a crashed screen offers a restart, which keeps the seed', async () => {
  const { device, dependencies, storage } = await renderUnlockedApp();
  await device.updateState({ authenticationResult: 'cancelled' });
  await device.restartApp();
  const expectedItems = new Map(storage.secureItems);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(dependencies.device.screenProtection, 'blockCapture').mockImplementation(() => {
    throw new Error('native module crashed');
  });

  fireEvent.press(await screen.findByText('Restore with phrase'));
  fireEvent.press(await screen.findByText('Restart Twofold'));

  expect(await screen.findByText('Twofold is locked')).toBeOnTheScreen();
  expect(storage.secureItems).toEqual(expectedItems);
});
