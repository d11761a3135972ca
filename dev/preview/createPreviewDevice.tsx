import type { DeviceDependencies } from '../createDevDependencies';
import { createFakeDevice } from '../fakes/device/createFakeDevice';
import type { DeviceStore } from '../fakes/device/deviceStore';
import { BrowserFrame } from './BrowserFrame';
import { createBrowserKeyValueStore, STORAGE_PREFIXES } from './browserKeyValueStore';
import { connectToControlPage } from './connectToControlPage';
import { createPreviewDeviceStore } from './previewDeviceStore';
import type { LaunchOptions } from './previewGlobals';

/** Lets a person paste what the app copied into another window. */
function mirrorClipboard(store: DeviceStore): void {
  const { getValue, subscribe } = store.observe((state) => state.clipboardText);
  subscribe(() => void navigator.clipboard.writeText(getValue()).catch(console.warn));
}

export function createPreviewDevice({
  origins,
  deviceState,
  usesControlPage,
}: LaunchOptions): DeviceDependencies {
  const store = createPreviewDeviceStore(deviceState);
  window.twofoldDevice = store;
  if (usesControlPage) {
    connectToControlPage(store, origins.simulatorUrl);
    mirrorClipboard(store);
  }

  return {
    keyValueStore: createBrowserKeyValueStore(STORAGE_PREFIXES.records),
    device: createFakeDevice({
      store,
      secureStore: createBrowserKeyValueStore(STORAGE_PREFIXES.secureItems),
      BrowserPage: (props) => <BrowserFrame {...props} origins={origins} />,
    }),
  };
}
