import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { renderApp, renderUnlockedApp } from '../../../../test-support/renderApp';

test.each(['inactive', 'background'] as const)('covers the app while %s', async (appStatus) => {
  const { device } = await renderUnlockedApp();

  await device.updateState({ appStatus });
  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();

  await device.updateState({ appStatus: 'active' });
  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
});

test("covers an open menu inside the menu's own window", async () => {
  const { device } = await renderUnlockedApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Lock after/ }));

  await device.updateState({ appStatus: 'background' });

  const menu = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible)!;
  expect(within(menu).getByTestId('app-switcher-cover')).toBeOnTheScreen();
});

test.each([
  [32, Platform.OS === 'android'],
  [33, false],
])('at system version %i, blocking all capture is %s', async (version, expected) => {
  const getVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  const { device } = await renderApp();

  getVersion.mockRestore();
  expect(device.getState().isCaptureBlocked).toBe(expected);
});
