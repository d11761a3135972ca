import { DEFAULT_SIMULATOR_PORT } from './simulator/constants';

/** Origins of the local processes that stand in for every remote host. */
export interface DevOrigins {
  apiUrl: string;
  simulatorUrl: string;
}

export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of `npm run dev`. A test run takes free ones. */
export const DEV_PORTS = { api: 8000, simulator: DEFAULT_SIMULATOR_PORT, expo: 8081 };

export function buildDevOrigins(
  host: string,
  ports: { api: number; simulator: number } = DEV_PORTS,
): DevOrigins {
  return {
    apiUrl: `http://${host}:${ports.api}`,
    simulatorUrl: `http://${host}:${ports.simulator}`,
  };
}
