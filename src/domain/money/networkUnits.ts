import { divideRoundingToNearest, divideRoundingUp } from './division';
import type { BalanceKind } from './money';

/** The network counts in "units": sats, and USDB base units, of which a dollar has 1,000,000. */
const UNITS_PER_MINOR: Record<BalanceKind, bigint> = { cash: 10_000n, bitcoin: 1n };

export interface Debit {
  amountMinor: bigint;
  feeMinor: bigint;
}

export function convertMinorToUnits(kind: BalanceKind, amountMinor: bigint): bigint {
  return amountMinor * UNITS_PER_MINOR[kind];
}

/** For balances and credits, which are never shown as more than they are. */
export function roundUnitsDown(kind: BalanceKind, units: bigint): bigint {
  return units / UNITS_PER_MINOR[kind];
}

/** For debits, which are never shown as less than they are. */
export function roundUnitsUp(kind: BalanceKind, units: bigint): bigint {
  return divideRoundingUp(units, UNITS_PER_MINOR[kind]);
}

/** Splits `totalUnits` into an amount and a fee whose sum is the total, rounded up once. */
export function splitDebit(kind: BalanceKind, totalUnits: bigint, feeUnits: bigint): Debit {
  const totalMinor = roundUnitsUp(kind, totalUnits);
  if (feeUnits === 0n) return { amountMinor: totalMinor, feeMinor: 0n };
  const amountMinor = divideRoundingToNearest(totalUnits - feeUnits, UNITS_PER_MINOR[kind]);
  return { amountMinor, feeMinor: totalMinor - amountMinor };
}
