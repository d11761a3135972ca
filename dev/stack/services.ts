import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { DevOrigins } from '../devOrigins';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = '.venv/bin/python';

/** Keeps the Expo CLI from contacting Expo's hosts and from announcing itself on the LAN. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const SERVICES = {
  simulator: {
    name: 'simulator',
    command: 'node --import tsx dev/simulator/main.ts',
    cwd: ROOT_DIRECTORY,
  },
  api: { name: 'api', command: `${PYTHON} -m dev api`, cwd: SERVER_DIRECTORY },
  worker: { name: 'worker', command: `${PYTHON} -m dev worker`, cwd: SERVER_DIRECTORY },
};

export function buildServiceEnvironment(
  { apiUrl, simulatorUrl }: DevOrigins,
  stateDirectory: string,
): Record<string, string> {
  return {
    API_HOST: new URL(apiUrl).hostname,
    API_PORT: new URL(apiUrl).port,
    API_URL: apiUrl,
    SIMULATOR_HOST: new URL(simulatorUrl).hostname,
    SIMULATOR_PORT: new URL(simulatorUrl).port,
    SIMULATOR_URL: simulatorUrl,
    DEV_STATE_DIRECTORY: stateDirectory,
  };
}

export function assertServerInstalled(): void {
  if (existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) return;
  throw new Error(
    "The server's packages are missing. Run: python3 -m venv server/.venv && " +
      'server/.venv/bin/pip install --no-deps --retries 0 -r server/requirements-dev.txt',
  );
}

/** Acts on the database that DATABASE_URL names. Rejects with the server's own message. */
export function runDatabaseCommand(command: 'create-database' | 'drop-database'): Promise<void> {
  return new Promise((resolve, reject) => {
    execFile(PYTHON, ['-m', 'dev', command], { cwd: SERVER_DIRECTORY }, (error, _stdout, stderr) =>
      error ? reject(new Error(stderr.trim() || error.message)) : resolve(),
    );
  });
}
