import { Hono } from 'hono';
import { streamSSE, type SSEStreamingApi } from 'hono/streaming';

import { DEFAULT_DEVICE_STATE, type DeviceState } from '../fakes/device/deviceState';

interface ConnectedDevice {
  stream: SSEStreamingApi;
  state: DeviceState;
}

/** Carries changes to the fake device of each open preview tab, and keeps its reported state. */
export class DeviceRelay {
  private readonly devices = new Map<string, ConnectedDevice>();

  readonly routes = new Hono()
    .get('/:id', (context) =>
      streamSSE(context, async (stream) => {
        const deviceId = context.req.param('id');
        this.devices.set(deviceId, { stream, state: DEFAULT_DEVICE_STATE });
        // An empty change makes the device report its state.
        await stream.writeSSE({ data: '{}' });
        await new Promise<void>((resolve) => stream.onAbort(resolve));
        this.devices.delete(deviceId);
      }),
    )
    .post('/:id', async (context) => {
      const device = this.devices.get(context.req.param('id'));
      if (device) device.state = await context.req.json<DeviceState>();
      return context.body(null, 204);
    })
    .patch('/:id', async (context) => {
      await this.updateDevice(context.req.param('id'), await context.req.json());
      return context.body(null, 204);
    });

  /** Lists the most recently opened tab first. */
  listDevices(): { id: string; state: DeviceState }[] {
    return [...this.devices].reverse().map(([id, { state }]) => ({ id, state }));
  }

  async updateDevice(deviceId: string, changes: Partial<DeviceState>): Promise<void> {
    const device = this.devices.get(deviceId);
    if (!device) throw new Error('Open the app in a browser tab first.');
    await device.stream.writeSSE({ data: JSON.stringify(changes) });
  }
}
