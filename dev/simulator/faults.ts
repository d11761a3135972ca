import type { Ledger } from './ledger/ledger';
import type { SparkOperation } from './spark/operations';

export type OrchestraOperation =
  `orchestra.${'limits' | 'estimate' | 'quote' | 'submit' | 'status' | 'lookup'}`;

export interface Fault {
  kind:
    | 'slow' // The request waits for `delayMs`, then runs.
    | 'unreachable' // The request does not run.
    | 'refused' // The request is rejected with a definite error.
    | 'response_lost' // The request runs, and fails exactly as `unreachable` does.
    | 'retry_rejected' // A Spark request runs, its response is lost, and the SDK's retry is rejected.
    | 'interrupted_send' // A Lightning send locks its funds and never reaches the provider.
    | 'late_history' // New history rows stay hidden.
    | 'late_claim' // Incoming sats stay unclaimed.
    | 'swap_stall' // An order stays in `swapping`.
    | 'swap_refund' // An order fails and returns its deposit.
    | 'lookup_unavailable'; // Orchestra's explorer answers 503.
  /** A Spark address. Without it the fault applies to every caller. */
  wallet?: string;
  /** Restricts the first five kinds to one operation. */
  operation?: SparkOperation | OrchestraOperation;
  /** How many times the fault occurs. The default is until it is cleared. */
  count?: number;
  /** The default is 3 s for `slow`, and until cleared for `late_*` and `swap_stall`. */
  delayMs?: number;
}

export interface ActiveFault extends Pick<Fault, 'kind' | 'operation' | 'delayMs'> {
  walletKey: string | undefined;
  remainingCount: number;
}

export interface FaultScope {
  walletKey: string | undefined;
  operation?: Fault['operation'];
}

/** Returns the first fault of `kind` that covers `scope`, and counts one occurrence of it. */
export function consumeFault(
  ledger: Ledger,
  kind: Fault['kind'],
  scope: FaultScope,
): ActiveFault | undefined {
  const fault = ledger.faults.find(
    (candidate) =>
      candidate.kind === kind &&
      candidate.remainingCount > 0 &&
      (!candidate.walletKey || candidate.walletKey === scope.walletKey) &&
      (!candidate.operation || !scope.operation || candidate.operation === scope.operation),
  );
  if (fault) fault.remainingCount -= 1;
  return fault;
}
