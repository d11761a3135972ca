import { decodeBolt11 } from '../../src/domain/payment-input/bolt11';
import { decodeBolt11Envelope } from '../../src/domain/payment-input/bolt11Envelope';
import { recoverPayeePublicKey } from '../../src/domain/payment-input/bolt11Signature';
import { unwrapResult } from '../unwrapResult';
import { readVectors } from './readVectors';

function describeInvoice(text: string) {
  const result = decodeBolt11(text);
  if (!result.ok) return { valid: false };
  const invoice = result.value;
  return {
    valid: true,
    network: invoice.network,
    amountMsat: invoice.amountMsat?.toString() ?? null,
    timestamp: invoice.createdAtMs / 1_000,
    expirySeconds: (invoice.expiresAtMs - invoice.createdAtMs) / 1_000,
    paymentHash: invoice.paymentHash,
    description: invoice.description,
    descriptionHash: invoice.descriptionHash,
    payeePublicKey: recoverPayeePublicKey(unwrapResult(decodeBolt11Envelope(text))),
  };
}

test.each(readVectors('bolt11.json'))('$id', ({ invoice, expected }) => {
  // Some invalid invoices have two defects, so the reason is not compared.
  expect(describeInvoice(invoice)).toEqual(expected.valid ? expected : { valid: false });
});
