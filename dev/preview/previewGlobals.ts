import type { DevOrigins } from '../devOrigins';
import type { DeviceState } from '../fakes/device/deviceState';
import type { DeviceStore } from '../fakes/device/deviceStore';

/** Passed at run time, so that one bundle serves test runs on any ports. */
export interface LaunchOptions {
  origins: DevOrigins;
  deviceState: Partial<DeviceState>;
  /** Reports the device's state, clipboard included, to the control page. */
  usesControlPage: boolean;
}

declare global {
  interface Window {
    /** Playwright sets this before the bundle runs. */
    twofoldLaunchOptions?: LaunchOptions;
    /** The preview sets this for Playwright and the browser's console. */
    twofoldDevice: DeviceStore;
  }
}
