import type { TopUp } from '../history/topUp';
import type { Transaction } from '../history/transaction';

/** The longest lifetime of a top-up, plus the 24 hours for which the backend then watches it. */
const MAX_DELIVERY_DELAY_MS = 25 * 60 * 60_000;
const MAX_CANDIDATE_COUNT = 3;

/** Returns the newest of the top-ups that an unlabelled `receipt` may be the delivery of. */
export function listDeliveryCandidates(
  topUps: TopUp[],
  receipt: Pick<Transaction, 'id' | 'balance' | 'createdAt'>,
): TopUp[] {
  const isLabelled = topUps.some(({ transferId }) => transferId === receipt.id);
  if (receipt.balance !== 'cash' || isLabelled) return [];
  const minCreatedAtMs = Date.parse(receipt.createdAt) - MAX_DELIVERY_DELAY_MS;
  return topUps
    .filter(
      ({ status, createdAtMs }) =>
        status === 'pending' || (status === 'expired' && createdAtMs >= minCreatedAtMs),
    )
    .sort((first, second) => second.createdAtMs - first.createdAtMs)
    .slice(0, MAX_CANDIDATE_COUNT);
}
