import {
  encodeBech32mTokenIdentifier,
  encodeSparkAddress,
  validateSparkInvoiceSignature,
} from '@buildonspark/spark-sdk';
import { secp256k1 } from '@noble/curves/secp256k1';
import { bech32m, hex } from '@scure/base';
import fc from 'fast-check';

import { parsePaymentInput } from '../parsePaymentInput';
import signedInvoices from './signedSparkInvoices.json';

const NOW_MS = 1_800_000_000_000;
const RECEIVER_KEY = secp256k1.getPublicKey('11'.repeat(32));
const SENDER_KEY = secp256k1.getPublicKey('22'.repeat(32));
const tokenIdentifier = new Uint8Array(32).fill(2);

function parseInvoice(text: string, network = 'mainnet') {
  return parsePaymentInput(text, { network, nowMs: NOW_MS });
}

function buildSdkInvoice(fields) {
  return encodeSparkAddress({
    identityPublicKey: hex.encode(RECEIVER_KEY),
    network: 'MAINNET',
    sparkInvoiceFields: {
      version: 1,
      id: new Uint8Array(16),
      paymentType: { $case: 'satsPayment', satsPayment: {} },
      ...fields,
    },
  });
}

function encodePayload(bytes: Iterable<number>) {
  return bech32m.encode('spark', bech32m.toWords(Uint8Array.from(bytes)), false);
}

function encodeField(fieldNumber: number, ...parts: Iterable<number>[]) {
  const bytes = parts.flatMap((part) => [...part]);
  return [(fieldNumber << 3) | 2, bytes.length, ...bytes];
}

function readSignedPayload() {
  return Buffer.from(bech32m.decodeToBytes(signedInvoices.mainnet).bytes);
}

test.each(Object.entries(signedInvoices))(
  'accepts a signature that the SDK accepts on %s',
  (network, text) => {
    expect(() => validateSparkInvoiceSignature(text)).not.toThrow();
    expect(parseInvoice(text, network).value.kind).toBe('spark_invoice');
  },
);

test('decodes every field', () => {
  expect(parseInvoice(signedInvoices.mainnet.toUpperCase()).value.invoice).toEqual({
    encoded: signedInvoices.mainnet,
    receiverPublicKey: hex.encode(RECEIVER_KEY),
    tokenIdentifier: null,
    amountUnits: 2_100n,
    memo: 'Lunch',
    senderPublicKey: hex.encode(SENDER_KEY),
    expiresAtMs: 1_900_000_000_000,
  });
});

test('decodes an unsigned invoice without optional fields', () => {
  expect(parseInvoice(buildSdkInvoice({})).value.invoice).toMatchObject({
    amountUnits: null,
    memo: null,
    senderPublicKey: null,
    expiresAtMs: null,
  });
});

test('decodes a token amount', () => {
  const tokensPayment = { tokenIdentifier, amount: hex.decode('4c4b40') };
  const text = buildSdkInvoice({ paymentType: { $case: 'tokensPayment', tokensPayment } });

  expect(parseInvoice(text).value.invoice).toMatchObject({
    tokenIdentifier: encodeBech32mTokenIdentifier({ tokenIdentifier, network: 'MAINNET' }),
    amountUnits: 5_000_000n,
  });
});

test('sanitizes the memo', () => {
  expect(parseInvoice(buildSdkInvoice({ memo: 'Tea\n\u202e1$' })).value.invoice.memo).toBe(
    'Tea 1$',
  );
});

test('refuses an expired invoice', () => {
  expect(parseInvoice(buildSdkInvoice({ expiryTime: new Date(NOW_MS) })).error).toBe(
    'expired_invoice',
  );
});

test('refuses an invoice that was altered after signing', () => {
  const payload = readSignedPayload();
  payload.write('Bunch', payload.indexOf('Lunch'));

  expect(parseInvoice(encodePayload(payload)).error).toBe('malformed');
});

describe('fields that the SDK does not write', () => {
  const VERSION = [8, 1];
  const ID = encodeField(2, new Uint8Array(16));
  const TOKEN = encodeField(1, tokenIdentifier);
  const SATS = encodeField(4);
  const UNKNOWN_FIXED32 = [(15 << 3) | 5, 0, 0, 0, 0];

  function parseFields(fields: number[][]) {
    return parseInvoice(
      encodePayload([...encodeField(1, RECEIVER_KEY), ...encodeField(2, ...fields)]),
    );
  }

  test('skips an unknown field', () => {
    expect(parseFields([VERSION, UNKNOWN_FIXED32, ID, SATS]).ok).toBe(true);
  });

  test.each([
    ['an unknown version', [[8, 2], ID, SATS]],
    ['no id', [VERSION, SATS]],
    ['no payment', [VERSION, ID]],
    ['a repeated payment', [VERSION, ID, SATS, SATS]],
    ['both kinds of payment', [VERSION, ID, SATS, encodeField(3, TOKEN)]],
    ['no token identifier', [VERSION, ID, encodeField(3)]],
    [
      'a token amount above 128 bits',
      [VERSION, ID, encodeField(3, TOKEN, encodeField(2, new Uint8Array(17)))],
    ],
    ['more sats than exist', [VERSION, ID, encodeField(4, [8, ...Array(8).fill(0xff), 1])]],
    ['an invalid sender key', [VERSION, ID, SATS, encodeField(6, [1, 2, 3])]],
    ['a truncated message', [VERSION, SATS, ID.slice(0, -1)]],
  ])('refuses %s', (_name, fields) => {
    expect(parseFields(fields).error).toBe('malformed');
  });
});

test('never throws on a corrupt payload behind a valid checksum', () => {
  const property = fc.property(
    fc.nat(readSignedPayload().length - 1),
    fc.nat(255),
    (index, byte) => {
      const payload = readSignedPayload();
      payload[index] = byte;

      expect(() => parseInvoice(encodePayload(payload))).not.toThrow();
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
