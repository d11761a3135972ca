import path from 'node:path';

import concurrently from 'concurrently';
import getPort from 'get-port';

import { buildDevOrigins, DEV_PORTS, LOOPBACK_HOST } from '../devOrigins';
import {
  assertServerInstalled,
  buildServiceEnvironment,
  EXPO_ENVIRONMENT,
  ROOT_DIRECTORY,
  runDatabaseCommand,
  SERVICES,
} from './services';

async function assertPortsFree(): Promise<void> {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}

async function runDevStack(host: string): Promise<void> {
  const origins = buildDevOrigins(host);
  Object.assign(
    process.env,
    buildServiceEnvironment(origins, path.join(ROOT_DIRECTORY, '.dev-state')),
  );
  assertServerInstalled();
  await assertPortsFree();
  await runDatabaseCommand('create-database');

  console.log(`\n  App           http://localhost:${DEV_PORTS.expo}`);
  console.log(`  Control page  ${origins.simulatorUrl}\n`);

  const expo = {
    name: 'expo',
    command: `expo start dev --port ${DEV_PORTS.expo} --host ${host === LOOPBACK_HOST ? 'localhost' : 'lan'}`,
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST: host },
  };
  const { result } = concurrently([...Object.values(SERVICES), expo], {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  // The failed command has already printed its reason.
  await result.catch(() => (process.exitCode = 1));
}

runDevStack(process.env.DEV_HOST || LOOPBACK_HOST).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
