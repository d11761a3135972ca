import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/device/deviceState';
import { STORAGE_PREFIXES } from '../../dev/preview/browserKeyValueStore';
import type { LaunchOptions } from '../../dev/preview/previewGlobals';
import type { SimulatorControl } from '../../dev/simulator/controlClient';
import {
  createEmptyStorage,
  createTestWallet,
  type DeviceStorage,
  type TestWallet,
  type TestWalletOptions,
} from '../../test-support/testWallet';
import { ORIGINS, PREVIEW_URL } from './environment';
import { emulatePhone, REGULAR_PHONE } from './phones';

interface DeviceOptions {
  deviceState?: Partial<DeviceState>;
  usesControlPage?: boolean;
}

function listStorageEntries(storage: DeviceStorage): [string, string][] {
  return (['secureItems', 'records'] as const).flatMap((store) =>
    [...storage[store]].map(([key, value]): [string, string] => [
      STORAGE_PREFIXES[store] + key,
      value,
    ]),
  );
}

/** One phone: a browser context with its own storage and fake device services. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly simulator: SimulatorControl,
  ) {}

  /** Starts the app for the first time. Without `storage` it is a fresh install. */
  async launchApp({
    deviceState = {},
    usesControlPage = false,
    storage = createEmptyStorage(),
  }: DeviceOptions & { storage?: DeviceStorage } = {}): Promise<void> {
    const options: LaunchOptions = { origins: ORIGINS, deviceState, usesControlPage };
    await this.page.addInitScript(
      ({ previewUrl, options, entries }) => {
        if (location.origin !== previewUrl) return;
        window.twofoldLaunchOptions = options;
        // This script also runs on a reload, which must not undo the app's own writes.
        if (sessionStorage.getItem('isInstalled')) return;
        sessionStorage.setItem('isInstalled', 'true');
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      { previewUrl: PREVIEW_URL, options, entries: listStorageEntries(storage) },
    );
    await emulatePhone(this.page, REGULAR_PHONE);
    await this.page.goto('/');
  }

  /** Starts the app with a stored wallet, and waits for Home. */
  async launchUnlockedApp({
    deviceState,
    usesControlPage,
    ...walletOptions
  }: DeviceOptions & TestWalletOptions = {}): Promise<TestWallet> {
    const wallet = await createTestWallet(this.simulator, walletOptions);
    await this.launchApp({ deviceState, usesControlPage, storage: wallet.storage });
    await this.waitForHome();
    return wallet;
  }

  /** Also resolves if a launch link has opened a sheet over Home. */
  async waitForHome(): Promise<void> {
    await this.page.getByLabel('Quick Pay').first().waitFor({ state: 'attached' });
  }

  /** Kills the app and starts it again. Storage and device settings remain. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  updateState(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((changes) => window.twofoldDevice.update(changes), changes);
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.twofoldDevice.getState());
  }

  async readStorage(): Promise<DeviceStorage> {
    const entries = await this.page.evaluate(() => Object.entries<string>(localStorage));
    const readStore = (prefix: string) =>
      new Map(
        entries
          .filter(([key]) => key.startsWith(prefix))
          .map(([key, value]) => [key.slice(prefix.length), value]),
      );
    return {
      secureItems: readStore(STORAGE_PREFIXES.secureItems),
      records: readStore(STORAGE_PREFIXES.records),
    };
  }
}
