import { formatReusableTarget } from '../reusableTarget';
import { buildLnurl, INVOICE, parseText, SPARK_ADDRESS } from './samples';
import signedInvoices from './signedSparkInvoices.json';

test.each([
  ['a Lightning address', 'lightning:Alice@example.com'],
  ['an LNURL that ends in punctuation', buildLnurl('https://example.com/pay?note=hi!')],
  ['the longest LNURL', 'lnurlp://example.com/'.padEnd(3_001, 'a')],
  ['a Spark address', `spark:${SPARK_ADDRESS}`],
])('formats %s as text that parses to the same input', (_name, text) => {
  const input = parseText(text).value;

  expect(parseText(formatReusableTarget(input))).toEqual({ ok: true, value: input });
});

test.each([
  ['a Lightning invoice', INVOICE],
  ['a Spark invoice', signedInvoices.mainnet],
])('returns no target for %s', (_name, text) => {
  expect(formatReusableTarget(parseText(text).value)).toBeUndefined();
});
