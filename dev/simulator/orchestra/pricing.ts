import { calculateFee, divideRoundingUp } from '../ledger/arithmetic';
import { getWallet } from '../ledger/ledger';
import type { Ledger } from '../ledger/ledger';
import type { SwapAmounts, SwapRoute } from './records';

export const FEE_BPS = 10n;
export const MIN_NOTIONAL_CENTS = 80n;
export const MAX_NOTIONAL_CENTS = 10_000_000n;
export const MIN_SOURCE_SATS = 1_200n;
const BASE_UNITS_PER_CENT = 10_000n;
const SATS_PER_BTC = 100_000_000n;

export const SWAP_ROUTES: SwapRoute[] = [
  { sourceChain: 'spark', sourceAsset: 'BTC', destinationChain: 'spark', destinationAsset: 'USDB' },
  { sourceChain: 'spark', sourceAsset: 'USDB', destinationChain: 'spark', destinationAsset: 'BTC' },
  {
    sourceChain: 'spark',
    sourceAsset: 'USDB',
    destinationChain: 'lightning',
    destinationAsset: 'BTC',
  },
];

export function getAmountMode(route: SwapRoute): 'exact_in' | 'exact_out' {
  return route.destinationChain === 'lightning' ? 'exact_out' : 'exact_in';
}

export function getPriceCents(ledger: Ledger, walletKey: string): bigint {
  return getWallet(ledger, walletKey).priceCents ?? ledger.priceCents;
}

/** `amount` is the output of an `exact_out` route, and the input of any other. */
export function priceSwap(route: SwapRoute, amount: bigint, priceCents: bigint): SwapAmounts {
  const baseUnitsPerBtc = priceCents * BASE_UNITS_PER_CENT;
  if (getAmountMode(route) === 'exact_out') {
    const value = divideRoundingUp(amount * baseUnitsPerBtc, SATS_PER_BTC);
    const feeAmount = calculateFee(value, FEE_BPS);
    return { amountIn: value + feeAmount, amountOut: amount, feeAmount };
  }
  if (route.sourceAsset === 'BTC') {
    const value = (amount * baseUnitsPerBtc) / SATS_PER_BTC;
    const feeAmount = calculateFee(value, FEE_BPS);
    return { amountIn: amount, amountOut: value - feeAmount, feeAmount };
  }
  const feeAmount = calculateFee(amount, FEE_BPS);
  const amountOut = ((amount - feeAmount) * SATS_PER_BTC) / baseUnitsPerBtc;
  return { amountIn: amount, amountOut, feeAmount };
}

/** The dollar minimum and the sats minimum apply independently. */
export function findLimitViolation(
  route: SwapRoute,
  { amountIn, amountOut, feeAmount }: SwapAmounts,
): 'amount_too_small' | 'amount_too_large' | undefined {
  const isFromBitcoin = route.sourceAsset === 'BTC';
  const notional = isFromBitcoin ? amountOut + feeAmount : amountIn;
  if (isFromBitcoin && amountIn < MIN_SOURCE_SATS) return 'amount_too_small';
  if (notional < MIN_NOTIONAL_CENTS * BASE_UNITS_PER_CENT) return 'amount_too_small';
  return notional > MAX_NOTIONAL_CENTS * BASE_UNITS_PER_CENT ? 'amount_too_large' : undefined;
}
