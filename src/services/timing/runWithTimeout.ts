export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';

  constructor(timeoutMs: number) {
    super(`Request exceeded timeoutMs=${timeoutMs}`);
  }
}

/** Runs `operation`. After `timeoutMs`, rejects with `TimeoutError` and aborts its controller. */
export async function runWithTimeout<Value>(
  timeoutMs: number,
  operation: (controller: AbortController) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([timeout, operation(controller)]);
  } finally {
    clearTimeout(timer);
  }
}
