import { v4 as generateUuid } from 'uuid';

import type { DeviceState } from '../fakes/device/deviceState';
import type { DeviceStore } from '../fakes/device/deviceStore';

/** Applies the control page's changes to `store`, and reports its state back. */
export function connectToControlPage(store: DeviceStore, simulatorUrl: string): void {
  const deviceUrl = `${simulatorUrl}/control/devices/${generateUuid()}`;

  function reportState(): void {
    const body = JSON.stringify(store.getState());
    // After a failure the event source reconnects, which reports the state again.
    fetch(deviceUrl, { method: 'POST', body }).catch(console.warn);
  }

  const changes = new EventSource(deviceUrl);
  changes.onmessage = ({ data }: MessageEvent<string>) =>
    store.update(JSON.parse(data) as Partial<DeviceState>);
  store.subscribe(reportState);
}
