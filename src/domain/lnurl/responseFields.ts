import type { Result } from '../result';
import { sanitizeText } from '../text/sanitizeText';
import { parseHttpsUrl } from './httpsUrl';
import type { LnurlErrorCode } from './lnurl';

export type JsonObject = Record<string, unknown>;

export const INVALID_RESPONSE = { ok: false, error: 'invalid_response' } as const;

const MAX_DISPLAY_TEXT_LENGTH = 640;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `undefined` if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads a non-negative integer, also from a string of digits. */
export function readInteger(value: unknown): bigint | null {
  if (typeof value === 'string') return /^\d{1,24}$/.test(value) ? BigInt(value) : null;
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 ? BigInt(value) : null;
}

/** Reads text that is safe to display. Anything but a string gives the empty string. */
export function readDisplayText(value: unknown): string {
  return typeof value === 'string' ? sanitizeText(value, MAX_DISPLAY_TEXT_LENGTH) : '';
}

export function readHttpsUrl(value: unknown): Result<string, LnurlErrorCode> {
  if (typeof value !== 'string') return INVALID_RESPONSE;
  const url = parseHttpsUrl(value);
  if (url.ok) return { ok: true, value: url.value.href };
  return url.error === 'insecure_url' ? { ok: false, error: url.error } : INVALID_RESPONSE;
}
