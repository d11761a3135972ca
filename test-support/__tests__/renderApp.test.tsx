import { screen } from '@testing-library/react-native';

import { createApiClient, unwrapReply } from '../../src/services/api/apiClient';
import { renderApp, renderUnlockedApp } from '../renderApp';
import { buildErrorResponse } from '../stubBackend';

test('renderApp starts a fresh install', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Create wallet' })).toBeOnTheScreen();
});

test('renderUnlockedApp funds the wallet that the SDK opens', async () => {
  const { dependencies, wallet } = await renderUnlockedApp({ sats: 1_000n });

  const sdk = await dependencies.loadSparkSdk();
  const connection = await sdk.initialize({ mnemonicOrSeed: wallet.keys.seed });

  expect((await connection.wallet.getBalance()).balance).toBe(1_000n);
});

test("the stub backend answers the app's API client", async () => {
  const routes = { 'POST /address': buildErrorResponse(409, 'username_taken') };
  const { dependencies, wallet, backend } = await renderUnlockedApp({ routes });
  const { fetch, config } = dependencies;
  const api = createApiClient({ baseUrl: config.apiUrl, fetch, keys: wallet.keys });
  const body = { username: 'sample_user', sparkAddress: wallet.sparkAddress };

  const reply = unwrapReply(api.POST('/address', { body }));

  await expect(reply).rejects.toMatchObject({ code: 'username_taken' });
  expect(backend.requests).toContainEqual({ route: 'POST /address', query: {}, body });
});
