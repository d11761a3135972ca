import { requireNativeModule } from 'expo';

/** Implemented in modules/uptime, because `performance.now()` stops while the phone sleeps. */
export function readUptimeMs(): number {
  return requireNativeModule<{ readUptimeMs: () => number }>('Uptime').readUptimeMs();
}
