import { version } from '../package.json';
import type { AppDependencies } from '../src/dependencies';
import { createDevFetch, PUBLIC_API_URL } from './devFetch';
import type { DevOrigins } from './devOrigins';
import { createFakeSparkSdk } from './fakes/spark/createFakeSparkSdk';
import { ORCHESTRA_API_KEY, ORCHESTRA_URL, USDB_TOKEN_IDENTIFIER } from './simulator/constants';

export type DeviceDependencies = Pick<AppDependencies, 'device' | 'keyValueStore'>;

/** Connects a real or fake device to the simulator and the dev API, through `localFetch`. */
export function createDevDependencies(
  { device, keyValueStore }: DeviceDependencies,
  origins: DevOrigins,
  localFetch: typeof fetch,
): AppDependencies {
  const deviceFetch: typeof fetch = (input, init) =>
    device.connectivity.getValue()
      ? localFetch(input, init)
      : Promise.reject(new TypeError('Network request failed'));

  return {
    config: {
      network: 'regtest',
      apiUrl: PUBLIC_API_URL,
      usdbTokenIdentifier: USDB_TOKEN_IDENTIFIER,
      orchestra: { baseUrl: ORCHESTRA_URL, apiKey: ORCHESTRA_API_KEY },
      version,
    },
    fetch: createDevFetch(origins, deviceFetch),
    loadSparkSdk: () =>
      Promise.resolve(
        createFakeSparkSdk({ fetch: deviceFetch, simulatorUrl: origins.simulatorUrl }),
      ),
    keyValueStore,
    device,
  };
}
