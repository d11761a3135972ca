// Expo compiles only this file, so tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createNativeConfig } from '../plugins/nativeConfig';

const config: ExpoConfig = {
  ...createNativeConfig({
    name: 'Twofold Regtest',
    identifier: 'app.twofold.wallet.regtest',
    assetDirectory: '../assets',
  }),
  platforms: ['ios', 'android', 'web'],
};

export default config;
