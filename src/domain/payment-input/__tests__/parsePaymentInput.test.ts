import fc from 'fast-check';

import { convertEntropyToPhrase } from '../../recovery-phrase/recoveryPhrase';
import { MAX_PAYMENT_INPUT_LENGTH } from '../paymentInput';
import { encodeSparkAddress } from '../sparkAddress';
import {
  buildLnurl,
  buildMainnetInvoice,
  ENDPOINT,
  INVOICE,
  LNURL,
  NOW_SEC,
  ONCHAIN_ADDRESS,
  parseText,
  PUBLIC_KEY,
  SPARK_ADDRESS,
} from './samples';

const PHRASE = convertEntropyToPhrase(new Uint8Array(16).fill(9));

test.each([
  ['upper case', `LIGHTNING:${INVOICE.toUpperCase()}`],
  ['a capitalized first letter', INVOICE.replace('l', 'L')],
  ['a scheme with slashes', `lightning://${INVOICE}/`],
  ['the app scheme', `twofold:${INVOICE}`],
  ['nested schemes', `twofold://lightning:${INVOICE}`],
  ['quotes and invisible characters', `\ufeff “\u200b${INVOICE}”.\n`],
  ['line breaks', INVOICE.replace(/.{64}/g, '$&\r\n')],
  ['a sentence around it', `Please pay (${INVOICE}), thanks!`],
  ['a second copy', `${INVOICE}\n${INVOICE.toUpperCase()}`],
  ['an on-chain address before it', `bitcoin:${ONCHAIN_ADDRESS}?lightning=${INVOICE}&label=A`],
  ['an upper-case unified URI', `bitcoin:?amount=0.00000021&lightning=${INVOICE}`.toUpperCase()],
  ['an unescaped label', `bitcoin:${ONCHAIN_ADDRESS}?label=100% Cafe&lightning=${INVOICE}`],
  ['an unreadable on-chain amount', `bitcoin:?amount=0,1&lightning=${INVOICE}`],
  ['a Spark alternative', `bitcoin:?spark=${SPARK_ADDRESS}&lightning=${INVOICE}`],
])('reads an invoice with %s', (_name, text) => {
  expect(parseText(text).value).toMatchObject({ kind: 'bolt11', invoice: { encoded: INVOICE } });
});

test.each([850n, null])('keeps the invoice amountMsat=%s', (amountMsat) => {
  const text = `bitcoin:?amount=0.00000001&lightning=${buildMainnetInvoice({ amountMsat })}`;

  expect(parseText(text).value.invoice.amountMsat).toBe(amountMsat);
});

test.each([
  [61, undefined],
  [60, 'expired_invoice'],
])('reports a minute-old invoice with expirySec=%i as %s', (expirySec, error) => {
  expect(parseText(buildMainnetInvoice({ timestampSec: NOW_SEC - 60, expirySec })).error).toBe(
    error,
  );
});

test.each([
  'Alice@Example.com ',
  'lightning:alice@example.com',
  'Lightning: alice@example.com',
  'lightning:alice%40example.com',
  'lnurlp://alice@example.com',
  '₿alice@example.com',
  '⚡\ufe0f alice@example.com',
  '<\u202aalice@example.com\u202c>',
])('reads the Lightning address in %j', (text) => {
  expect(parseText(text).value).toEqual({
    kind: 'lightning_address',
    address: 'alice@example.com',
    url: 'https://example.com/.well-known/lnurlp/alice',
  });
});

test.each([
  ['@example.com', '_@example.com'],
  ['lnbc1fan@example.com', 'lnbc1fan@example.com'],
  ['bitcoin:?lightning=alice+tips@example.com', 'alice+tips@example.com'],
])('reads %s as the address %s', (text, address) => {
  expect(parseText(text).value.address).toBe(address);
});

test.each([
  ['bech32', `lnurl:${LNURL.toUpperCase()}`],
  ['a fallback parameter', `https://example.com/?id=1&lightning=${LNURL}`.toUpperCase()],
  ['the pay scheme', ENDPOINT.replace('https', 'LIGHTNING:lnurlp')],
  ['the pay scheme without slashes', ENDPOINT.replace('https://', 'lnurlp:')],
  ['the withdraw scheme', ENDPOINT.replace('https://pay', 'LNURLW://PAY')],
])('reads an LNURL from %s, keeping the case of path and query', (_name, text) => {
  expect(parseText(text).value).toEqual({ kind: 'lnurl', url: ENDPOINT });
});

test('reads the https endpoint of a Lightning address', () => {
  const url = 'https://example.com/.well-known/lnurlp/alice';

  expect(parseText(url).value).toEqual({ kind: 'lnurl', url });
});

test.each([
  SPARK_ADDRESS.toUpperCase(),
  `spark:${SPARK_ADDRESS}`,
  `bitcoin:?spark=${SPARK_ADDRESS}`,
])('reads the Spark address in %s', (text) => {
  expect(parseText(text).value).toEqual({
    kind: 'spark_address',
    address: SPARK_ADDRESS,
    publicKey: PUBLIC_KEY,
  });
});

describe.each(
  Object.entries({
    unrecognized: {
      'empty text': ' ',
      'a percentage': '100%',
      'a web page': 'https://example.com/menu',
      'a mail link': 'mailto:alice@example.com',
      'an e-mail address in a sentence': 'Write to alice@example.com',
      'an address with a space': 'alice smith@example.com',
      'an address split across lines': 'alice@example.co\nm',
      'a choice of addresses': 'alice@example.com? Or bob@example.com',
      'a Cyrillic letter in the domain': 'alice@ex\u0430mple.com',
      'a node URI': `${PUBLIC_KEY}@node.example.com:9735`,
    },
    malformed: {
      'a truncated invoice': INVOICE.slice(0, -1),
      'a truncated LNURL': LNURL.slice(0, -1),
      'a truncated Spark address': SPARK_ADDRESS.slice(0, -1),
      'a Lightning scheme without a code': 'lightning:hello',
      'an empty unified URI': 'bitcoin:',
      'an unknown required parameter': `bitcoin:?lightning=${INVOICE}&REQ-new=1`,
      'an LNURL that holds no URL': buildLnurl('hello'),
      'credentials that imitate a host': 'lnurlp://example.com@example.net/pay',
      'a port out of range': 'lnurlp://example.com:99999/pay',
      'an oversized URL': `lnurlp://example.com/${'a'.repeat(3_000)}`,
      'a username that leaves its directory': '..@example.com',
    },
    ambiguous: {
      'two invoices': `${INVOICE} ${buildMainnetInvoice({ amountMsat: 5_000n })}`,
      'an LNURL and a Spark address': `${LNURL} or ${SPARK_ADDRESS}`,
      'a URI amount above that of its invoice': `bitcoin:?amount=.00000022&lightning=${INVOICE}`,
      'a URI amount below that of its invoice': `bitcoin:?amount=0.0000002&lightning=${INVOICE}`,
    },
    too_long: { 'text past the limit': INVOICE.padEnd(MAX_PAYMENT_INPUT_LENGTH + 1) },
    wrong_network: {
      'a testnet invoice': buildMainnetInvoice({ network: 'testnet' }),
      'a regtest Spark address': encodeSparkAddress(PUBLIC_KEY, 'regtest'),
    },
    insecure_url: {
      'an http LNURL': buildLnurl('http://example.com/pay'),
      'an onion address': 'alice@example.onion',
    },
    lnurl_auth_unsupported: {
      'a login LNURL': buildLnurl('https://example.com/?tag=login&k1=00'),
      'the login scheme': 'keyauth://example.com/?k1=00',
    },
    onchain_unsupported: {
      'a SegWit address': ONCHAIN_ADDRESS.toUpperCase(),
      'a Base58 address': '1MARRosaZTvCXtdEQ1rdFmw3ienNLEoj9g',
      'a silent payment address': `sp1q${'q'.repeat(112)}`,
      'an on-chain URI': `bitcoin:${ONCHAIN_ADDRESS}?label=lightning`,
      'an address in a sentence': `Send it to ${ONCHAIN_ADDRESS}.`,
    },
    bolt12_unsupported: {
      'an offer': 'lno1pg99getnwssx7enxv4e',
      'a unified URI with an offer': `bitcoin:${ONCHAIN_ADDRESS}?lno=lno1pg99getnwssx7enxv4e`,
    },
    other_chain_address: {
      'an Ethereum address': `0x${'aB'.repeat(20)}`,
      'an Ethereum URI': `ethereum:0x${'ab'.repeat(20)}@8453`,
      'a Tron address': 'TW8dRsFJiC39h4grzHWLmvdBdSXgafdH3C',
      'a Solana address': '4Nd'.padEnd(44, 'xY7'),
    },
    recovery_phrase: {
      'a phrase': PHRASE,
      'a misspelt phrase': `x${PHRASE.toUpperCase()}`,
      'a phrase before a domain': `${PHRASE}@example.com`,
    },
  }),
)('%s', (error, textsByName) => {
  test.each(Object.entries(textsByName))('is the error for %s', (_name, text) => {
    expect(parseText(text)).toEqual({ ok: false, error });
  });
});

test('never throws on arbitrary text', () => {
  const anyFragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('lightning:', 'bitcoin:', 'lnurlp://', 'https://', 'example.com', 'amount='),
    fc.constantFrom('?lightning=', '\ud800', INVOICE, LNURL, SPARK_ADDRESS, ...'@%&?#/.:1 '),
  );
  const property = fc.property(fc.array(anyFragment), (fragments) => {
    expect(() => parseText(fragments.join(''))).not.toThrow();
  });

  fc.assert(property, { seed: 1, numRuns: 3_000 });
});
