export const BALANCE_KINDS = ['cash', 'bitcoin'] as const;

export type BalanceKind = (typeof BALANCE_KINDS)[number];

/** An amount in minor units: cents for `cash`, sats for `bitcoin`. */
export interface Money {
  kind: BalanceKind;
  amountMinor: bigint;
}

export type Balances = Record<BalanceKind, Money>;

export interface BitcoinPrice {
  /** For example `BTC/USD`. */
  pair: string;
  /** The decimal price of one bitcoin. */
  price: string;
}

export interface PriceTick extends BitcoinPrice {
  fetchedAt: string;
}

export function getOtherBalanceKind(kind: BalanceKind): BalanceKind {
  return kind === 'cash' ? 'bitcoin' : 'cash';
}
