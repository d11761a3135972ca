import { divideRoundingToNearest } from '../money/division';
import type { BalanceKind, Money, PriceTick } from '../money/money';
import { roundUnitsDown, roundUnitsUp, type Debit } from '../money/networkUnits';
import { SATS_PER_BITCOIN } from '../money/units';
import { getPlanTotalUnits, type SwapQuote, type TransferPlan } from './attempt';
import type { Payee } from './payee';

/** What the user confirms. Executing it makes exactly the transfer in `plan`, or none. */
export interface Quote {
  id: string;
  plan: TransferPlan;
  createdAtMs: number;
  expiresAtMs: number;
  /** When the invoice that `plan` pays expires, if it pays one that does. */
  invoiceExpiresAtMs?: number;
  /** What the balance lacks, fee included; 0n if it covers the total. */
  shortfallMinor: bigint;
}

export interface PaymentRequest {
  payee: Payee;
  /** Ignored if the payee fixes the amount. `max` is the most that the balance can pay. */
  amount: Money | 'max';
  /** Unset: Digital Cash if it can cover the payment, otherwise Bitcoin. */
  balance?: BalanceKind;
  comment?: string;
  /** BTC/USD. Needed only to turn an amount into the other unit. */
  price?: PriceTick;
}

/** `amountMinor` and `feeMinor` are in the unit of `balance`, and their sum is the debit. */
export interface PaymentQuote extends Quote, Debit {
  balance: BalanceKind;
  /** What the payee receives. */
  output: Money;
  /** Why Digital Cash was not selected, if it has funds and the request named no balance. */
  cashError?: Error;
}

export interface ConversionRequest {
  from: BalanceKind;
  amountMinor: bigint | 'max';
}

export interface ConversionQuote extends Quote {
  from: BalanceKind;
  to: BalanceKind;
  /** The whole debit, fee included. */
  inMinor: bigint;
  outMinor: bigint;
  /** In cents, whichever way the conversion goes. */
  feeMinor: bigint;
  /** The price of one bitcoin before the fee. */
  rateCents: bigint;
}

/** A clock that was set back cannot extend a quote. */
export function isQuoteExpired({ createdAtMs, expiresAtMs }: Quote, nowMs: number): boolean {
  return nowMs < createdAtMs || nowMs >= expiresAtMs;
}

/** Returns the amount missing from `balanceUnits`, or 0n if it covers amount and fee. */
export function calculateShortfall(plan: TransferPlan, balanceUnits: bigint): bigint {
  const missingUnits = getPlanTotalUnits(plan) - balanceUnits;
  return missingUnits > 0n ? roundUnitsUp(plan.balance, missingUnits) : 0n;
}

export function calculateRateCents(from: BalanceKind, inputUnits: bigint, swap: SwapQuote): bigint {
  const usdbUnits =
    from === 'cash' ? inputUnits - swap.feeUsdbUnits : swap.outputUnits + swap.feeUsdbUnits;
  const sats = from === 'cash' ? swap.outputUnits : inputUnits;
  return roundUnitsDown('cash', divideRoundingToNearest(usdbUnits * SATS_PER_BITCOIN, sats));
}
