export type BitcoinUnit = 'sats' | 'btc';

/** The unit in which an amount is typed. Its minor unit is the cent for `usd`, otherwise the sat. */
export type AmountUnit = 'usd' | BitcoinUnit;

export const UNIT_DECIMALS: Record<AmountUnit, number> = { usd: 2, sats: 0, btc: 8 };

export const MSAT_PER_SAT = 1_000n;
export const SATS_PER_BITCOIN = 100_000_000n;
export const BITCOIN_SUPPLY_SATS = 21_000_000n * SATS_PER_BITCOIN;
