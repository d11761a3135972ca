import type { Network } from './domain/network';
import type { DeviceServices } from './services/device/deviceServices';
import type { LoadSparkSdk } from './services/spark/sparkSdk';
import type { KeyValueStore } from './services/storage/keyValueStore';

export interface AppConfig {
  network: Network;
  /** Origin of Twofold's backend, without a trailing slash. */
  apiUrl: string;
  /** The Spark token that backs Digital Cash. */
  usdbTokenIdentifier: string;
  /** The swap service. Without it, Convert and Lightning payments from Digital Cash are unavailable. */
  orchestra?: { baseUrl: string; apiKey: string };
  version: string;
}

/** Everything outside the app's own code. An entry point builds it once and passes it to `App`. */
export interface AppDependencies {
  config: AppConfig;
  fetch: typeof fetch;
  loadSparkSdk: LoadSparkSdk;
  keyValueStore: KeyValueStore;
  device: DeviceServices;
}
