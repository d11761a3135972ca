import createClient, { type Client } from 'openapi-fetch';

import { createFetchWithTimeout } from '../http/fetchWithTimeout';
import type { WalletKeys } from '../keystore/walletKeys';
import { ApiError, isErrorResponse } from './apiError';
import type { paths } from './schema';
import { createSignedFetch } from './signedFetch';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  keys: WalletKeys;
}

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createApiClient({ baseUrl, fetch, keys }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: createSignedFetch(createFetchWithTimeout(fetch, REQUEST_TIMEOUT_MS), keys),
  });
}

/** Returns the body of a successful reply. Any other outcome throws `ApiError`. */
export async function unwrapReply<Data>(pendingReply: Promise<Reply<Data>>): Promise<Data> {
  const { data, error, response } = await pendingReply.catch(() => {
    throw new ApiError('unreachable');
  });
  if (data !== undefined) return data;
  throw isErrorResponse(error)
    ? new ApiError(error.code, response.status, error)
    : new ApiError('unreachable', response.status);
}
