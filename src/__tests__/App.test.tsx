import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test-support/renderApp';

test('a launch removes an export that an earlier run left behind', async () => {
  const sharedFiles = [{ name: 'history.csv', mimeType: 'text/csv', content: 'a,b' }];

  const { device } = await renderApp({ deviceState: { sharedFiles } });
  await screen.findByText('Create wallet');

  expect(device.getState().sharedFiles).toEqual([]);
});
