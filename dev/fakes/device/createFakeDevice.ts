import type { ComponentType } from 'react';

import type {
  BrowserViewProps,
  DeviceServices,
  Links,
  ScreenProtection,
} from '../../../src/services/device/deviceServices';
import type { KeyValueStore } from '../../../src/services/storage/keyValueStore';
import type { DeviceStore } from './deviceStore';
import { createFakeAuthentication } from './fakeAuthentication';
import { createFakeBrowser } from './fakeBrowser';
import { createFakeNfcReader } from './fakeNfcReader';
import { createFakeScanner } from './fakeScanner';
import { createFakeSecureStorage } from './fakeSecureStorage';

interface FakeDeviceOptions {
  store: DeviceStore;
  secureStore: KeyValueStore;
  BrowserPage?: ComponentType<BrowserViewProps>;
}

export function createFakeDevice({
  store,
  secureStore,
  BrowserPage,
}: FakeDeviceOptions): DeviceServices {
  return {
    secureStorage: createFakeSecureStorage(secureStore),
    authentication: createFakeAuthentication(store),
    scanner: createFakeScanner(store),
    nfc: createFakeNfcReader(store),
    browser: createFakeBrowser(store, BrowserPage),
    screenProtection: createFakeScreenProtection(store),
    region: {
      getCountryCode: () => store.getState().countryCode,
      getLanguageTag: () => store.getState().languageTag,
    },
    sharing: {
      shareText: (text) => Promise.resolve(store.append('sharedTexts', text)),
      shareFile: (file) => Promise.resolve(store.append('sharedFiles', file)),
      removeSharedFiles: () => store.update({ sharedFiles: [] }),
    },
    clipboard: {
      readText: () => Promise.resolve(store.getState().clipboardText),
      writeText: (clipboardText) => Promise.resolve(store.update({ clipboardText })),
    },
    links: createFakeLinks(store),
    connectivity: store.observe((state) => !state.isAirplaneModeOn),
    appStatus: store.observe((state) => state.appStatus),
    fontScale: store.observe((state) => state.fontScale),
  };
}

function createFakeScreenProtection(store: DeviceStore): ScreenProtection {
  const activeBlocks = new Set<symbol>();
  return {
    blockCapture: () => {
      const block = Symbol();
      activeBlocks.add(block);
      store.update({ isCaptureBlocked: true });
      return () => {
        activeBlocks.delete(block);
        store.update({ isCaptureBlocked: activeBlocks.size > 0 });
      };
    },
  };
}

function createFakeLinks(store: DeviceStore): Links {
  return {
    getInitialUrl: () => Promise.resolve(store.getState().initialUrl),
    subscribe: (onUrl) => store.consumeEvents('incomingUrl', onUrl),
    openUrl: (url) =>
      url.startsWith('https://')
        ? Promise.resolve(store.append('openedUrls', url))
        : Promise.reject(new Error(`url=${url} is not https`)),
    openSettings: () => Promise.resolve(store.append('openedSettings', 'app')),
  };
}
