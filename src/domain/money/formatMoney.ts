import { getCurrencyDecimals } from './currency';
import { formatDecimal } from './decimal';
import { localizeDecimal, type NumberSeparators } from './locale';
import type { Money } from './money';
import { UNIT_DECIMALS, type BitcoinUnit } from './units';

export interface MoneyFormat {
  separators: NumberSeparators;
  bitcoinUnit: BitcoinUnit;
}

export interface MoneyParts {
  value: string;
  /** Absent for dollars, whose symbol is part of `value`. */
  unit?: string;
}

/** Other dollars and pesos show their code, so that `$` always means Digital Cash's currency. */
const CURRENCY_SYMBOLS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥' };

function formatNumber(
  units: bigint,
  decimals: number,
  separators: NumberSeparators,
  symbol = '',
): string {
  if (units < 0n) return `-${formatNumber(-units, decimals, separators, symbol)}`;
  return symbol + localizeDecimal(formatDecimal(units, decimals), separators);
}

/** Formats minor units of an ISO 4217 `currency`: `€1,234.50`, `¥1,235`, `1,234.50 CHF`. */
export function formatFiat(
  amountMinor: bigint,
  currency: string,
  separators: NumberSeparators,
): string {
  const symbol = CURRENCY_SYMBOLS[currency];
  const value = formatNumber(amountMinor, getCurrencyDecimals(currency), separators, symbol);
  return symbol ? value : `${value} ${currency}`;
}

export function formatMoneyParts(
  { kind, amountMinor }: Money,
  { separators, bitcoinUnit }: MoneyFormat,
): MoneyParts {
  if (kind === 'cash') return { value: formatFiat(amountMinor, 'USD', separators) };
  const value = formatNumber(amountMinor, UNIT_DECIMALS[bitcoinUnit], separators);
  if (bitcoinUnit === 'btc') return { value, unit: 'BTC' };
  return { value, unit: amountMinor === 1n || amountMinor === -1n ? 'sat' : 'sats' };
}

/** Formats `money` as `$1,234.50`, `21,000 sats` or `0.00021000 BTC`. */
export function formatMoney(money: Money, format: MoneyFormat): string {
  const { value, unit } = formatMoneyParts(money, format);
  return unit ? `${value} ${unit}` : value;
}
