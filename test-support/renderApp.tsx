import { act, configure, render, screen } from '@testing-library/react-native';

import { createDevDependencies } from '../dev/createDevDependencies';
import { buildDevOrigins, LOOPBACK_HOST } from '../dev/devOrigins';
import { createFakeDevice } from '../dev/fakes/device/createFakeDevice';
import type { DeviceState } from '../dev/fakes/device/deviceState';
import { DeviceStore } from '../dev/fakes/device/deviceStore';
import { createSimulator, type Simulator } from '../dev/simulator/createSimulator';
import { App } from '../src/App';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createStubBackend, type BackendRoutes } from './stubBackend';
import {
  createEmptyStorage,
  createTestWallet,
  type DeviceStorage,
  type TestWalletOptions,
} from './testWallet';

// The 1 s default is shorter than the app's debounces and polls on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

// The whole app polls and animates on its own timers, which no `act` call can enclose. These tests
// wait with `findBy` and `waitFor`, so React must not expect every update inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface RenderOptions {
  deviceState?: Partial<DeviceState>;
  routes?: BackendRoutes;
  /** Pass one to prepare the network before the app starts. */
  simulator?: Simulator;
}

/** Renders the whole app on a fake device, an in-process simulator and a stub backend. */
export async function renderApp({
  deviceState,
  routes,
  simulator = createSimulator(),
  storage = createEmptyStorage(),
}: RenderOptions & { storage?: DeviceStorage } = {}) {
  const store = new DeviceStore(deviceState);
  const backend = createStubBackend(routes);
  const origins = buildDevOrigins(LOOPBACK_HOST);
  const dependencies = createDevDependencies(
    {
      device: createFakeDevice({
        store,
        secureStore: createMemoryKeyValueStore(storage.secureItems),
      }),
      keyValueStore: createMemoryKeyValueStore(storage.records),
    },
    origins,
    (url, init) => (String(url).startsWith(origins.apiUrl) ? backend : simulator).fetch(url, init),
  );

  async function launchApp() {
    render(<App dependencies={dependencies} />);
    // Flushes the storage reads that precede the first screen.
    await act(async () => {});
  }

  const device = {
    getState: () => store.getState(),
    updateState: (changes: Partial<DeviceState>) => act(async () => store.update(changes)),
    restartApp: async () => {
      screen.unmount();
      await launchApp();
    },
  };
  await launchApp();
  return { device, simulator: simulator.control, backend, storage, dependencies };
}

/** Renders the app with a stored wallet, and waits for Home. */
export async function renderUnlockedApp({
  deviceState,
  routes,
  simulator = createSimulator(),
  ...walletOptions
}: RenderOptions & TestWalletOptions = {}) {
  const wallet = await createTestWallet(simulator.control, walletOptions);
  const app = await renderApp({ deviceState, routes, simulator, storage: wallet.storage });
  await screen.findByLabelText('Quick Pay', { includeHiddenElements: true });
  return { ...app, wallet };
}
