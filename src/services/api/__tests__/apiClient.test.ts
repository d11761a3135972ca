import { createHash, createPublicKey, verify } from 'node:crypto';

import { installFakeClock } from '../../../../test-support/fakeClock';
import { buildErrorResponse } from '../../../../test-support/stubBackend';
import { deriveWalletKeys } from '../../keystore/keyDerivation';
import { createApiClient, unwrapReply } from '../apiClient';

const keys = deriveWalletKeys(new Uint8Array(64).fill(7), 'regtest');
const CLAIM = { body: { username: 'zoë', sparkAddress: 'sparkrt1' } };
const SERVER_TIME_SEC = 2_000_000_000;

function createClient(reply: (requestIndex: number) => Response | Promise<Response>) {
  const requests: Request[] = [];
  const api = createApiClient({
    baseUrl: 'https://api.example.com',
    keys,
    fetch: async (input, init) => reply(requests.push(new Request(input, init)) - 1),
  });
  return { api, requests };
}

async function isSignatureValid(request: Request, expectedPath: string) {
  const { headers } = request;
  const message = [
    'twofold-v1',
    request.method,
    expectedPath,
    headers.get('X-Timestamp'),
    headers.get('Idempotency-Key') ?? '',
    createHash('sha256')
      .update(await request.text())
      .digest('hex'),
  ].join('\n');
  const x = Buffer.from(headers.get('X-Public-Key')!, 'hex').toString('base64url');
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  return verify(
    null,
    Buffer.from(message),
    publicKey,
    Buffer.from(headers.get('X-Signature')!, 'hex'),
  );
}

function buildClockSkewResponse() {
  return buildErrorResponse(401, 'clock_skew', { serverTime: SERVER_TIME_SEC });
}

installFakeClock();

test('signs a GET with its query as sent', async () => {
  const { api, requests } = createClient(() => Response.json({ available: true }));

  const reply = await unwrapReply(
    api.GET('/address/check', { params: { query: { username: "o'neil &é" } } }),
  );

  expect(reply).toEqual({ available: true });
  expect(await isSignatureValid(requests[0], '/address/check?username=o%27neil%20%26%C3%A9')).toBe(
    true,
  );
});

test('signs the body and a new idempotency key of each POST', async () => {
  const { api, requests } = createClient(() => Response.json({}));

  await api.POST('/address', CLAIM);
  await api.POST('/address', CLAIM);

  expect(await isSignatureValid(requests[0], '/address')).toBe(true);
  expect(requests[0].headers.get('Content-Type')).toBe('application/json');
  expect(requests[0].headers.get('Idempotency-Key')).not.toBe(
    requests[1].headers.get('Idempotency-Key'),
  );
});

test("keeps the caller's idempotency key", async () => {
  const { api, requests } = createClient(() => Response.json({}));

  await api.POST('/address', { ...CLAIM, headers: { 'Idempotency-Key': 'key-1' } });

  expect(requests[0].headers.get('Idempotency-Key')).toBe('key-1');
  expect(await isSignatureValid(requests[0], '/address')).toBe(true);
});

test("repeats a POST after clock_skew with the server's time and the same key", async () => {
  const { api, requests } = createClient((index) =>
    index === 0 ? buildClockSkewResponse() : Response.json({}),
  );

  await unwrapReply(api.POST('/address', CLAIM));

  const [first, retry] = requests;
  expect(retry.headers.get('X-Timestamp')).toBe(String(SERVER_TIME_SEC));
  expect(retry.headers.get('Idempotency-Key')).toBe(first.headers.get('Idempotency-Key'));
  expect(await isSignatureValid(retry, '/address')).toBe(true);
});

test('keeps the clock offset for later requests', async () => {
  const { api, requests } = createClient((index) =>
    index === 0 ? buildClockSkewResponse() : Response.json({}),
  );
  await api.GET('/price/btcusd');
  jest.advanceTimersByTime(5_000);

  await api.GET('/price/btcusd');

  expect(requests[2].headers.get('X-Timestamp')).toBe(String(SERVER_TIME_SEC + 5));
});

test('retries clock_skew only once', async () => {
  const { api, requests } = createClient(buildClockSkewResponse);

  await expect(unwrapReply(api.GET('/price/btcusd'))).rejects.toMatchObject({ code: 'clock_skew' });

  expect(requests).toHaveLength(2);
});

test("throws the backend's code, status and fields", async () => {
  const { api } = createClient(() => buildErrorResponse(429, 'rate_limited', { retryAfterSec: 9 }));

  await expect(unwrapReply(api.POST('/address', CLAIM))).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    fields: { retryAfterSec: 9 },
  });
});

test.each([
  ['a network failure', () => Promise.reject(new TypeError('fetch failed'))],
  ["a proxy's error page", () => new Response('<html>', { status: 502 })],
  ["a captive portal's page", () => new Response('<html>')],
  ['an empty reply', () => new Response('')],
])('reports %s as unreachable', async (_name, reply) => {
  const { api } = createClient(reply);

  await expect(unwrapReply(api.GET('/price/btcusd'))).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('reports a timeout as unreachable', async () => {
  const { api } = createClient(() => new Promise(() => {}));

  const failure = unwrapReply(api.GET('/price/btcusd')).catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await failure).toMatchObject({ code: 'unreachable' });
});
