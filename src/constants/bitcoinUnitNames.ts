import type { BitcoinUnit } from '../domain/money/units';

export const BITCOIN_UNIT_NAMES: Record<BitcoinUnit, string> = { sats: 'sats', btc: 'BTC' };
