import { getNewestTimeMs, type Transfer } from '../history/transfer';
import { getPlanTotalUnits, type Attempt, type TransferPlan } from './attempt';
import type { PaymentLabel } from './paymentLabel';

/** A token transaction carries its sender's time, which operators accept with some skew. */
const NETWORK_CLOCK_SKEW_MS = 10 * 60_000;

export interface MatchSources {
  transfers: ReadonlyMap<string, Transfer>;
  attempts: ReadonlyMap<string, Attempt>;
  labels: ReadonlyMap<string, PaymentLabel>;
}

function couldResultFrom(transfer: Transfer, plan: TransferPlan): boolean {
  if (transfer.direction !== 'outgoing' || transfer.balance !== plan.balance) return false;
  const { recipient } = plan;
  const hasSameAmount =
    transfer.totalUnits >= plan.amountUnits && transfer.totalUnits <= getPlanTotalUnits(plan);
  if (recipient.kind !== 'bolt11') {
    const paysAnotherInvoice =
      transfer.paymentHash !== undefined && transfer.paymentHash !== plan.paymentHash;
    return (
      hasSameAmount && transfer.receiverPublicKey === recipient.publicKey && !paysAnotherInvoice
    );
  }
  // A send that locked its funds and never reached the Lightning provider has no payment hash.
  if (transfer.paymentHash === undefined) return hasSameAmount && transfer.method === 'lightning';
  return transfer.paymentHash === plan.paymentHash;
}

/** Records which of `transfers` must never be taken for the transfer that `plan` is about to make. */
export function buildBaseline(plan: TransferPlan, transfers: Transfer[]): Attempt['baseline'] {
  const networkTimeMs = getNewestTimeMs(transfers) - NETWORK_CLOCK_SKEW_MS;
  const transferIds = transfers
    .filter((transfer) => transfer.createdAtMs >= networkTimeMs && couldResultFrom(transfer, plan))
    .map(({ id }) => id);
  return { networkTimeMs, transferIds };
}

/** The SDK starts a send over if operators roll it back, so a failed transfer is the last choice. */
function findTransfer(attempt: Attempt, transfers: Transfer[]): Transfer | undefined {
  const candidates = transfers.filter(
    (transfer) =>
      transfer.createdAtMs >= attempt.baseline.networkTimeMs &&
      couldResultFrom(transfer, attempt) &&
      !attempt.baseline.transferIds.includes(transfer.id),
  );
  return candidates.find(({ status }) => status !== 'failed') ?? candidates[0];
}

/** Of identical attempts, the one that the user is still waiting for is the likelier sender. */
function compareMatchPriority(first: Attempt, second: Attempt): number {
  const expiryOrder = Number(first.state === 'expired') - Number(second.state === 'expired');
  return expiryOrder || second.createdAtMs - first.createdAtMs;
}

/** Returns the attempt that made each transfer, by transfer id. Neither is matched twice. */
export function matchAttempts({ transfers, attempts, labels }: MatchSources): Map<string, Attempt> {
  const matches = new Map<string, Attempt>();
  if (attempts.size === 0) return matches;
  const claimedIds = new Set(
    [...labels.values(), ...attempts.values()].map(({ transferId }) => transferId),
  );

  for (const attempt of [...attempts.values()].sort(compareMatchPriority)) {
    const knownId = attempt.transferId ?? labels.get(attempt.id)?.transferId;
    const transfer = knownId
      ? transfers.get(knownId)
      : findTransfer(
          attempt,
          [...transfers.values()].filter(({ id }) => !claimedIds.has(id)),
        );
    if (!transfer) continue;
    claimedIds.add(transfer.id);
    matches.set(transfer.id, attempt);
  }
  return matches;
}
