import type { Attempt } from '../payments/attempt';
import { hasPaidInvoice, type SwapLookup, type SwapOrder } from './swapOrder';
import type { Swap } from './swapTransaction';
import type { TopUp } from './topUp';
import type { Transfer } from './transfer';

/** Covers the slippage of a quote, and Orchestra's rounding of its output down to a cent. */
const OUTPUT_TOLERANCE_PERCENT = 2n;

export interface SwapSources {
  transfers: ReadonlyMap<string, Transfer>;
  swapLookups: ReadonlyMap<string, SwapLookup>;
  topUps: ReadonlyMap<string, TopUp>;
}

function resemblesReturnTransfer(transfer: Transfer, { deposit, terms }: Swap): boolean {
  if (transfer.direction !== 'incoming' || transfer.method !== 'spark') return false;
  if (transfer.createdAtMs <= deposit.createdAtMs) return false;
  if (transfer.balance === deposit.balance) return transfer.totalUnits === deposit.totalUnits;
  const toleranceUnits = (terms.outputUnits * OUTPUT_TOLERANCE_PERCENT) / 100n;
  return (
    terms.destination === 'wallet' &&
    transfer.totalUnits >= terms.outputUnits - toleranceUnits &&
    transfer.totalUnits <= terms.outputUnits + toleranceUnits
  );
}

function lacksReturnTransferId({ deposit, order }: Swap): boolean {
  return !order?.returnTransferId && !hasPaidInvoice(order) && deposit.status !== 'failed';
}

/**
 * Funds can arrive seconds before Orchestra names the transfer. Until it does, the earliest similar
 * transfer is used, so that the action stays one row. This never decides the swap's status.
 */
function attachLikelyReturnTransfers(swaps: Swap[], { transfers, topUps }: SwapSources): void {
  const claimedIds = new Set([
    ...swaps.map(({ returnTransfer }) => returnTransfer?.id),
    ...[...topUps.values()].map(({ transferId }) => transferId),
  ]);
  for (const swap of swaps.filter(lacksReturnTransferId)) {
    const [earliestTransfer] = [...transfers.values()]
      .filter((transfer) => resemblesReturnTransfer(transfer, swap) && !claimedIds.has(transfer.id))
      .sort((first, second) => first.createdAtMs - second.createdAtMs);
    swap.returnTransfer = earliestTransfer;
    claimedIds.add(earliestTransfer?.id);
  }
}

function buildSwap(
  deposit: Transfer,
  order: SwapOrder | undefined,
  quote: Attempt['swap'],
  transfers: SwapSources['transfers'],
): Swap | undefined {
  const terms = order?.status === 'completed' ? order : (quote ?? order);
  if (!terms) return undefined;
  const returnTransfer = order?.returnTransferId
    ? transfers.get(order.returnTransferId)
    : undefined;
  // The user paid a deposit address that someone else had requested, so this is a plain send.
  const isForAnotherWallet = !quote && order?.returnTransferId !== undefined && !returnTransfer;
  return isForAnotherWallet ? undefined : { deposit, terms, order, returnTransfer };
}

/** Joins each swap's deposit, order and return transfer. The result is keyed by deposit id. */
export function findSwaps(
  sources: SwapSources,
  attemptsByTransferId: ReadonlyMap<string, Attempt>,
): Map<string, Swap> {
  const { transfers, swapLookups } = sources;
  const swaps = new Map<string, Swap>();
  for (const id of new Set([...swapLookups.keys(), ...attemptsByTransferId.keys()])) {
    const deposit = transfers.get(id);
    const order = swapLookups.get(id)?.order ?? undefined;
    const swap =
      deposit && buildSwap(deposit, order, attemptsByTransferId.get(id)?.swap, transfers);
    if (swap) swaps.set(id, swap);
  }
  attachLikelyReturnTransfers([...swaps.values()], sources);
  return swaps;
}
