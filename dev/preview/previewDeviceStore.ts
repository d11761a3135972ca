import type { DeviceState } from '../fakes/device/deviceState';
import { DeviceStore } from '../fakes/device/deviceStore';

const SESSION_KEY = 'deviceState';

/** What the system releases when the app's process ends. */
const RELEASED_RESOURCES: Partial<DeviceState> = {
  isCameraActive: false,
  isTorchOn: false,
  isNfcReading: false,
  isCaptureBlocked: false,
  browserUrl: null,
};

/** One browser tab is one device. A reload restarts the app and keeps the device's settings. */
export function createPreviewDeviceStore(initialState: Partial<DeviceState>): DeviceStore {
  const savedState = sessionStorage.getItem(SESSION_KEY);
  const store = new DeviceStore(
    savedState === null
      ? initialState
      : { ...(JSON.parse(savedState) as DeviceState), ...RELEASED_RESOURCES, appStatus: 'active' },
  );
  store.subscribe(() => sessionStorage.setItem(SESSION_KEY, JSON.stringify(store.getState())));
  window.addEventListener('offline', () => store.update({ isAirplaneModeOn: true }));
  window.addEventListener('online', () => store.update({ isAirplaneModeOn: false }));
  return store;
}
