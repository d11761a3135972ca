import { formatDecimal, parseDecimal } from '../../domain/money/decimal';
import { UNIT_DECIMALS } from '../../domain/money/units';

/** Converts one of the API's dollar strings to cents. */
export function decodeDollars(text: string): bigint {
  return parseDecimal(text, UNIT_DECIMALS.usd);
}

export function encodeDollars(amountCents: bigint): string {
  return formatDecimal(amountCents, UNIT_DECIMALS.usd);
}
