import './src/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readConfig } from './src/config';
import type { AppDependencies } from './src/dependencies';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const dependencies: AppDependencies = {
  config: readConfig(),
  // Expo loads its `fetch` when the global is first read.
  fetch: (input, init) => fetch(input, init),
  loadSparkSdk: async () => (await import('@buildonspark/spark-sdk')).SparkWallet,
  keyValueStore: AsyncStorage,
  device: createDeviceServices(),
};

registerRootComponent(() => createElement(App, { dependencies }));
