import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST } from './dev/devOrigins';
import { SERVICES } from './dev/stack/services';
import { ORIGINS, OUTPUT_DIRECTORY, PREVIEW_URL } from './e2e/support/environment';
import { REGULAR_PHONE } from './e2e/support/phones';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH || spawnSync('which', ['chromium']).stdout.toString().trim();
  if (!executablePath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

function describeServer({ name, command, cwd }: typeof SERVICES.api, url?: string) {
  return {
    name,
    cwd,
    command: `exec ${command} > "$OUTPUT_DIRECTORY/${name}.log" 2>&1`,
    port: url ? Number(new URL(url).port) : undefined,
    timeout: 180_000,
  };
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(OUTPUT_DIRECTORY, 'tests'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: REGULAR_PHONE.viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  webServer: [
    describeServer(SERVICES.simulator, ORIGINS.simulatorUrl),
    describeServer(SERVICES.worker),
    describeServer(SERVICES.api, ORIGINS.apiUrl),
  ],
});
