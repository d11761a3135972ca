import { ORCHESTRA_URL } from '../constants';
import { createTestNetwork } from './createTestNetwork';

// Screen tests use the simulator under the presets' own URL, Request and Response globals.

test('pays an invoice under the React Native preset', async () => {
  const { client, control, advanceClock } = await createTestNetwork({ sats: 2_000n });
  const invoice = await control.createInvoice({ amountSats: 1_000n });

  await client.payLightningInvoice({ invoice, maxFeeSats: 5 });
  advanceClock();

  expect(await control.getInvoice({ invoice })).toMatchObject({ paidSats: 1_000n });
});

test('serves a simulated host under the React Native preset', async () => {
  const { fetch } = await createTestNetwork();

  const response = await fetch(`${ORCHESTRA_URL}/limits?sourceChain=spark`);

  expect((await response.json()).routes).toHaveLength(3);
});
