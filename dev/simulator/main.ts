import { serve } from '@hono/node-server';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { join } from 'node:path';

import { createControlRoutes } from '../control/createControlRoutes';
import { DEFAULT_SIMULATOR_HOST, DEFAULT_SIMULATOR_PORT } from './constants';
import { createSimulator } from './createSimulator';
import { loadLedger, saveLedger } from './persistence';
import { DROPPED_CONNECTION_STATUS } from './runtime';

const SAVE_INTERVAL_MS = 2_000;

const hostname = process.env.SIMULATOR_HOST ?? DEFAULT_SIMULATOR_HOST;
const port = Number(process.env.SIMULATOR_PORT ?? DEFAULT_SIMULATOR_PORT);
const ledgerPath = join(process.env.DEV_STATE_DIRECTORY ?? '.dev-state', 'ledger.bin');

const ledger = loadLedger(ledgerPath);
const simulator = createSimulator({ ledger });
const app = new Hono<{ Bindings: HttpBindings }>();
let hasUnsavedChanges = true;

function saveChanges(): void {
  if (hasUnsavedChanges) saveLedger(ledgerPath, ledger);
  hasUnsavedChanges = false;
}

app.use(cors());
app.use(async (_context, next) => {
  await next();
  hasUnsavedChanges = true;
});

app.route('/', createControlRoutes(simulator.control, `http://${hostname}:${port}`));
app.all('*', async (context) => {
  const response = await simulator.handleRequest(context.req.raw);
  if (response.status === DROPPED_CONNECTION_STATUS) {
    // Chromium resends a request whose connection closes silently, but not after invalid HTTP.
    context.env.incoming.socket.end('connection dropped\r\n\r\n');
  }
  return response;
});

setInterval(saveChanges, SAVE_INTERVAL_MS);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    saveChanges();
    process.exit(0);
  });
}

serve({ fetch: app.fetch, hostname, port }, (address) => {
  process.stdout.write(`Simulator listening on http://${hostname}:${address.port}\n`);
});
