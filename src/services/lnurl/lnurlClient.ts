import {
  buildPayCallbackUrl,
  buildWithdrawCallbackUrl,
  getSendableMsat,
} from '../../domain/lnurl/callbackUrl';
import type { LnurlPayRequest, LnurlRequest, LnurlWithdrawRequest } from '../../domain/lnurl/lnurl';
import { parseInvoiceResponse, type LnurlInvoice } from '../../domain/lnurl/parseInvoiceResponse';
import { parseLnurlRequest } from '../../domain/lnurl/parseLnurlRequest';
import { hasStatus, parseResponseBody } from '../../domain/lnurl/parseResponseBody';
import type { JsonObject } from '../../domain/lnurl/responseFields';
import type { Network } from '../../domain/network';
import { readLimitedText } from '../http/readLimitedText';
import { runWithTimeout } from '../timing/runWithTimeout';
import { LnurlError } from './lnurlError';

interface LnurlClientOptions {
  fetch: typeof fetch;
  network: Network;
}

const TIMEOUT_MS = 15_000;
/** Leaves room for the largest image that LUD-06 allows in metadata, 137 KB, and its JSON escapes. */
const MAX_RESPONSE_BYTES = 512 * 1_024;

function assertHttps(url: string, domain: string): void {
  if (new URL(url).protocol !== 'https:') throw new LnurlError('insecure_url', domain);
}

/** Talks to the LNURL service that a payment input names. Every failure is an `LnurlError`. */
export class LnurlClient {
  constructor(private readonly options: LnurlClientOptions) {}

  /** `url` comes from a `lightning_address` or `lnurl` payment input. */
  async fetchRequest(url: string): Promise<LnurlRequest> {
    const domain = new URL(url).hostname;
    const request = parseLnurlRequest(await this.fetchBody(url, domain), domain);
    if (!request.ok) throw new LnurlError(request.error, domain);
    return request.value;
  }

  /** Returns an unexpired invoice for `amountSats` on the wallet's network. */
  async requestInvoice(
    request: LnurlPayRequest,
    amountSats: bigint,
    comment?: string,
  ): Promise<LnurlInvoice> {
    const { domain, minSats, maxSats } = request;
    if (amountSats < minSats || amountSats > maxSats) {
      throw new LnurlError('amount_out_of_range', domain);
    }
    const amountMsat = getSendableMsat(request, amountSats);
    const body = await this.fetchBody(buildPayCallbackUrl(request, amountMsat, comment), domain);
    const context = { network: this.options.network, nowMs: Date.now() };
    const invoice = parseInvoiceResponse(body, amountMsat, context);
    if (!invoice.ok) throw new LnurlError(invoice.error, domain);
    return invoice.value;
  }

  /** Resolves once the service agrees to pay. It pays later, and may do so even after `unreachable`. */
  async submitWithdrawal(request: LnurlWithdrawRequest, encodedInvoice: string): Promise<void> {
    const { domain } = request;
    const body = await this.fetchBody(buildWithdrawCallbackUrl(request, encodedInvoice), domain);
    if (!hasStatus(body, 'OK')) throw new LnurlError('invalid_response', domain);
  }

  private async fetchBody(url: string, domain: string): Promise<JsonObject> {
    assertHttps(url, domain);
    const { response, text } = await this.fetchText(url).catch(() => {
      throw new LnurlError('unreachable', domain);
    });
    if (response.redirected) assertHttps(response.url, domain);
    if (text === null) throw new LnurlError('invalid_response', domain);
    const body = parseResponseBody(text);
    if (!body.ok) throw new LnurlError(body.error.code, domain, body.error.reason);
    return body.value;
  }

  private fetchText(url: string): Promise<{ response: Response; text: string | null }> {
    const { fetch } = this.options;
    return runWithTimeout(TIMEOUT_MS, async ({ signal }) => {
      const response = await fetch(url, { credentials: 'omit', signal });
      return { response, text: await readLimitedText(response, MAX_RESPONSE_BYTES) };
    });
  }
}
