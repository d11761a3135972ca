/**
 * Both platforms cache replies on disk by URL, where they would outlive a deleted wallet.
 * Expo's `fetch` ignores the `cache` option, so this sets the header.
 */
export function fetchWithoutCache(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const headers = new Headers(init?.headers ?? (input instanceof Request ? input.headers : {}));
  headers.set('Cache-Control', 'no-cache, no-store');
  return fetch(input, { ...init, headers });
}
