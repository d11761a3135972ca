import { runWithTimeout } from '../timing/runWithTimeout';

/** Returns a `fetch` that rejects with `TimeoutError` unless the whole body arrives in `timeoutMs`. */
export function createFetchWithTimeout(baseFetch: typeof fetch, timeoutMs: number): typeof fetch {
  return (input, init) =>
    runWithTimeout(timeoutMs, async (controller) => {
      const callerSignal = init?.signal ?? (input instanceof Request ? input.signal : undefined);
      const abortRequest = (): void => controller.abort();
      if (callerSignal?.aborted) abortRequest();
      callerSignal?.addEventListener('abort', abortRequest);
      try {
        const response = await baseFetch(input, { ...init, signal: controller.signal });
        // Reading a clone buffers the body, so the caller's own read cannot stall.
        await response.clone().text();
        return response;
      } finally {
        callerSignal?.removeEventListener('abort', abortRequest);
      }
    });
}
