import fc from 'fast-check';

import { PAY_REQUEST_BODY, WITHDRAW_REQUEST_BODY } from '../../../../test-support/lnurlBodies';
import { parseLnurlRequest } from '../parseLnurlRequest';

function parsePayRequest(overrides = {}) {
  return parseLnurlRequest({ ...PAY_REQUEST_BODY, ...overrides }, 'example.com');
}

function parseWithdrawRequest(overrides = {}) {
  return parseLnurlRequest({ ...WITHDRAW_REQUEST_BODY, ...overrides }, 'example.com');
}

describe('pay request', () => {
  test('reads every field', () => {
    expect(parsePayRequest().value).toEqual({
      kind: 'pay',
      domain: 'example.com',
      callback: 'https://example.com/callback',
      minSendableMsat: 1_000n,
      maxSendableMsat: 1_000_000n,
      minSats: 1n,
      maxSats: 1_000n,
      description: 'Pay Alice',
      commentAllowed: 20,
    });
  });

  test.each([
    ['rounds the minimum up and the maximum down', 100_500, 200_999, 101n, 200n],
    ['rounds a price between two sats up', 100_500, 100_500, 101n, 101n],
    ['raises a minimum of zero', 0, 5_000, 1n, 5n],
    ['reads numbers written as strings', '9000', '10000', 9n, 10n],
  ])('%s', (_name, minSendable, maxSendable, minSats, maxSats) => {
    expect(parsePayRequest({ minSendable, maxSendable }).value).toMatchObject({ minSats, maxSats });
  });

  test('allows no comment by default', () => {
    expect(parsePayRequest({ commentAllowed: undefined }).value.commentAllowed).toBe(0);
  });

  test('finds and sanitizes the description among other metadata', () => {
    const metadata = JSON.stringify([
      null,
      ['image/png;base64', 'AA'],
      ['text/plain', 'A\u202e\nB'],
    ]);

    expect(parsePayRequest({ metadata }).value.description).toBe('A B');
  });

  test.each([
    { tag: undefined },
    { callback: undefined },
    { callback: '/callback' },
    { callback: 'https://user:password@example.com/' },
    { minSendable: -1 },
    { minSendable: 1.5 },
    { maxSendable: 'many' },
    { minSendable: 2_000, maxSendable: 1_000 },
    { minSendable: 0, maxSendable: 0 },
    { metadata: undefined },
    { metadata: 'Pay Alice' },
    { metadata: '[]' },
  ])('refuses %o', (overrides) => {
    expect(parsePayRequest(overrides).error).toBe('invalid_response');
  });

  test('refuses an http callback', () => {
    expect(parsePayRequest({ callback: 'http://example.com/' }).error).toBe('insecure_url');
  });
});

describe('withdraw request', () => {
  test('reads every field', () => {
    expect(parseWithdrawRequest().value).toEqual({
      kind: 'withdraw',
      domain: 'example.com',
      callback: 'https://example.com/callback',
      k1: 'secret',
      minSats: 1n,
      maxSats: 21n,
      description: 'Voucher',
    });
  });

  test('needs no minimum and no description', () => {
    const result = parseWithdrawRequest({ minWithdrawable: undefined, defaultDescription: null });

    expect(result.value).toMatchObject({ minSats: 1n, description: '' });
  });

  test('reports a spent voucher', () => {
    expect(parseWithdrawRequest({ maxWithdrawable: 0 }).error).toBe('nothing_to_withdraw');
  });

  test.each([
    { k1: undefined },
    { maxWithdrawable: undefined },
    { minWithdrawable: 0, maxWithdrawable: 999 },
  ])('refuses %o', (overrides) => {
    expect(parseWithdrawRequest(overrides).error).toBe('invalid_response');
  });
});

test.each([PAY_REQUEST_BODY, WITHDRAW_REQUEST_BODY])(
  'returns usable limits or an error for any field value in a $tag',
  (body) => {
    const property = fc.property(
      fc.constantFrom(...Object.keys(body)),
      fc.oneof(fc.jsonValue(), fc.json(), fc.nat()),
      (name, value) => {
        const result = parseLnurlRequest({ ...body, [name]: value }, 'example.com');

        expect(
          !result.ok || (result.value.minSats > 0n && result.value.minSats <= result.value.maxSats),
        ).toBe(true);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  },
);
