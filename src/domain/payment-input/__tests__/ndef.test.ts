import fc from 'fast-check';

import { findPaymentText } from '../ndef';
import { INVOICE, LNURL, ONCHAIN_ADDRESS } from './samples';

const ADDRESS = 'alice@example.com';
const FALLBACK_LINK = `example.com/?lightning=${LNURL}`;

function buildRecord(tnf: number, type: string, payload: Iterable<number> = []) {
  return { tnf, type: [...Buffer.from(type)], payload: [...payload] };
}

function buildUriRecord(text: string, prefixCode = 0) {
  return buildRecord(1, 'U', [prefixCode, ...Buffer.from(text)]);
}

function buildTextRecord(bytes: Buffer, encodingFlag = 0) {
  return buildRecord(1, 'T', [encodingFlag | 5, ...Buffer.from('de-CH'), ...bytes]);
}

/** A short title record with an id, then a long URI record. */
function buildSmartPosterPayload(uri: string) {
  const uriPayloadLength = Buffer.alloc(4);
  uriPayloadLength.writeUInt32BE(uri.length + 1);
  return [
    ...[0x99, 1, 5, 2, ...Buffer.from('Tid\x02enHi')],
    ...[0x41, 1, ...uriPayloadLength, ...Buffer.from(`U\0${uri}`)],
  ];
}

test.each([
  ['a URI record', buildUriRecord(`lightning:${INVOICE}`), `lightning:${INVOICE}`],
  ['an abbreviated URI', buildUriRecord(FALLBACK_LINK, 4), `https://${FALLBACK_LINK}`],
  ['a record whose type is a string', { ...buildUriRecord(LNURL), type: 'U' }, LNURL],
  ['an absolute URI record', buildRecord(3, `lightning:${LNURL}`), `lightning:${LNURL}`],
  ['a plain text media record', buildRecord(2, 'text/plain', Buffer.from(LNURL)), LNURL],
  ['UTF-8 text', buildTextRecord(Buffer.from(`⚡${ADDRESS}`)), `⚡${ADDRESS}`],
  [
    'little-endian text',
    buildTextRecord(Buffer.from(`\ufeff${ADDRESS}`, 'utf16le'), 0x80),
    ADDRESS,
  ],
  ['big-endian text', buildTextRecord(Buffer.from(ADDRESS, 'utf16le').swap16(), 0x80), ADDRESS],
  ['a Smart Poster', buildRecord(1, 'Sp', buildSmartPosterPayload(INVOICE)), INVOICE],
])('reads %s', (_name, record, expected) => {
  expect(findPaymentText({ ndefMessage: [record] })).toBe(expected);
});

test('skips a label, a web page and an on-chain address before the payment code', () => {
  const ndefMessage = [
    buildTextRecord(Buffer.from(`Example Cafe, ${ADDRESS}`)),
    buildUriRecord('example.com/menu', 2),
    buildUriRecord(`bitcoin:${ONCHAIN_ADDRESS}`),
    buildUriRecord(LNURL),
  ];

  expect(findPaymentText({ ndefMessage })).toBe(LNURL);
});

test('returns an unsupported code when the tag has no other', () => {
  expect(findPaymentText({ ndefMessage: [buildUriRecord(ONCHAIN_ADDRESS)] })).toBe(ONCHAIN_ADDRESS);
});

test.each([
  ['a missing message', undefined],
  ['an empty message', []],
  ['empty payloads', [buildRecord(1, 'U'), buildRecord(1, 'T'), buildRecord(0, '')]],
  ['a mail link', [buildUriRecord(ADDRESS, 6)]],
  ['an application record', [buildRecord(4, 'android.com:pkg', Buffer.from('com.example'))]],
  [
    'a truncated Smart Poster',
    [buildRecord(1, 'Sp', buildSmartPosterPayload(ADDRESS).slice(0, -1))],
  ],
])('finds nothing to pay in %s', (_name, ndefMessage) => {
  expect(findPaymentText({ ndefMessage })).toBeNull();
});

test('finds nothing to pay in arbitrary bytes', () => {
  const property = fc.property(
    fc.constantFrom('U', 'T', 'Sp'),
    fc.uint8Array(),
    (type, payload) => {
      expect(findPaymentText({ ndefMessage: [buildRecord(1, type, payload)] })).toBeNull();
    },
  );

  fc.assert(property, { seed: 1, numRuns: 1_000 });
});
