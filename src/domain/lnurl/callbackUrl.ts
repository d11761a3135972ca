import { MSAT_PER_SAT } from '../money/units';
import { sanitizeText } from '../text/sanitizeText';
import type { LnurlPayRequest, LnurlWithdrawRequest } from './lnurl';

/** Leaves the existing query byte for byte, because a service may have signed it. */
function appendQuery(callback: string, parameters: Record<string, string>): string {
  const url = new URL(callback);
  // Every service decodes %20 as a space; not every one decodes a plus sign.
  const query = new URLSearchParams(parameters).toString().replaceAll('+', '%20');
  url.search = url.search === '' ? query : `${url.search}&${query}`;
  return url.href;
}

/** Returns the msat to ask for: `amountSats`, or the exact price that was rounded up to it. */
export function getSendableMsat({ maxSendableMsat }: LnurlPayRequest, amountSats: bigint): bigint {
  const amountMsat = amountSats * MSAT_PER_SAT;
  return amountMsat > maxSendableMsat ? maxSendableMsat : amountMsat;
}

/** Sends as much of `comment` as the service takes. */
export function buildPayCallbackUrl(
  request: LnurlPayRequest,
  amountMsat: bigint,
  comment = '',
): string {
  const allowedComment = sanitizeText(comment, request.commentAllowed);
  return appendQuery(request.callback, {
    amount: amountMsat.toString(),
    ...(allowedComment !== '' && { comment: allowedComment }),
  });
}

export function buildWithdrawCallbackUrl(
  request: LnurlWithdrawRequest,
  encodedInvoice: string,
): string {
  return appendQuery(request.callback, { k1: request.k1, pr: encodedInvoice });
}
