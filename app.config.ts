// Expo compiles only this file, so tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createNativeConfig } from './plugins/nativeConfig';
import { readConfig } from './src/config';

export default function createExpoConfig(): ExpoConfig {
  const isMainnet = readConfig().network === 'mainnet';
  return createNativeConfig({
    name: isMainnet ? 'Twofold' : 'Twofold Regtest',
    identifier: isMainnet ? 'app.twofold.wallet' : 'app.twofold.wallet.regtest',
    assetDirectory: './assets',
  });
}
