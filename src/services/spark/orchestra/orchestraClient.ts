import * as v from 'valibot';

import type { AppConfig } from '../../../dependencies';
import { WalletError, type WalletErrorCode } from '../../../domain/walletError';
import { createFetchWithTimeout } from '../../http/fetchWithTimeout';
import { errorReplySchema } from './replySchemas';

const REQUEST_TIMEOUT_MS = 10_000;
const TRANSIENT_STATUSES = [408, 429];

const ERROR_CODES: Partial<Record<string, WalletErrorCode>> = {
  amount_too_small: 'swap_below_minimum',
  amount_too_large: 'swap_above_maximum',
};

interface OrchestraRequest {
  /** Relative to the base URL, or to its origin if it starts with a slash. */
  path: string;
  query?: Record<string, string>;
  isPublic?: boolean;
  readToken?: string;
  /** Makes the request a POST. */
  post?: { body: object; idempotencyKey: string };
}

/** An error `status` from Orchestra that a retry cannot overcome. */
export class OrchestraRefusal extends WalletError {
  constructor(
    readonly status: number,
    reason = 'none',
  ) {
    super(
      ERROR_CODES[reason] ?? 'swap_refused',
      `Orchestra refused with status=${status} code=${reason}`,
    );
  }
}

/** HTTP access to Orchestra, the wallet network's swap service. Every failure is a `WalletError`. */
export class OrchestraClient {
  private readonly fetch: typeof fetch;

  constructor(
    private readonly config: AppConfig['orchestra'],
    baseFetch: typeof fetch,
  ) {
    this.fetch = createFetchWithTimeout(baseFetch, REQUEST_TIMEOUT_MS);
  }

  /** Retries once. That is safe for a POST, whose idempotency key replays the first reply. */
  async request<Reply>(
    request: OrchestraRequest,
    replySchema: v.GenericSchema<unknown, Reply>,
  ): Promise<Reply> {
    const response = (await this.fetchResponse(request)) ?? (await this.fetchResponse(request));
    if (!response) {
      throw new WalletError('swap_unreachable', `Orchestra did not answer path=${request.path}`);
    }

    const body: unknown = await response.json().catch(() => undefined);
    if (!response.ok) {
      throw new OrchestraRefusal(
        response.status,
        v.is(errorReplySchema, body) ? body.error.code : undefined,
      );
    }
    const reply = v.safeParse(replySchema, body);
    if (reply.success) return reply.output;
    throw new WalletError(
      'swap_invalid_reply',
      `Invalid reply to path=${request.path}: ${v.summarize(reply.issues)}`,
    );
  }

  /** Returns `undefined` after a failure that a retry can overcome. */
  private async fetchResponse({
    path,
    query,
    isPublic,
    readToken,
    post,
  }: OrchestraRequest): Promise<Response | undefined> {
    if (!this.config) throw new WalletError('swap_not_configured', 'config.orchestra is not set');
    const url = new URL(path, `${this.config.baseUrl}/`);
    url.search = new URLSearchParams(query).toString();
    const response = await this.fetch(url.href, {
      method: post ? 'POST' : 'GET',
      headers: {
        // Every copy of the app shares the key's rate limit, so public endpoints get no key.
        ...(!isPublic && { Authorization: `Bearer ${this.config.apiKey}` }),
        ...(readToken && { 'X-Read-Token': readToken }),
        ...(post && {
          'Content-Type': 'application/json',
          'X-Idempotency-Key': post.idempotencyKey,
        }),
      },
      body: post && JSON.stringify(post.body),
      credentials: 'omit',
    }).catch(() => undefined);
    const isTransient =
      !response || response.status >= 500 || TRANSIENT_STATUSES.includes(response.status);
    return isTransient ? undefined : response;
  }
}
