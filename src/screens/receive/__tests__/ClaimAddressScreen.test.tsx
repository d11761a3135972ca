import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';
import { buildErrorResponse, type BackendRoutes } from '../../../../test-support/stubBackend';

const ADDRESS = { username: 'sam', domain: 'twofold.example' };

async function openClaimAddress(routes: BackendRoutes = {}) {
  const { backend } = await renderUnlockedApp({
    routes: { 'GET /address/check': { available: true }, ...routes },
  });
  fireEvent.press(screen.getByLabelText('Receive'));
  fireEvent.press(await screen.findByText('Claim address'));
  await screen.findByLabelText('Choose a name');
  const listCheckedNames = () =>
    backend.requests.flatMap(({ query }) => (query.username ? [query.username] : []));
  return { backend, listCheckedNames };
}

function typeName(text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('Choose a name'), text));
}

function getClaimButton() {
  return screen.getByRole('button', { name: 'Claim' });
}

async function claimName(username: string) {
  await typeName(username);
  await screen.findByText(`${username} is available.`);
  fireEvent.press(getClaimButton());
}

test('checks only the name at which typing pauses', async () => {
  const { listCheckedNames } = await openClaimAddress();
  const field = screen.getByLabelText('Choose a name');

  for (const text of ['sam', 'samp', 'sample']) fireEvent.changeText(field, text);

  await screen.findByText('sample is available.');
  expect(listCheckedNames()).toEqual(['sample']);
});

test('a late reply for an earlier name does not replace the newer one', async () => {
  let sendLateReply = (_reply: object) => {};
  const lateReply = new Promise<object>((resolve) => (sendLateReply = resolve));
  const { listCheckedNames } = await openClaimAddress({
    'GET /address/check': ({ query }) =>
      query.username === 'earlier' ? lateReply : { available: false },
  });
  await typeName('earlier');
  await waitFor(() => expect(listCheckedNames()).toContain('earlier'));
  await typeName('newer');
  await screen.findByText(/^Taken/);

  await act(async () => sendLateReply({ available: true }));

  expect(screen.getByText(/^Taken/)).toBeOnTheScreen();
  expect(getClaimButton()).toBeDisabled();
});

test('editing an available name disables Claim until the new name is checked', async () => {
  await openClaimAddress();
  await typeName('sam');
  await screen.findByText('sam is available.');

  fireEvent.changeText(screen.getByLabelText('Choose a name'), 'sample');

  expect(getClaimButton()).toBeDisabled();
  await waitFor(() => expect(getClaimButton()).toBeEnabled());
});

test('names the fault of an invalid name', async () => {
  await openClaimAddress();

  await typeName('sam ple');

  expect(await screen.findByText(/can't have spaces/)).toBeOnTheScreen();
  expect(getClaimButton()).toBeDisabled();
});

test('suggests only names that are available', async () => {
  await openClaimAddress({
    'GET /address/check': ({ query }) => ({ available: /^sam\d{4}$/.test(query.username!) }),
  });

  await typeName('sam');

  expect(await screen.findByText(/^sam\d+$/)).toHaveTextContent(/^sam\d{4}$/);
});

test('shows Taken when another wallet claims the name after the check', async () => {
  await openClaimAddress({ 'POST /address': buildErrorResponse(409, 'username_taken') });

  await claimName('sam');

  expect(await screen.findAllByText(/^sam\d+$/)).toHaveLength(3);
  expect(screen.getByText(/^Taken/)).toBeOnTheScreen();
  expect(getClaimButton()).toBeDisabled();
});

test('shows the address when the reply to a stored claim is lost', async () => {
  const { backend } = await openClaimAddress();
  backend.routes['POST /address'] = () => {
    backend.routes['GET /address'] = ADDRESS;
    throw new TypeError('Network request failed');
  };

  await claimName('sam');

  expect(await screen.findByLabelText('sam@twofold.example')).toBeOnTheScreen();
});

test('Retry repeats a claim that was rate-limited', async () => {
  const { backend } = await openClaimAddress({
    'POST /address': buildErrorResponse(429, 'rate_limited'),
  });
  await claimName('sam');
  await screen.findByText(/Too many attempts/);
  backend.routes['POST /address'] = ADDRESS;

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText('sam@twofold.example')).toBeOnTheScreen();
});
