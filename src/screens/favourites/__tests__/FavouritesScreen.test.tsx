import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { renderApp } from '../../../../test-support/renderApp';
import { expectText, pressControl, pressKeys } from '../../../../test-support/screenActions';
import { storeFavourites } from '../../../../test-support/storeFavourites';
import { createTestWallet } from '../../../../test-support/testWallet';

async function renderWithFavourite() {
  const simulator = createSimulator();
  const wallet = await createTestWallet(simulator.control, { cashCents: 2_000n, sats: 9_000n });
  await storeFavourites(wallet, [
    { name: 'Podcast', target: 'tips@example.org', balance: 'bitcoin', lastAmountMinor: 2_000n },
  ]);
  return { ...(await renderApp({ simulator, storage: wallet.storage })), wallet };
}

async function fillEditor() {
  fireEvent.press(await screen.findByText('Manage'));
  await pressControl('Add Favourite');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mum');
  fireEvent.changeText(screen.getByLabelText('Lightning address'), 'mum@example.com');
}

test('a Favourite opens Confirm with its address, last amount and balance', async () => {
  await renderWithFavourite();

  await pressControl('Podcast, 2,000 sats');

  expect(await screen.findByLabelText('Pay 2,007 sats')).toBeEnabled();
  expect(screen.getByTestId('payee')).toHaveTextContent('Podcasttips@example.org');
});

test('a changed amount becomes the last amount', async () => {
  await renderWithFavourite();
  await pressControl('Podcast, 2,000 sats');

  await pressControl('Change amount');
  await pressKeys('1000');
  await pressControl('Review and pay');
  await pressControl('Pay 1,005 sats');
  await pressControl('Done');

  expect(await screen.findByLabelText('Podcast, 1,000 sats')).toBeOnTheScreen();
});

test('hiding balances hides the last amounts', async () => {
  await renderWithFavourite();

  await pressControl('Hide balances');

  expect(await screen.findByLabelText('Podcast')).toHaveTextContent('Podcast');
});

test('a damaged Favourite is reported', async () => {
  const { device, storage, wallet } = await renderWithFavourite();
  storage.records.set(`wallet:${wallet.keys.walletId}/favourites/1`, '{');
  await device.restartApp();

  await pressControl("Some can't be read");

  await expectText(/Add the missing ones again/);
});

test('a failed save keeps the typed text', async () => {
  const { dependencies } = await renderWithFavourite();
  await fillEditor();
  jest.spyOn(dependencies.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressControl('Save');

  await expectText(/Free up some space/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mum');
});

test('rapid presses on Save add one Favourite', async () => {
  const { storage } = await renderWithFavourite();
  await fillEditor();

  act(() => {
    fireEvent.press(screen.getByLabelText('Save'));
    fireEvent.press(screen.getByLabelText('Save'));
  });

  await screen.findByLabelText('Add Favourite');
  expect([...storage.records.values()].filter((record) => record.includes('"Mum"'))).toHaveLength(
    1,
  );
});

test('leaving the editor asks first, and Keep editing keeps the typed text', async () => {
  await renderWithFavourite();
  await fillEditor();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mum');
});

test('Discard completes the Close that it interrupted', async () => {
  await renderWithFavourite();
  await fillEditor();
  await pressControl('Close');

  await pressControl('Discard');

  expect(screen.queryByLabelText(/^(Discard|Save|Add Favourite)$/)).toBeNull();
});

test('an unsaved editor does not block the result of a payment link', async () => {
  const { device, simulator } = await renderWithFavourite();
  await fillEditor();
  const invoice = await simulator.createInvoice({ amountSats: 7_692n });

  await device.updateState({ incomingUrl: `lightning:${invoice}` });
  await pressControl('Pay $5.01');

  await expectText('Paid $5.00');
});

test('dismissing the damaged Favourites notice also removes it from Home', async () => {
  const { device, storage, wallet } = await renderWithFavourite();
  storage.records.set(`wallet:${wallet.keys.walletId}/favourites/9`, 'damaged');
  await device.restartApp();
  await pressControl("Some can't be read");

  await pressControl('Dismiss');
  await pressControl('Close');

  await screen.findByText('Manage');
  await waitFor(() => expect(screen.queryByText(/can't be read/)).toBeNull());
});
