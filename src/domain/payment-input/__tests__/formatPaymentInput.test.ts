import { createSimulator } from '../../../../dev/simulator/createSimulator';
import { unwrapResult } from '../../../../test-support/unwrapResult';
import { formatPaymentInput } from '../formatPaymentInput';
import { parsePaymentInput } from '../parsePaymentInput';

test('formats an invoice without the scheme and case that it was scanned in', async () => {
  const invoice = await createSimulator().control.createInvoice({ amountSats: 1_000n });
  const text = `lightning:${invoice}`.toUpperCase();
  const input = unwrapResult(parsePaymentInput(text, { network: 'regtest', nowMs: Date.now() }));

  expect(formatPaymentInput(input)).toBe(invoice);
});
