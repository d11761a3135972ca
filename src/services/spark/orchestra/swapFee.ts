import { divideRoundingToNearest } from '../../../domain/money/division';
import type { BalanceKind } from '../../../domain/money/money';

interface ReportedFee {
  feeAsset: string;
  totalFeeAmount: bigint;
}

interface SwapAmounts {
  from: BalanceKind;
  inputUnits: bigint;
  outputUnits: bigint;
}

/** USDC has the same decimals as USDB. A fee in sats is valued at the swap's own rate. */
export function convertFeeToUsdb(
  { feeAsset, totalFeeAmount }: ReportedFee,
  { from, inputUnits, outputUnits }: SwapAmounts,
): bigint {
  if (feeAsset !== 'BTC') return totalFeeAmount;
  const [usdbUnits, swappedSats] =
    from === 'cash'
      ? [inputUnits, outputUnits + totalFeeAmount]
      : [outputUnits, inputUnits - totalFeeAmount];
  return swappedSats > 0n ? divideRoundingToNearest(totalFeeAmount * usdbUnits, swappedSats) : 0n;
}
