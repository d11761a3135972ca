import type { CardPurchase } from './cardPurchase';
import type { ChainDeposit } from './chainDeposit';

export type TopUpStatus = CardPurchase['status'] | ChainDeposit['status'];

/** The backend only ever moves a top-up to a higher rank. */
const STATUS_RANKS: Record<TopUpStatus, number> = {
  in_provider: 0,
  awaiting: 0,
  cancelled: 1,
  expired: 1,
  processing: 2,
  detected: 2,
  failed: 3,
  credited: 4,
};

/** Returns the newer of two copies of one top-up, and `fetched` if their status is the same. */
export function selectNewerCopy<Copy extends { status: TopUpStatus }>(
  fetched: Copy | undefined,
  stored: Copy | undefined,
): Copy | undefined {
  if (!fetched || !stored) return fetched ?? stored;
  return STATUS_RANKS[stored.status] > STATUS_RANKS[fetched.status] ? stored : fetched;
}
