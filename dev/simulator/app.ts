import { Hono } from 'hono';

import { backendRoutes } from './backendRoutes';
import { MERCHANT_HOSTS, ORCHESTRA_HOST, SIMULATED_HOSTS } from './constants';
import { executeCommand } from './control/commands';
import { decodeJson, encodeJson } from './json';
import { createLightningAddressRoutes } from './merchants/lightningAddresses';
import { VOUCHER_HOST, voucherRoutes } from './merchants/vouchers';
import { orchestraRoutes } from './orchestra/routes';
import { dropConnection } from './runtime';
import type { SimulatorEnv } from './runtime';
import { sparkRoutes } from './spark/routes';

/** The simulator itself is served over http, so an https URL names a simulated host. */
function getPath(request: Request): string {
  const { protocol, host, pathname } = new URL(request.url);
  return protocol === 'https:' ? `/hosts/${host}${pathname}` : pathname;
}

/** Stateless: each request brings its simulator as bindings, so the router is built only once. */
export const app = new Hono<SimulatorEnv>({ getPath });

app.get('/health', (context) => context.json({ status: 'ok' }));
app.route('/spark', sparkRoutes);
app.route('/backend', backendRoutes);

app.route(`/hosts/${ORCHESTRA_HOST}`, orchestraRoutes);
app.route(`/hosts/${VOUCHER_HOST}`, voucherRoutes);
for (const host of MERCHANT_HOSTS) app.route(`/hosts/${host}`, createLightningAddressRoutes(host));
app.all('/hosts/:host/*', (context) =>
  SIMULATED_HOSTS.includes(context.req.param('host')) ? context.notFound() : dropConnection(),
);

app.post('/commands/:name', async (context) => {
  const params = decodeJson(await context.req.text());
  const result = executeCommand(context.env.syncLedger(), context.req.param('name'), params);
  return context.text(encodeJson({ result }));
});

app.onError((error, context) => context.text(error.message, 400));
