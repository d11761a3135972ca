export interface AmountLimits {
  minCents: bigint;
  maxCents: bigint | undefined;
}

export interface LimitViolation {
  bound: 'minimum' | 'maximum';
  limitCents: bigint;
}

/** Both limits are inclusive. */
export function findLimitViolation(
  amountCents: bigint,
  { minCents, maxCents }: AmountLimits,
): LimitViolation | undefined {
  if (amountCents < minCents) return { bound: 'minimum', limitCents: minCents };
  if (maxCents !== undefined && amountCents > maxCents) {
    return { bound: 'maximum', limitCents: maxCents };
  }
  return undefined;
}
