import { getCurrencyDecimals } from './currency';
import { parseDecimal } from './decimal';
import { divideRoundingToNearest } from './division';
import type { BitcoinPrice, Money, PriceTick } from './money';
import { SATS_PER_BITCOIN } from './units';

const MAX_PRICE_AGE_MS = 10 * 60_000;
/** A price keeps this many digits below the currency's minor unit. */
const PRICE_EXTRA_DECIMALS = 6;
const PRICE_SCALE = parseDecimal('1', PRICE_EXTRA_DECIMALS);

/** Returns the price of one bitcoin in minor units, multiplied by `PRICE_SCALE`. */
function getScaledPrice(tick: BitcoinPrice): bigint {
  const currency = tick.pair.slice('BTC/'.length);
  return parseDecimal(tick.price, getCurrencyDecimals(currency) + PRICE_EXTRA_DECIMALS);
}

/** Returns the value of non-negative `sats` in the nearest minor unit of the tick's currency. */
export function convertSatsToFiatMinor(sats: bigint, tick: BitcoinPrice): bigint {
  return divideRoundingToNearest(sats * getScaledPrice(tick), SATS_PER_BITCOIN * PRICE_SCALE);
}

/** Returns the nearest number of sats to a non-negative amount of the tick's currency. */
function convertFiatMinorToSats(amountMinor: bigint, tick: BitcoinPrice): bigint {
  return divideRoundingToNearest(
    amountMinor * SATS_PER_BITCOIN * PRICE_SCALE,
    getScaledPrice(tick),
  );
}

/** Estimates `money` in the other balance's unit. */
export function convertMoney({ kind, amountMinor }: Money, usdTick: BitcoinPrice): Money {
  return kind === 'cash'
    ? { kind: 'bitcoin', amountMinor: convertFiatMinorToSats(amountMinor, usdTick) }
    : { kind: 'cash', amountMinor: convertSatsToFiatMinor(amountMinor, usdTick) };
}

/** Estimates `cents` in minor units of `localTick`'s currency, without rounding to sats on the way. */
export function convertCentsToFiatMinor(
  cents: bigint,
  usdTick: BitcoinPrice,
  localTick: BitcoinPrice,
): bigint {
  return divideRoundingToNearest(cents * getScaledPrice(localTick), getScaledPrice(usdTick));
}

/** A tick from the far future is stale too: the device's clock is wrong, so its age is unknown. */
export function isPriceStale(tick: PriceTick, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(tick.fetchedAt)) > MAX_PRICE_AGE_MS;
}
