/** Spaces out repeated requests about the same thing, by a clock that the user cannot set. */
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
