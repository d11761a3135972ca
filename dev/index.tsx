import '../src/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { AppDependencies } from '../src/dependencies';
// Some native modules throw on import in a browser. inlineRequires defers this until it is called.
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createDevDependencies } from './createDevDependencies';
import { buildDevOrigins, LOOPBACK_HOST } from './devOrigins';
import { createPreviewDevice } from './preview/createPreviewDevice';

const devOrigins = buildDevOrigins(process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST);

function createPhoneDependencies(): AppDependencies {
  const phone = { device: createDeviceServices(), keyValueStore: AsyncStorage };
  return createDevDependencies(phone, devOrigins, fetch);
}

function createPreviewDependencies(): AppDependencies {
  const launchOptions = window.twofoldLaunchOptions ?? {
    origins: devOrigins,
    deviceState: {},
    usesControlPage: true,
  };
  return createDevDependencies(createPreviewDevice(launchOptions), launchOptions.origins, fetch);
}

const dependencies =
  Platform.OS === 'web' ? createPreviewDependencies() : createPhoneDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
