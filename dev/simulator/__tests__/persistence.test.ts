import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mnemonicToSeedSync } from 'bip39';

import { DEMO_PHRASE, DEMO_SPARK_ADDRESS } from '../../demoWallet';
import { createFakeSparkSdk } from '../../fakes/spark/createFakeSparkSdk';
import { createSimulator } from '../createSimulator';
import { loadLedger, saveLedger } from '../persistence';

const stateDirectory = mkdtempSync(join(tmpdir(), 'twofold-simulator-'));
afterAll(() => rmSync(stateDirectory, { recursive: true }));

test('a new ledger funds the demo wallet', async () => {
  const { control } = createSimulator({ ledger: loadLedger(join(stateDirectory, 'absent.bin')) });

  const balances = await control.getBalances({ wallet: DEMO_SPARK_ADDRESS });

  expect(balances).toEqual({ sats: 261_072n, usdbBaseUnits: 181_600_000n });
});

test('a pending payment settles after a restart', async () => {
  const filePath = join(stateDirectory, 'ledger.bin');
  const ledger = loadLedger(filePath);
  const simulator = createSimulator({ ledger });
  const { wallet } = await createFakeSparkSdk(simulator).initialize({
    mnemonicOrSeed: Uint8Array.from(mnemonicToSeedSync(DEMO_PHRASE)),
  });
  const invoice = await simulator.control.createInvoice({ amountSats: 1_000n, outcome: 'hold' });
  await wallet.payLightningInvoice({ invoice, maxFeeSats: 5 });
  await simulator.control.settlePayments();

  saveLedger(filePath, ledger);
  const { control } = createSimulator({ ledger: loadLedger(filePath) });
  await control.releaseInvoice({ invoice });

  expect(await control.getInvoice({ invoice })).toMatchObject({ paidSats: 1_000n });
});

test('the seed and the clock determine every generated value', async () => {
  const createInvoice = (seed) =>
    createSimulator({ seed, now: () => 1e12 }).control.createInvoice();

  expect(await createInvoice(1)).toBe(await createInvoice(1));
  expect(await createInvoice(1)).not.toBe(await createInvoice(2));
});
