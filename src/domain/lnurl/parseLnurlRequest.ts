import { divideRoundingUp } from '../money/division';
import { MSAT_PER_SAT } from '../money/units';
import type { Result } from '../result';
import type { LnurlErrorCode, LnurlPayRequest, LnurlRequest, LnurlWithdrawRequest } from './lnurl';
import {
  INVALID_RESPONSE,
  parseJson,
  readDisplayText,
  readHttpsUrl,
  readInteger,
  type JsonObject,
} from './responseFields';

type Endpoint = Pick<LnurlRequest, 'domain' | 'callback'>;

/** Rounds inwards, because the service refuses an amount outside its limits. */
function roundLimitsToSats(
  minMsat: bigint,
  maxMsat: bigint,
): Pick<LnurlRequest, 'minSats' | 'maxSats'> {
  return {
    minSats: minMsat === 0n ? 1n : divideRoundingUp(minMsat, MSAT_PER_SAT),
    maxSats: maxMsat / MSAT_PER_SAT,
  };
}

/** `metadata` is a JSON string of `[type, content]` pairs, one of which must be plain text. */
function readDescription(metadata: unknown): string | null {
  const entries = typeof metadata === 'string' ? parseJson(metadata) : null;
  if (!Array.isArray(entries)) return null;
  const textEntry = entries.filter(Array.isArray).find(([type]) => type === 'text/plain');
  return textEntry ? readDisplayText(textEntry[1]) : null;
}

function readPayRequest(body: JsonObject, endpoint: Endpoint): LnurlPayRequest | null {
  const minSendableMsat = readInteger(body.minSendable);
  const maxSendableMsat = readInteger(body.maxSendable);
  const description = readDescription(body.metadata);
  if (minSendableMsat === null || maxSendableMsat === null || description === null) return null;
  if (maxSendableMsat === 0n || minSendableMsat > maxSendableMsat) return null;
  const { minSats, maxSats } = roundLimitsToSats(minSendableMsat, maxSendableMsat);
  return {
    kind: 'pay',
    ...endpoint,
    minSendableMsat,
    maxSendableMsat,
    minSats,
    // A price converted from fiat can lie between two whole sats. It then costs the higher one.
    maxSats: maxSats < minSats ? minSats : maxSats,
    description,
    commentAllowed: Number(readInteger(body.commentAllowed) ?? 0n),
  };
}

function readWithdrawRequest(body: JsonObject, endpoint: Endpoint): LnurlWithdrawRequest | null {
  const { k1 } = body;
  const minMsat = readInteger(body.minWithdrawable ?? 0);
  const maxMsat = readInteger(body.maxWithdrawable);
  if (typeof k1 !== 'string' || minMsat === null || maxMsat === null) return null;
  const limits = roundLimitsToSats(minMsat, maxMsat);
  if (limits.minSats > limits.maxSats) return null;
  const description = readDisplayText(body.defaultDescription);
  return { kind: 'withdraw', ...endpoint, ...limits, description, k1 };
}

/** Parses the first reply of the service at `domain`: LUD-06 for paying, LUD-03 for withdrawing. */
export function parseLnurlRequest(
  body: JsonObject,
  domain: string,
): Result<LnurlRequest, LnurlErrorCode> {
  const { tag } = body;
  if (typeof tag !== 'string') return INVALID_RESPONSE;
  if (tag !== 'payRequest' && tag !== 'withdrawRequest') {
    return { ok: false, error: 'not_pay_request' };
  }
  if (tag === 'withdrawRequest' && readInteger(body.maxWithdrawable) === 0n) {
    return { ok: false, error: 'nothing_to_withdraw' };
  }
  const callback = readHttpsUrl(body.callback);
  if (!callback.ok) return callback;
  const readRequest = tag === 'payRequest' ? readPayRequest : readWithdrawRequest;
  const request = readRequest(body, { domain, callback: callback.value });
  return request ? { ok: true, value: request } : INVALID_RESPONSE;
}
