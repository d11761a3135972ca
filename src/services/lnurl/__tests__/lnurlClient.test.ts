import { buildInvoice } from '../../../../test-support/buildInvoice';
import { PAY_REQUEST_BODY, WITHDRAW_REQUEST_BODY } from '../../../../test-support/lnurlBodies';
import { LnurlClient } from '../lnurlClient';
import { LnurlError } from '../lnurlError';

const REQUEST_URL = 'https://example.com/.well-known/lnurlp/alice';

/** Returns a client whose requests get `replies` in order: each a `Response` or a JSON body. */
function createClient(...replies: unknown[]) {
  const fetch = jest.fn(async () => {
    const reply = replies.shift();
    return reply instanceof Response ? reply : Response.json(reply);
  });
  return { fetch, client: new LnurlClient({ fetch, network: 'regtest' }) };
}

function buildRedirectedResponse(url: string) {
  return Object.defineProperties(Response.json(PAY_REQUEST_BODY), {
    redirected: { value: true },
    url: { value: url },
  });
}

afterEach(() => jest.useRealTimers());

describe('fetchRequest', () => {
  test('names the domain of the code, not of the callback', async () => {
    const { client } = createClient({ ...PAY_REQUEST_BODY, callback: 'https://api.example.net/1' });

    expect(await client.fetchRequest(REQUEST_URL)).toMatchObject({
      kind: 'pay',
      domain: 'example.com',
    });
  });

  test('sends no cookies', async () => {
    const { client, fetch } = createClient(PAY_REQUEST_BODY);

    await client.fetchRequest(REQUEST_URL);

    expect(fetch.mock.lastCall).toMatchObject([REQUEST_URL, { credentials: 'omit' }]);
  });

  test.each([200, 404, 500])('reports the reason and the domain with HTTP %i', async (status) => {
    const { client } = createClient(
      Response.json({ status: 'ERROR', reason: 'User not found' }, { status }),
    );

    const error = await client.fetchRequest(REQUEST_URL).catch((failure) => failure);

    expect(error).toBeInstanceOf(LnurlError);
    expect(error).toMatchObject({
      code: 'service_error',
      domain: 'example.com',
      reason: 'User not found',
    });
  });

  test.each([
    ['a web page', new Response('<html></html>'), 'invalid_response'],
    [
      'an oversized body',
      { ...PAY_REQUEST_BODY, padding: 'x'.repeat(600_000) },
      'invalid_response',
    ],
    ['a channel request', { tag: 'channelRequest' }, 'not_pay_request'],
    ['a redirect to http', buildRedirectedResponse('http://example.com/alice'), 'insecure_url'],
  ])('refuses %s', async (_name, reply, code) => {
    await expect(createClient(reply).client.fetchRequest(REQUEST_URL)).rejects.toMatchObject({
      code,
    });
  });

  test('accepts a redirect to https', async () => {
    const { client } = createClient(buildRedirectedResponse('https://example.net/alice'));

    expect(await client.fetchRequest(REQUEST_URL)).toMatchObject({ kind: 'pay' });
  });

  test('makes no request to an http URL', async () => {
    const { client, fetch } = createClient(PAY_REQUEST_BODY);

    await expect(client.fetchRequest('http://example.com/')).rejects.toMatchObject({
      code: 'insecure_url',
    });
    expect(fetch).not.toHaveBeenCalled();
  });

  test('reports a network failure as unreachable', async () => {
    const { client, fetch } = createClient();
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    await expect(client.fetchRequest(REQUEST_URL)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('reports a stalled body as unreachable', async () => {
    jest.useFakeTimers();
    const { client } = createClient(new Response(new ReadableStream()));
    const outcome = client.fetchRequest(REQUEST_URL).catch((error) => error);

    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ code: 'unreachable' });
  });
});

describe('requestInvoice', () => {
  test('returns the invoice and the success action for an amount and a comment', async () => {
    const pr = buildInvoice({ amountMsat: 21_000n });
    const successAction = { tag: 'message', message: 'Thank you' };
    const { client, fetch } = createClient(PAY_REQUEST_BODY, { pr, successAction });

    const result = await client.requestInvoice(await client.fetchRequest(REQUEST_URL), 21n, 'Tip');

    expect(fetch.mock.lastCall[0]).toBe('https://example.com/callback?amount=21000&comment=Tip');
    expect(result).toMatchObject({ invoice: { encoded: pr }, successAction });
  });

  test('asks for the exact price when it is not a whole number of sats', async () => {
    const { client, fetch } = createClient(
      { ...PAY_REQUEST_BODY, minSendable: 100_500, maxSendable: 100_500 },
      { pr: buildInvoice({ amountMsat: 100_500n }) },
    );

    await client.requestInvoice(await client.fetchRequest(REQUEST_URL), 101n);

    expect(fetch.mock.lastCall[0]).toBe('https://example.com/callback?amount=100500');
  });

  test.each([0n, 1_001n])(
    'makes no request for %s sats, outside the limits',
    async (amountSats) => {
      const { client, fetch } = createClient(PAY_REQUEST_BODY);

      const result = client.requestInvoice(await client.fetchRequest(REQUEST_URL), amountSats);

      await expect(result).rejects.toMatchObject({ code: 'amount_out_of_range' });
      expect(fetch).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    ['amount_mismatch', { amountMsat: 21_001n }],
    ['amount_mismatch', { amountMsat: 20_000n }],
    ['amount_mismatch', { amountMsat: null }],
    ['wrong_network', { network: 'mainnet' }],
    ['expired_invoice', { timestampSec: 1_700_000_000 }],
  ])('reports %s for an invoice with %o', async (code, invoiceOptions) => {
    const { client } = createClient(PAY_REQUEST_BODY, { pr: buildInvoice(invoiceOptions) });

    const result = client.requestInvoice(await client.fetchRequest(REQUEST_URL), 21n);

    await expect(result).rejects.toMatchObject({ code });
  });
});

describe('submitWithdrawal', () => {
  test('sends the secret and the invoice', async () => {
    const { client, fetch } = createClient(WITHDRAW_REQUEST_BODY, { status: 'OK' });

    await client.submitWithdrawal(await client.fetchRequest(REQUEST_URL), 'lnbcrt1');

    expect(fetch.mock.lastCall[0]).toBe('https://example.com/callback?k1=secret&pr=lnbcrt1');
  });

  test.each([
    ['service_error', { status: 'ERROR', reason: 'Already used' }],
    ['invalid_response', {}],
  ])('reports %s unless the service agrees', async (code, reply) => {
    const { client } = createClient(WITHDRAW_REQUEST_BODY, reply);

    const result = client.submitWithdrawal(await client.fetchRequest(REQUEST_URL), 'lnbcrt1');

    await expect(result).rejects.toMatchObject({ code });
  });
});
