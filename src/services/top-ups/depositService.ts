import type { ChainDeposit, DepositOrder, DepositRoute } from '../../domain/top-up/chainDeposit';
import { unwrapReply, type ApiClient } from '../api/apiClient';
import { hasApiErrorCode } from '../api/apiError';
import type { components } from '../api/schema';
import { decodeDollars, encodeDollars } from './dollarAmounts';

function convertDeposit(reply: components['schemas']['DepositResponse']): ChainDeposit {
  return {
    id: reply.id,
    status: reply.status,
    token: reply.token,
    chain: reply.chain,
    chainName: reply.chainName,
    address: reply.depositAddress,
    expectedCents: decodeDollars(reply.expectedAmount),
    minCents: decodeDollars(reply.minAmount),
    receivedCents: reply.receivedAmount ? decodeDollars(reply.receivedAmount) : undefined,
    creditCents: decodeDollars(reply.creditedAmount ?? reply.expectedCredit),
    feeCents: decodeDollars(reply.feeAmount),
    expiresAtMs: Date.parse(reply.expiresAt),
  };
}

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
    return convertDeposit(
      await unwrapReply(
        this.api.POST('/deposits', { body, headers: { 'Idempotency-Key': idempotencyKey } }),
      ),
    );
  }

  async fetchDeposit(id: string): Promise<ChainDeposit> {
    return convertDeposit(
      await unwrapReply(this.api.GET('/deposits/{id}', { params: { path: { id } } })),
    );
  }
}
