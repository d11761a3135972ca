import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { toString as renderQrCode } from 'qrcode';

import { formatDecimal } from '../../src/domain/money/decimal';
import { roundUnitsDown } from '../../src/domain/money/networkUnits';
import { DEMO_SPARK_ADDRESS } from '../demoWallet';
import { buildDevOrigins, LOOPBACK_HOST } from '../devOrigins';
import type { SimulatorControl } from '../simulator/controlClient';
import { deviceSettingsForm, deviceStatusForm } from './deviceForms';
import { DeviceRelay } from './deviceRelay';
import { invoiceForm, pendingPaymentForm, textForm, voucherForm } from './merchantForms';
import { faultForm, priceForm } from './networkForms';
import { renderPage } from './renderPage';
import { depositForm, fundsForm, payerForm } from './walletForms';

const FORMS = [
  fundsForm,
  payerForm,
  depositForm,
  invoiceForm,
  textForm,
  voucherForm,
  pendingPaymentForm,
  faultForm,
  priceForm,
  deviceSettingsForm,
  deviceStatusForm,
];

async function listWallets(simulator: SimulatorControl): Promise<{ id: string; label: string }[]> {
  return (await simulator.listWallets()).map(({ sparkAddress, usdbBaseUnits, sats }) => {
    const name = sparkAddress === DEMO_SPARK_ADDRESS ? 'Demo' : `…${sparkAddress.slice(-4)}`;
    const dollars = formatDecimal(roundUnitsDown('cash', usdbBaseUnits), 2);
    return { id: sparkAddress, label: `${name}: $${dollars}, ${sats} sats` };
  });
}

export function createControlRoutes(simulator: SimulatorControl, simulatorUrl: string): Hono {
  const apiUrl = process.env.API_URL ?? buildDevOrigins(LOOPBACK_HOST).apiUrl;
  const relay = new DeviceRelay();
  const routes = new Hono();

  routes.get('/', (context) => context.html(renderPage(FORMS)));
  routes.get('/control/static/*', serveStatic({ root: path.dirname(__dirname) }));
  routes.get('/control/qr-code', async (context) => {
    const image = await renderQrCode(context.req.query('text') ?? '', { type: 'svg' });
    return context.body(image, 200, { 'Content-Type': 'image/svg+xml' });
  });
  routes.route('/control/devices', relay.routes);
  routes.get('/control/status', async (context) =>
    context.json({ wallets: await listWallets(simulator), devices: relay.listDevices() }),
  );
  routes.post('/control/forms/:index', async (context) => {
    const form = FORMS[Number(context.req.param('index'))];
    if (!form) return context.notFound();
    const { wallet, device = '' } = context.req.query();
    const message = await form.submit(await context.req.parseBody<Record<string, string>>(), {
      simulator,
      origins: { apiUrl, simulatorUrl },
      updateDevice: (changes) => relay.updateDevice(device, changes),
      getWallet: () => {
        if (!wallet) throw new Error('Create or restore a wallet in the app first.');
        return wallet;
      },
    });
    return context.text(message ?? 'Done.');
  });
  routes.onError((error, context) => context.text(error.message, 400));
  return routes;
}
