import type { CardPurchase } from '../../domain/top-up/cardPurchase';
import type { ChainDeposit } from '../../domain/top-up/chainDeposit';
import type { components } from '../api/schema';
import type { TimedReply } from '../api/timedReply';
import { decodeDollars } from './dollarAmounts';

export type PurchaseResponse = components['schemas']['CardPurchaseResponse'];
export type DepositResponse = components['schemas']['DepositResponse'];

export function decodePurchase({
  data,
  convertToDeviceTimeMs,
}: TimedReply<PurchaseResponse>): CardPurchase {
  return {
    status: data.status,
    amountCents: decodeDollars(data.creditedAmount ?? data.fiatAmount),
    feeCents: decodeDollars(data.feeFiat),
    totalCents: decodeDollars(data.total),
    statusChangedAtMs: convertToDeviceTimeMs(data.updatedAt),
  };
}

export function decodeDeposit({
  data,
  convertToDeviceTimeMs,
}: TimedReply<DepositResponse>): ChainDeposit {
  return {
    id: data.id,
    status: data.status,
    token: data.token,
    chain: data.chain,
    chainName: data.chainName,
    address: data.depositAddress,
    expectedCents: decodeDollars(data.expectedAmount),
    minCents: decodeDollars(data.minAmount),
    receivedCents: data.receivedAmount ? decodeDollars(data.receivedAmount) : undefined,
    creditCents: decodeDollars(data.creditedAmount ?? data.expectedCredit),
    feeCents: decodeDollars(data.feeAmount),
    expiresAtMs: convertToDeviceTimeMs(data.expiresAt),
  };
}
