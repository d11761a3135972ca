import * as v from 'valibot';

import type {
  CardAvailability,
  CardCheckout,
  CardOrder,
  CardPurchase,
  CardQuote,
} from '../../domain/top-up/cardPurchase';
import { unwrapReply, type ApiClient } from '../api/apiClient';
import { hasApiErrorCode } from '../api/apiError';
import { unwrapTimedReply } from '../api/timedReply';
import type { RecordDefinition } from '../storage/recordFormat';
import type { RecordStore } from '../storage/recordStore';
import { decodeDollars, encodeDollars } from './dollarAmounts';
import { decodePurchase } from './topUpReplies';

/** The id of the last purchase whose checkout was opened. */
const LAST_CHECKOUT_RECORD: RecordDefinition<string | null> = {
  name: 'last-card-checkout',
  parse: v.parser(v.nullable(v.string())),
};

/** Card purchases on the backend. Failures throw `ApiError`. */
export class CardService {
  private hasOpenedCheckout = false;

  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
    private readonly sparkAddress: string,
  ) {}

  /** `countryCode` leaves the phone only if it is on the provider's list. */
  async fetchAvailability(countryCode: string | null): Promise<CardAvailability> {
    try {
      const { countries } = await unwrapReply(this.api.GET('/card/countries'));
      if (countryCode === null) return { status: 'unknown_country' };
      if (!countries.includes(countryCode)) return { status: 'unsupported_country', countryCode };
      const { minFiat, maxFiat } = await unwrapReply(
        this.api.GET('/card/limits', { params: { query: { country: countryCode } } }),
      );
      const limits = { minCents: decodeDollars(minFiat), maxCents: decodeDollars(maxFiat) };
      return { status: 'available', countryCode, limits };
    } catch (error) {
      if (hasApiErrorCode(error, 'provider_not_configured')) return { status: 'not_configured' };
      throw error;
    }
  }

  async fetchQuote({ countryCode, amountCents }: CardOrder): Promise<CardQuote> {
    const body = { country: countryCode, fiatAmount: encodeDollars(amountCents) };
    const { feeFiat, total } = await unwrapReply(this.api.POST('/card/quote', { body }));
    return { feeCents: decodeDollars(feeFiat), totalCents: decodeDollars(total) };
  }

  async createCheckout(order: CardOrder, idempotencyKey: string): Promise<CardCheckout> {
    const body = {
      country: order.countryCode,
      fiatAmount: encodeDollars(order.amountCents),
      sparkAddress: this.sparkAddress,
    };
    const checkout = await unwrapReply(
      this.api.POST('/card/session', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
    );
    this.hasOpenedCheckout = true;
    await this.store.writeCache(LAST_CHECKOUT_RECORD, checkout.id);
    return checkout;
  }

  async fetchPurchase(id: string): Promise<CardPurchase> {
    return decodePurchase(
      await unwrapTimedReply(this.api.GET('/card/{id}', { params: { path: { id } } })),
    );
  }

  /** The backend cancels only a purchase that the provider reports as unpaid. */
  async cancelPurchase(id: string): Promise<void> {
    await unwrapReply(this.api.POST('/card/{id}/cancel', { params: { path: { id } } }));
  }

  /** Cancels a checkout that was still open when the app last locked or was killed. */
  async cancelInterruptedCheckout(): Promise<void> {
    const id = await this.store.readCache(LAST_CHECKOUT_RECORD);
    if (!id || this.hasOpenedCheckout) return;
    await this.cancelPurchase(id);
    if (!this.hasOpenedCheckout) await this.store.writeCache(LAST_CHECKOUT_RECORD, null);
  }
}
