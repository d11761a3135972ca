import type { SimulatorControl } from './control/commands';
import { decodeJson, encodeJson } from './json';

export type { SimulatorControl };

export interface SimulatorConnection {
  fetch: typeof fetch;
  simulatorUrl: string;
}

/** Builds the typed control API on `dispatch`, which runs one command by name. */
export function createControlProxy(
  dispatch: (name: string, params: unknown) => unknown,
): SimulatorControl {
  return new Proxy({} as SimulatorControl, {
    // Without the `then` exception, awaiting the control object would dispatch a command.
    get: (_target, name) =>
      typeof name === 'string' && name !== 'then'
        ? async (params: unknown) => await dispatch(name, params)
        : undefined,
  });
}

/** Controls a simulator over HTTP. */
export function createControlClient({
  fetch = globalThis.fetch,
  simulatorUrl,
}: {
  fetch?: typeof globalThis.fetch;
  simulatorUrl: string;
}): SimulatorControl {
  return createControlProxy(async (name, params) => {
    const response = await fetch(`${simulatorUrl}/commands/${name}`, {
      method: 'POST',
      body: encodeJson(params ?? {}),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`command=${name} failed with status=${response.status}: ${text}`);
    }
    return (decodeJson(text) as { result: unknown }).result;
  });
}
