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
import { decodeDollars, encodeDollars } from './dollarAmounts';
import { decodePurchase } from './topUpReplies';

/** Card purchases on the backend. Failures throw `ApiError`. */
export class CardService {
  constructor(
    private readonly api: ApiClient,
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

  createCheckout(order: CardOrder, idempotencyKey: string): Promise<CardCheckout> {
    const body = {
      country: order.countryCode,
      fiatAmount: encodeDollars(order.amountCents),
      sparkAddress: this.sparkAddress,
    };
    return unwrapReply(
      this.api.POST('/card/session', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
    );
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
}
