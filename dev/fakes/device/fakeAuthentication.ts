import type { Authentication } from '../../../src/services/device/deviceServices';
import type { DeviceStore } from './deviceStore';

export function createFakeAuthentication(store: DeviceStore): Authentication {
  return {
    authenticate: (promptMessage) =>
      new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
          const { authenticationResult } = store.getState();
          if (authenticationResult === null) return;
          unsubscribe();
          resolve(authenticationResult);
        });
        // This update also runs the listener, so a preset result resolves at once.
        store.append('authenticationPrompts', promptMessage);
      }),
  };
}
