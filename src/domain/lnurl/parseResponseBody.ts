import type { Result } from '../result';
import type { LnurlErrorCode } from './lnurl';
import { isJsonObject, parseJson, readDisplayText, type JsonObject } from './responseFields';

/** Parses any LNURL reply. Only the body counts: LUD-01 gives status and content type no meaning. */
export function parseResponseBody(
  text: string,
): Result<JsonObject, { code: LnurlErrorCode; reason?: string }> {
  const body = parseJson(text);
  if (!isJsonObject(body)) return { ok: false, error: { code: 'invalid_response' } };
  if (hasStatus(body, 'ERROR')) {
    const reason = readDisplayText(body.reason) || undefined;
    return { ok: false, error: { code: 'service_error', reason } };
  }
  return { ok: true, value: body };
}

export function hasStatus(body: JsonObject, status: 'OK' | 'ERROR'): boolean {
  return typeof body.status === 'string' && body.status.toUpperCase() === status;
}
