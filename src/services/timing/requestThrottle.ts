/** Allows one request for each key in `intervalMs`, by the monotonic clock. */
export class RequestThrottle {
  private readonly lastRequestTimesMs = new Map<string, number>();

  constructor(private readonly intervalMs: number) {}

  isDue(key: string): boolean {
    return performance.now() - (this.lastRequestTimesMs.get(key) ?? -Infinity) >= this.intervalMs;
  }

  recordRequest(key: string): void {
    this.lastRequestTimesMs.set(key, performance.now());
  }
}
