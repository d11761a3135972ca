import { fireEvent, screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { buildErrorResponse } from '../../../../test-support/stubBackend';

const ADDRESS = { username: 'sam', domain: 'twofold.example' };

test('offers Retry instead of Claim while it is unknown whether an address exists', async () => {
  const { backend } = await renderUnlockedApp({
    routes: { 'GET /address': buildErrorResponse(503, 'database_unavailable') },
  });
  fireEvent.press(screen.getByLabelText('Receive'));
  await screen.findByText("Can't look up your address");
  expect(screen.queryByText('Claim address')).toBeNull();
  backend.routes['GET /address'] = ADDRESS;

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText('sam@twofold.example')).toBeOnTheScreen();
});

test('reports a copy that failed', async () => {
  const { dependencies } = await renderUnlockedApp({ routes: { 'GET /address': ADDRESS } });
  jest.spyOn(dependencies.device.clipboard, 'writeText').mockRejectedValue(new Error('denied'));
  fireEvent.press(screen.getByLabelText('Receive'));

  fireEvent.press(await screen.findByText('Copy'));

  expect(await screen.findByText(/Couldn't copy/)).toBeOnTheScreen();
});

test.each([
  ['Lightning address', 'Arrives in Bitcoin'],
  ['Spark address', 'Arrives in Digital Cash or Bitcoin'],
])('labels the %s with "%s"', async (addressType, expected) => {
  await renderUnlockedApp({ routes: { 'GET /address': ADDRESS } });
  fireEvent.press(screen.getByLabelText('Receive'));
  await screen.findByLabelText('sam@twofold.example');

  fireEvent.press(screen.getByLabelText(addressType));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
