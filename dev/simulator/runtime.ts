import { consumeFault } from './faults';
import type { FaultScope } from './faults';
import type { Ledger } from './ledger/ledger';

const DEFAULT_SLOW_DELAY_MS = 3_000;

/** A response with this status is never delivered: the transport fails the request instead. */
export const DROPPED_CONNECTION_STATUS = 599;

export interface Runtime {
  /** Runs the tasks that the clock has made due, and returns the ledger. */
  syncLedger: () => Ledger;
  sleep: (durationMs: number) => Promise<void>;
}

export interface SimulatorEnv {
  Bindings: Runtime;
}

interface RequestHandlers<Reply> {
  execute: (ledger: Ledger) => Reply;
  refuse: () => Reply;
  drop: () => Reply;
}

export function dropConnection(): Response {
  return new Response(null, { status: DROPPED_CONNECTION_STATUS });
}

/** Handles one request under the transport faults that cover `scope`. */
export async function runWithFaults<Reply>(
  { syncLedger, sleep }: Runtime,
  scope: FaultScope,
  { execute, refuse, drop }: RequestHandlers<Reply>,
): Promise<Reply> {
  const slowFault = consumeFault(syncLedger(), 'slow', scope);
  if (slowFault) await sleep(slowFault.delayMs ?? DEFAULT_SLOW_DELAY_MS);
  const ledger = syncLedger();
  if (consumeFault(ledger, 'unreachable', scope)) return drop();
  if (consumeFault(ledger, 'refused', scope)) return refuse();
  const reply = execute(ledger);
  return consumeFault(ledger, 'response_lost', scope) ? drop() : reply;
}
