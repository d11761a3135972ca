import { act, fireEvent, screen } from '@testing-library/react-native';

import { installBackButton } from '../../../../test-support/backButton';
import { installClockOffsets } from '../../../../test-support/clockOffsets';
import { renderApp, renderUnlockedApp } from '../../../../test-support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const WITH_HIDDEN = { includeHiddenElements: true };

const { advanceClock, shiftWallClock } = installClockOffsets();
const pressBack = installBackButton();

async function returnFromBackground({ device }: App, durationSec: number, clockChangeSec = 0) {
  await device.updateState({ appStatus: 'background', authenticationResult: 'cancelled' });
  advanceClock(durationSec * 1000);
  shiftWallClock(clockChangeSec * 1000);
  await device.updateState({ appStatus: 'active' });
}

test('stays unlocked after less than 5 minutes in the background', async () => {
  const app = await renderUnlockedApp();

  await returnFromBackground(app, 280);

  expect(screen.getByLabelText('Quick Pay')).toBeOnTheScreen();
});

test.each([
  ['after 5 minutes in the background', 300, 0],
  ['when the clock was set back to hide an hour', 3_600, -3_590],
])('locks %s, and unmounts an open sheet', async (_name, durationSec, clockChangeSec) => {
  const app = await renderUnlockedApp();
  fireEvent.press(screen.getByLabelText('Quick Pay'));
  await screen.findByLabelText('Close');

  await returnFromBackground(app, durationSec, clockChangeSec);

  expect(screen.getByText('Twofold is locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Close|Quick Pay)$/, WITH_HIDDEN)).toBeNull();
});

test('Android Back does not dismiss the lock', async () => {
  const app = await renderUnlockedApp();
  await returnFromBackground(app, 300);

  pressBack();

  expect(screen.getByText('Twofold is locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quick Pay', WITH_HIDDEN)).toBeNull();
});

test('prompts once, and again only on Retry', async () => {
  const app = await renderUnlockedApp();
  await app.device.updateState({ authenticationPrompts: [] });
  await returnFromBackground(app, 300);
  await app.device.updateState({ appStatus: 'background' });
  await app.device.updateState({ appStatus: 'active', authenticationResult: 'success' });
  expect(app.device.getState().authenticationPrompts).toHaveLength(1);

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText('Quick Pay')).toBeOnTheScreen();
});

test('delays the prompt until the app is active', async () => {
  const { device } = await renderUnlockedApp();
  await device.updateState({ appStatus: 'background', authenticationPrompts: [] });
  await device.restartApp();
  expect(device.getState().authenticationPrompts).toEqual([]);

  await device.updateState({ appStatus: 'active' });

  expect(await screen.findByLabelText('Quick Pay')).toBeOnTheScreen();
});

test('a launch while the phone is locked does not report the seed as unreadable', async () => {
  const { device, dependencies } = await renderUnlockedApp();
  const readItem = jest.spyOn(dependencies.device.secureStorage, 'getItem');
  readItem.mockRejectedValue(new Error('The keychain is locked'));
  await device.updateState({ appStatus: 'background' });
  await device.restartApp();

  readItem.mockRestore();
  await device.updateState({ appStatus: 'active' });

  expect(await screen.findByLabelText('Quick Pay')).toBeOnTheScreen();
});

describe('a seed that cannot be read', () => {
  async function restartWithout(itemKeyPrefix: string) {
    const app = await renderUnlockedApp();
    for (const key of app.storage.secureItems.keys()) {
      if (key.startsWith(itemKeyPrefix)) app.storage.secureItems.delete(key);
    }
    await app.device.restartApp();
    await screen.findByText('Restore your wallet');
    return app;
  }

  test.each(['wallet', 'passkey'])(
    'leads to Restore and not Create when the %s item is lost',
    async (itemKeyPrefix) => {
      const { device, wallet } = await restartWithout(itemKeyPrefix);
      expect(screen.queryByText('Create wallet', WITH_HIDDEN)).toBeNull();

      await device.updateState({ clipboardText: wallet.phrase });
      fireEvent.press(screen.getByText('Restore with phrase'));
      await act(async () => fireEvent.press(screen.getByText('Paste')));
      fireEvent.press(screen.getByText('Continue'));
      await screen.findByLabelText('Quick Pay');
      await device.restartApp();

      expect(await screen.findByLabelText('Quick Pay')).toBeOnTheScreen();
    },
  );

  test('is erased only after DELETE is typed', async () => {
    const { storage } = await restartWithout('passkey');
    fireEvent.press(screen.getByText('I lost my phrase'));
    expect(screen.getByRole('button', { name: 'Delete wallet' })).toBeDisabled();

    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
    fireEvent.press(screen.getByRole('button', { name: 'Delete wallet' }));

    expect(await screen.findByText('Create wallet')).toBeOnTheScreen();
    expect([...storage.secureItems, ...storage.records]).toEqual([]);
  });
});
