import type { DeviceDependencies } from '../createDevDependencies';
import type { DevOrigins } from '../devOrigins';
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
  subscribe(() => {
    // Only a focused page in a secure context may write to the clipboard.
    if (document.hasFocus() && isSecureContext) void navigator.clipboard.writeText(getValue());
  });
}

/** With `launchOptions` a test drives the device, and without them the control page does. */
export function createPreviewDevice(
  origins: DevOrigins,
  launchOptions?: LaunchOptions,
): DeviceDependencies {
  const store = createPreviewDeviceStore(launchOptions?.deviceState);
  window.twofoldDevice = store;
  if (!launchOptions) {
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
