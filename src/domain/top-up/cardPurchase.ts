import * as v from 'valibot';

import { bigintSchema } from '../money/moneySchemas';
import { findLimitViolation, type AmountLimits } from './amountLimits';

const PRESET_AMOUNTS_CENTS = [2_000n, 5_000n, 10_000n, 25_000n];
const EXPECTED_PROCESSING_TIME_MS = 60 * 60_000;

export type CardAvailability =
  | { status: 'available'; countryCode: string; limits: AmountLimits }
  | { status: 'unsupported_country'; countryCode: string }
  | { status: 'unknown_country' }
  | { status: 'not_configured' };

export interface CardOrder {
  countryCode: string;
  amountCents: bigint;
}

/** The card is charged `totalCents`, and the wallet receives the ordered amount. */
export interface CardQuote {
  feeCents: bigint;
  totalCents: bigint;
}

export interface CardCheckout {
  /** The id of the purchase. */
  id: string;
  url: string;
}

export const cardPurchaseSchema = v.object({
  status: v.picklist(['in_provider', 'cancelled', 'processing', 'failed', 'credited']),
  /** The delivered amount once credited, and until then the ordered one. */
  amountCents: bigintSchema,
  feeCents: bigintSchema,
  totalCents: bigintSchema,
  /** By the device's clock. */
  statusChangedAtMs: v.number(),
});

export type CardPurchase = v.InferOutput<typeof cardPurchaseSchema>;

/** `delayed` is a purchase that has been processing for 60 minutes. */
export type CardStage = CardPurchase['status'] | 'delayed';

export function getCardStage(
  { status, statusChangedAtMs }: CardPurchase,
  nowMs: number,
): CardStage {
  const isOverdue = nowMs - statusChangedAtMs >= EXPECTED_PROCESSING_TIME_MS;
  return status === 'processing' && isOverdue ? 'delayed' : status;
}

export function listPresetAmounts(limits: AmountLimits): bigint[] {
  return PRESET_AMOUNTS_CENTS.filter((amountCents) => !findLimitViolation(amountCents, limits));
}
