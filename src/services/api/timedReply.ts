import { unwrapReply } from './apiClient';

/** A smaller difference between the clocks cannot be told apart from the request's latency. */
const CLOCK_OFFSET_RESOLUTION_MS = 10_000;

export interface TimedReply<Data> {
  data: Data;
  /** Returns a timestamp of `data` by the device's clock, which may be wrong. */
  convertToDeviceTimeMs: (timestamp: string) => number;
}

/** Like `unwrapReply`, for a body whose timestamps are compared with the device's clock. */
export async function unwrapTimedReply<Data>(
  pendingReply: Promise<{ data?: Data; response: Response }>,
): Promise<TimedReply<Data>> {
  // Read before the reply: if the app is suspended meanwhile, `data` seems older and never newer.
  const requestedAtMs = Date.now();
  const data = await unwrapReply(pendingReply);
  const dateHeader = (await pendingReply).response.headers.get('Date');
  const measuredOffsetMs = dateHeader ? Date.parse(dateHeader) - requestedAtMs : 0;
  const offsetMs = measuredOffsetMs - (measuredOffsetMs % CLOCK_OFFSET_RESOLUTION_MS);
  return { data, convertToDeviceTimeMs: (timestamp) => Date.parse(timestamp) - offsetMs };
}
