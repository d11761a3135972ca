import type { ChainDeposit, DepositOrder, DepositRoute } from '../../domain/top-up/chainDeposit';
import { unwrapReply, type ApiClient } from '../api/apiClient';
import { hasApiErrorCode } from '../api/apiError';
import { unwrapTimedReply } from '../api/timedReply';
import { decodeDollars, encodeDollars } from './dollarAmounts';
import { decodeDeposit } from './topUpReplies';

/** Stablecoin deposits on the backend. Failures throw `ApiError`. */
export class DepositService {
  constructor(
    private readonly api: ApiClient,
    private readonly sparkAddress: string,
  ) {}

  /** A backend without a deposit provider has no routes. */
  async fetchRoutes(): Promise<DepositRoute[]> {
    try {
      const { routes } = await unwrapReply(this.api.GET('/deposits/routes'));
      return routes.map(({ minAmount, maxAmount, ...source }) => ({
        ...source,
        limits: {
          minCents: decodeDollars(minAmount),
          maxCents: maxAmount ? decodeDollars(maxAmount) : undefined,
        },
      }));
    } catch (error) {
      if (hasApiErrorCode(error, 'provider_not_configured')) return [];
      throw error;
    }
  }

  async createDeposit(
    { amountCents, ...order }: DepositOrder,
    idempotencyKey: string,
  ): Promise<ChainDeposit> {
    const body = { ...order, amount: encodeDollars(amountCents), sparkAddress: this.sparkAddress };
    return decodeDeposit(
      await unwrapTimedReply(
        this.api.POST('/deposits', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
      ),
    );
  }

  async fetchDeposit(id: string): Promise<ChainDeposit> {
    return decodeDeposit(
      await unwrapTimedReply(this.api.GET('/deposits/{id}', { params: { path: { id } } })),
    );
  }
}
