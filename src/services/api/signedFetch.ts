import { v4 as generateUuid } from 'uuid';

import type { WalletKeys } from '../keystore/walletKeys';
import { isErrorResponse } from './apiError';
import { buildSignatureHeaders, type SignedParts } from './requestSignature';

/** Signs each request. If the phone's clock is wrong, signs once more with the server's time. */
export function createSignedFetch(
  baseFetch: typeof fetch,
  keys: WalletKeys,
): (request: Request) => Promise<Response> {
  let clockOffsetMs = 0;

  function sendRequest(request: Request, parts: SignedParts): Promise<Response> {
    const timestampSec = Math.floor((Date.now() + clockOffsetMs) / 1_000);
    const headers = new Headers(request.headers);
    for (const [name, value] of Object.entries(buildSignatureHeaders(parts, timestampSec, keys))) {
      headers.set(name, value);
    }
    // React Native's Request does not normalise its URL, so the signed path is sent explicitly.
    return baseFetch(new URL(request.url).origin + parts.path, {
      method: parts.method,
      headers,
      body: parts.body || undefined,
      credentials: 'omit',
      signal: request.signal,
    });
  }

  return async (request) => {
    const parts = await readSignedParts(request);
    const response = await sendRequest(request, parts);
    const serverTimeSec = await readClockSkewTime(response);
    if (serverTimeSec === null) return response;
    clockOffsetMs = serverTimeSec * 1_000 - Date.now();
    return sendRequest(request, parts);
  };
}

/** A caller that repeats a POST passes its own `Idempotency-Key` header each time. */
async function readSignedParts(request: Request): Promise<SignedParts> {
  const { method, headers } = request;
  const { pathname, search } = new URL(request.url);
  return {
    method,
    path: pathname + search,
    idempotencyKey: method === 'POST' ? (headers.get('Idempotency-Key') ?? generateUuid()) : '',
    body: await request.text(),
  };
}

/** Returns the server's Unix time if `response` is a `clock_skew` error. */
async function readClockSkewTime(response: Response): Promise<number | null> {
  if (response.status !== 401) return null;
  const body: unknown = await response.clone().json();
  return isErrorResponse(body) && body.code === 'clock_skew' ? (body.serverTime ?? null) : null;
}
