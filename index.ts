import './src/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readConfig } from './src/config';
import type { AppDependencies } from './src/dependencies';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { fetchWithoutCache } from './src/services/http/fetchWithoutCache';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

const dependencies: AppDependencies = {
  config: readConfig(),
  fetch: fetchWithoutCache,
  // Building the history, evaluating the SDK and deriving its keys are each slow. As three tasks,
  // they let a touch be handled in between.
  async loadSparkSdk() {
    await yieldToEventLoop();
    const { SparkWallet } = await import('@buildonspark/spark-sdk');
    await yieldToEventLoop();
    return SparkWallet;
  },
  keyValueStore: AsyncStorage,
  device: createDeviceServices(),
};

registerRootComponent(() => createElement(App, { dependencies }));
