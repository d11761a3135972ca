import { expect, test as base, type Page } from '@playwright/test';

import { createControlClient, type SimulatorControl } from '../../dev/simulator/controlClient';
import { Device } from './device';
import { ORIGINS } from './environment';

interface Fixtures {
  /** All tests of a run share one ledger, so scope each fault to a wallet. */
  simulator: SimulatorControl;
  /** The phone that `page` shows. */
  device: Device;
  secondDevice: Device;
}

/** Fails the test if the app throws an uncaught error. */
async function provideDevice(
  page: Page,
  simulator: SimulatorControl,
  provide: (device: Device) => Promise<void>,
) {
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
  await provide(new Device(page, simulator));
  expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  simulator: ({}, provide) => provide(createControlClient(ORIGINS)),
  device: ({ page, simulator }, provide) => provideDevice(page, simulator, provide),
  secondDevice: async ({ browser, simulator }, provide) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), simulator, provide);
    await context.close();
  },
});

export { expect };
