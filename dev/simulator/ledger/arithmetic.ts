export const MSAT_PER_SAT = 1_000n;
const BASIS_POINT_DIVISOR = 10_000n;

export function divideRoundingUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}

export function calculateFee(amount: bigint, feeBps: bigint): bigint {
  return divideRoundingUp(amount * feeBps, BASIS_POINT_DIVISOR);
}

export function sumAmounts(amounts: bigint[]): bigint {
  return amounts.reduce((total, amount) => total + amount, 0n);
}
