import { act, render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/device/createFakeDevice';
import { DeviceStore } from '../../../dev/fakes/device/deviceStore';
import { createMemoryKeyValueStore } from '../../../test-support/memoryKeyValueStore';
import type { AppDependencies } from '../../dependencies';
import { DependenciesContext } from '../DependenciesContext';
import { IncomingLinkProvider, useIncomingLink } from '../IncomingLinkContext';

function UnlockedScreen({ onLink }: { onLink: (url: string) => void }) {
  useIncomingLink(onLink);
  return null;
}

async function renderLocked(initialUrl: string | null = null) {
  const store = new DeviceStore({ initialUrl });
  const device = createFakeDevice({ store, secureStore: createMemoryKeyValueStore() });
  const onLink = jest.fn();
  render(<></>, {
    wrapper: ({ children }) => (
      <DependenciesContext value={{ device } as AppDependencies}>
        <IncomingLinkProvider>{children}</IncomingLinkProvider>
      </DependenciesContext>
    ),
  });
  await act(async () => {});
  return {
    onLink,
    unlockApp: () => screen.rerender(<UnlockedScreen onLink={onLink} />),
    lockApp: () => screen.rerender(<></>),
    openLink: (incomingUrl: string) => store.update({ incomingUrl }),
  };
}

test('delivers the launch link after the first unlock only', async () => {
  const { onLink, unlockApp, lockApp } = await renderLocked('lightning:launch');

  unlockApp();
  lockApp();
  unlockApp();

  expect(onLink.mock.calls).toEqual([['lightning:launch']]);
});

test('delivers only the latest link that arrived while locked', async () => {
  const { onLink, unlockApp, openLink } = await renderLocked('lightning:launch');
  openLink('lightning:first');
  openLink('lightning:second');

  unlockApp();

  expect(onLink.mock.calls).toEqual([['lightning:second']]);
});

test('delivers the same link each time it is opened while unlocked', async () => {
  const { onLink, unlockApp, openLink } = await renderLocked();
  unlockApp();

  openLink('lightning:same');
  openLink('lightning:same');

  expect(onLink).toHaveBeenCalledTimes(2);
});
