import { secp256k1 } from '@noble/curves/secp256k1';
import { sha256 } from '@noble/hashes/sha2';
import { bech32, utils } from '@scure/base';
import fc from 'fast-check';

import { buildInvoice, INVOICE_PRIVATE_KEY } from '../../../../test-support/buildInvoice';
import { decodeBolt11, getInvoiceAmountSats } from '../bolt11';

const BECH32_ALPHABET = 'qpzry9x8gf2tvdw0s3jn54khce6mua7l';

function buildField(letter: string, words: number[]) {
  return [BECH32_ALPHABET.indexOf(letter), words.length >> 5, words.length & 31, ...words];
}

function buildFeatureField(bit: number) {
  return buildField('9', [1 << (bit % 5), ...Array(Math.floor(bit / 5)).fill(0)]);
}

function buildPayeeField(privateKey: string) {
  return buildField('n', bech32.toWords(secp256k1.getPublicKey(privateKey)));
}

const HASH_WORDS = bech32.toWords(new Uint8Array(32));
const PAYMENT_HASH = buildField('p', HASH_WORDS);
const PAYMENT_SECRET = buildField('s', HASH_WORDS);
const DESCRIPTION = buildField('d', []);
const REQUIRED_FIELDS = [PAYMENT_HASH, PAYMENT_SECRET, DESCRIPTION];

/** Builds the defective invoices that a real encoder refuses to write. */
function buildRawInvoice({
  prefix = 'lnbc',
  fields = REQUIRED_FIELDS,
  editSignature = (parts) => parts,
}) {
  const words = [...Array(7).fill(0), ...fields.flat()];
  const message = Uint8Array.of(...Buffer.from(prefix), ...utils.convertRadix2(words, 5, 8, true));
  const { r, s, recovery } = editSignature(secp256k1.sign(sha256(message), INVOICE_PRIVATE_KEY));
  const scalars = Buffer.from(
    [r, s].map((scalar) => scalar.toString(16).padStart(64, '0')).join(''),
    'hex',
  );
  return bech32.encode(
    prefix,
    [...words, ...bech32.toWords(Uint8Array.of(...scalars, recovery))],
    false,
  );
}

function negateS(signature) {
  return { ...signature, s: secp256k1.Point.Fn.neg(signature.s) };
}

test('decodes every field', () => {
  const encoded = buildInvoice({ description: 'Café ☕', timestampSec: 1_000, expirySec: 60 });

  expect(decodeBolt11(encoded.toUpperCase()).value).toEqual({
    encoded,
    network: 'regtest',
    amountMsat: 21_000n,
    paymentHash: 'ab'.repeat(32),
    description: 'Café ☕',
    descriptionHash: null,
    createdAtMs: 1_000_000,
    expiresAtMs: 1_060_000,
  });
});

test('decodes the network and amount of any invoice from an independent encoder', () => {
  const anyNetwork = fc.constantFrom('mainnet', 'regtest', 'testnet', 'signet');
  const property = fc.property(
    anyNetwork,
    fc.bigInt(1n, 99_999n),
    fc.bigInt(0n, 12n),
    (network, digits, exponent) => {
      const terms = { network, amountMsat: digits * 10n ** exponent };

      expect(decodeBolt11(buildInvoice(terms)).value).toMatchObject(terms);
    },
  );

  fc.assert(property, { seed: 1 });
});

test('decodes a description hash', () => {
  const descriptionHash = '12'.repeat(32);

  expect(decodeBolt11(buildInvoice({ descriptionHash })).value).toMatchObject({
    description: null,
    descriptionHash,
  });
});

test('sanitizes the description', () => {
  expect(decodeBolt11(buildInvoice({ description: 'Tea\n\u202e1$' })).value.description).toBe(
    'Tea 1$',
  );
});

test('expires after an hour by default', () => {
  expect(decodeBolt11(buildRawInvoice({})).value.expiresAtMs).toBe(3_600_000);
});

test('caps the expiry at a valid date', () => {
  const fields = [...REQUIRED_FIELDS, buildField('x', Array(300).fill(31))];

  expect(decodeBolt11(buildRawInvoice({ fields })).value.expiresAtMs).toBe(Date.UTC(9999, 0));
});

test.each([
  ['an unknown field', { fields: [...REQUIRED_FIELDS, buildField('l', [1, 2, 3])] }],
  ['an unknown optional feature', { fields: [...REQUIRED_FIELDS, buildFeatureField(99)] }],
  ['a known required feature', { fields: [...REQUIRED_FIELDS, buildFeatureField(14)] }],
  ['a payee who signed', { fields: [...REQUIRED_FIELDS, buildPayeeField(INVOICE_PRIVATE_KEY)] }],
  ['a high S without a payee field', { editSignature: negateS }],
])('accepts %s', (_name, options) => {
  expect(decodeBolt11(buildRawInvoice(options)).ok).toBe(true);
});

test.each([
  ['a wrong checksum', buildInvoice().replace('210n', '211n')],
  ['mixed case', buildInvoice().replace('l', 'L')],
  ['no room for a signature', bech32.encode('lnbc', [1, 2, 3])],
])('refuses an encoding with %s', (_name, text) => {
  expect(decodeBolt11(text).error).toBe('invalid_encoding');
});

test.each([
  ['lnltc', 'invalid_prefix'],
  ['lnbc25x', 'invalid_prefix'],
  ['lnbc11p', 'invalid_amount'],
  ['lnbc21000001', 'invalid_amount'],
])('refuses the prefix %s', (prefix, error) => {
  expect(decodeBolt11(buildRawInvoice({ prefix })).error).toBe(error);
});

test.each([
  ['no payment hash', [PAYMENT_SECRET, DESCRIPTION], 'missing_field'],
  ['no payment secret', [PAYMENT_HASH, DESCRIPTION], 'missing_field'],
  ['no description', [PAYMENT_HASH, PAYMENT_SECRET], 'invalid_description'],
  [
    'a description and its hash',
    [...REQUIRED_FIELDS, buildField('h', HASH_WORDS)],
    'invalid_description',
  ],
  ['two payment hashes', [...REQUIRED_FIELDS, PAYMENT_HASH], 'duplicate_field'],
  ['a short payee key', [...REQUIRED_FIELDS, buildField('n', HASH_WORDS)], 'invalid_field_length'],
  [
    'a truncated field',
    [DESCRIPTION, PAYMENT_SECRET, PAYMENT_HASH.slice(0, -1)],
    'invalid_field_length',
  ],
  [
    'an unknown required feature',
    [...REQUIRED_FIELDS, buildFeatureField(100)],
    'unknown_required_feature',
  ],
  [
    'a payee who did not sign',
    [...REQUIRED_FIELDS, buildPayeeField('22'.repeat(32))],
    'invalid_signature',
  ],
])('refuses an invoice with %s', (_name, fields, error) => {
  expect(decodeBolt11(buildRawInvoice({ fields })).error).toBe(error);
});

test.each([
  ['an r that is not on the curve', { editSignature: (signature) => ({ ...signature, r: 5n }) }],
  ['an s of zero', { editSignature: (signature) => ({ ...signature, s: 0n }) }],
  ['a recovery id out of range', { editSignature: (signature) => ({ ...signature, recovery: 4 }) }],
  [
    'a high S and a payee field',
    { editSignature: negateS, fields: [...REQUIRED_FIELDS, buildPayeeField(INVOICE_PRIVATE_KEY)] },
  ],
])('refuses a signature with %s', (_name, options) => {
  expect(decodeBolt11(buildRawInvoice(options)).error).toBe('invalid_signature');
});

test('never throws on arbitrary fields behind a valid checksum', () => {
  const anyField = fc.tuple(fc.constantFrom(...BECH32_ALPHABET), fc.array(fc.nat(31)));
  const property = fc.property(fc.array(fc.nat(31)), anyField, (description, [letter, words]) => {
    const fields = [
      PAYMENT_HASH,
      PAYMENT_SECRET,
      buildField('d', description),
      buildField(letter, words),
    ];

    expect(() => decodeBolt11(buildRawInvoice({ fields }))).not.toThrow();
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  [850n, 1n],
  [21_000n, 21n],
  [100_001n, 101n],
  [null, null],
])('rounds amountMsat=%s up to %s sats', (amountMsat, expected) => {
  expect(getInvoiceAmountSats(decodeBolt11(buildInvoice({ amountMsat })).value)).toBe(expected);
});
