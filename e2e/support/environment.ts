import type { DevOrigins } from '../../dev/devOrigins';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Start Playwright with npm run test:e2e.`);
  return value;
}

export const ORIGINS: DevOrigins = {
  apiUrl: requireVariable('API_URL', process.env.API_URL),
  simulatorUrl: requireVariable('SIMULATOR_URL', process.env.SIMULATOR_URL),
};
export const PREVIEW_URL = requireVariable('PREVIEW_URL', process.env.PREVIEW_URL);
export const OUTPUT_DIRECTORY = requireVariable('OUTPUT_DIRECTORY', process.env.OUTPUT_DIRECTORY);
