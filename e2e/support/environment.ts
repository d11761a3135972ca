import type { DevOrigins } from '../../dev/devOrigins';

function readVariable(name: string): string {
  const { [name]: value } = process.env;
  if (!value) throw new Error(`${name} is not set. Start Playwright with npm run test:e2e.`);
  return value;
}

export const ORIGINS: DevOrigins = {
  apiUrl: readVariable('API_URL'),
  simulatorUrl: readVariable('SIMULATOR_URL'),
};
export const PREVIEW_URL = readVariable('PREVIEW_URL');
export const OUTPUT_DIRECTORY = readVariable('OUTPUT_DIRECTORY');
