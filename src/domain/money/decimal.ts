/** Python's `Decimal` writes some values with an exponent, such as `0E-8`. */
const MACHINE_DECIMAL = /^(-?\d+)(?:\.(\d*))?(?:e([+-]?\d{1,2}))?$/i;

/**
 * Converts a machine decimal to units of 10^-`decimals`, rounding towards zero.
 * Throws on any other text: for what a person typed, use `parseAmount`.
 */
export function parseDecimal(text: string, decimals: number): bigint {
  const match = MACHINE_DECIMAL.exec(text);
  if (!match) throw new SyntaxError(`text=${JSON.stringify(text)} is not a decimal`);
  const [, integer, fraction = '', exponent = '0'] = match;
  const significand = BigInt(`${integer}${fraction}`);
  const shift = decimals + Number(exponent) - fraction.length;
  const scale = getPowerOfTen(Math.abs(shift));
  return shift < 0 ? significand / scale : significand * scale;
}

/** Writes `units` of 10^-`decimals` as a machine decimal with exactly `decimals` fraction digits. */
export function formatDecimal(units: bigint, decimals: number): string {
  if (units < 0n) return `-${formatDecimal(-units, decimals)}`;
  const digits = units.toString().padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}
