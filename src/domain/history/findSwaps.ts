import type { Attempt } from '../payments/attempt';
import { hasPaidInvoice, type SwapLookup, type SwapOrder } from './swapOrder';
import type { Swap } from './swapTransaction';
import type { Transfer } from './transfer';

/** Covers the slippage of a quote, and Orchestra's rounding of its output down to a cent. */
const OUTPUT_TOLERANCE_PERCENT = 2n;

export interface SwapSources {
  transfers: ReadonlyMap<string, Transfer>;
  swapLookups: ReadonlyMap<string, SwapLookup>;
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

/**
 * Funds can arrive seconds before Orchestra names the transfer. Until it does, the likeliest
 * transfer stands in, so that the action stays one row. This never decides the swap's status.
 */
function attachLikelyReturnTransfers(swaps: Swap[], transfers: SwapSources['transfers']): void {
  const claimed = new Set(swaps.map(({ returnTransfer }) => returnTransfer));
  for (const swap of swaps) {
    const { order } = swap;
    if (order?.returnTransferId || hasPaidInvoice(order) || swap.deposit.status === 'failed')
      continue;
    swap.returnTransfer = [...transfers.values()].find(
      (transfer) => resemblesReturnTransfer(transfer, swap) && !claimed.has(transfer),
    );
    claimed.add(swap.returnTransfer);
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
  { transfers, swapLookups }: SwapSources,
  attemptsByTransferId: ReadonlyMap<string, Attempt>,
): Map<string, Swap> {
  const swaps = new Map<string, Swap>();
  for (const id of new Set([...swapLookups.keys(), ...attemptsByTransferId.keys()])) {
    const deposit = transfers.get(id);
    const order = swapLookups.get(id)?.order ?? undefined;
    const swap =
      deposit && buildSwap(deposit, order, attemptsByTransferId.get(id)?.swap, transfers);
    if (swap) swaps.set(id, swap);
  }
  attachLikelyReturnTransfers([...swaps.values()], transfers);
  return swaps;
}
