import type { Money } from '../src/domain/money/money';

export function buildSats(amountMinor: bigint): Money {
  return { kind: 'bitcoin', amountMinor };
}

export function buildCents(amountMinor: bigint): Money {
  return { kind: 'cash', amountMinor };
}
