import type { components } from './schema';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** `unreachable` covers no connection, a timeout, and a reply that did not come from the backend. */
export type ApiErrorCode = ErrorResponse['code'] | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, if there was a reply. */
    readonly status?: number,
    readonly fields: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(`API request failed with code=${code} status=${status ?? 'none'}`);
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof (body as Partial<ErrorResponse> | null | undefined)?.code === 'string';
}
