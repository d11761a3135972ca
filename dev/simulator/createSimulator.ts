import { app } from './app';
import { DEFAULT_SIMULATOR_URL } from './constants';
import { executeCommand } from './control/commands';
import { createControlProxy } from './controlClient';
import type { SimulatorConnection, SimulatorControl } from './controlClient';
import { createLedger } from './ledger/ledger';
import type { Ledger } from './ledger/ledger';
import { runDueTasks } from './runDueTasks';
import { DROPPED_CONNECTION_STATUS } from './runtime';
import type { Runtime } from './runtime';

interface SimulatorOptions {
  /** The network's clock, in Unix milliseconds. */
  now?: () => number;
  /** Seeds every id, preimage and token. */
  seed?: string | number;
  /** Called only for a slow response. */
  sleep?: Runtime['sleep'];
  /** State to continue from. */
  ledger?: Ledger;
}

export interface Simulator extends SimulatorConnection {
  control: SimulatorControl;
  now: () => number;
  /** Unlike `fetch`, reports a dropped connection as `DROPPED_CONNECTION_STATUS`. */
  handleRequest: (request: Request) => Promise<Response>;
}

function sleepOnTimer(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** As on a real network, aborting rejects the caller's promise and does not undo the request. */
function createFetch(handleRequest: Simulator['handleRequest']): typeof fetch {
  return (input, init) =>
    new Promise((resolve, reject) => {
      const request = new Request(input instanceof URL ? input.href : input, init);
      const signal = init?.signal ?? request.signal;
      function rejectAsAborted(): void {
        reject(Object.assign(new Error('The request was aborted'), { name: 'AbortError' }));
      }
      if (signal.aborted) {
        rejectAsAborted();
        return;
      }
      signal.addEventListener('abort', rejectAsAborted);
      handleRequest(request).then((response) => {
        signal.removeEventListener('abort', rejectAsAborted);
        if (response.status === DROPPED_CONNECTION_STATUS) {
          reject(new TypeError('Network request failed'));
        } else resolve(response);
      }, reject);
    });
}

/** Creates an in-process network. Whatever the clock has made due settles on the next call. */
export function createSimulator({
  now = () => Date.now(),
  seed = 0,
  sleep = sleepOnTimer,
  ledger = createLedger(String(seed), now()),
}: SimulatorOptions = {}): Simulator {
  function syncLedger(): Ledger {
    runDueTasks(ledger, now());
    return ledger;
  }

  async function handleRequest(request: Request): Promise<Response> {
    return app.fetch(request, { syncLedger, sleep });
  }

  return {
    fetch: createFetch(handleRequest),
    simulatorUrl: DEFAULT_SIMULATOR_URL,
    control: createControlProxy((name, params) => executeCommand(syncLedger(), name, params)),
    now,
    handleRequest,
  };
}
