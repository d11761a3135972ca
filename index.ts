import './src/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readConfig } from './src/config';
import type { AppDependencies } from './src/dependencies';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { fetchWithoutCache } from './src/services/http/fetchWithoutCache';

const dependencies: AppDependencies = {
  config: readConfig(),
  fetch: fetchWithoutCache,
  loadSparkSdk: async () => (await import('@buildonspark/spark-sdk')).SparkWallet,
  keyValueStore: AsyncStorage,
  device: createDeviceServices(),
};

registerRootComponent(() => createElement(App, { dependencies }));
