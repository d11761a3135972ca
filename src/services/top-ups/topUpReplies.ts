import type { TopUp } from '../../domain/history/topUp';
import type { TransactionStatus } from '../../domain/history/transaction';
import type { CardPurchase } from '../../domain/top-up/cardPurchase';
import { type ChainDeposit, formatDepositSource } from '../../domain/top-up/chainDeposit';
import type { components } from '../api/schema';
import type { TimedReply } from '../api/timedReply';
import { decodeDollars } from './dollarAmounts';

export type PurchaseResponse = components['schemas']['CardPurchaseResponse'];
export type DepositResponse = components['schemas']['DepositResponse'];
type TopUpResponse = PurchaseResponse | DepositResponse;

const TRANSACTION_STATUS_BY_TOP_UP_STATUS: Record<TopUpResponse['status'], TransactionStatus> = {
  in_provider: 'pending',
  processing: 'pending',
  awaiting: 'pending',
  detected: 'pending',
  credited: 'completed',
  failed: 'failed',
  cancelled: 'expired',
  expired: 'expired',
};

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

export function decodeTopUp(reply: TimedReply<TopUpResponse>): TopUp {
  const response = reply.data;
  const isCard = response.kind === 'card_topup';
  return {
    id: response.id,
    kind: response.kind,
    status: TRANSACTION_STATUS_BY_TOP_UP_STATUS[response.status],
    expectedCents: decodeDollars(isCard ? response.fiatAmount : response.expectedCredit),
    feeCents: decodeDollars(isCard ? response.feeFiat : response.feeAmount),
    createdAtMs: Date.parse(response.createdAt),
    source: isCard ? undefined : formatDepositSource(response),
    transferId: response.sparkTransactionId ?? undefined,
    purchase: isCard ? decodePurchase({ ...reply, data: response }) : undefined,
    deposit: isCard ? undefined : decodeDeposit({ ...reply, data: response }),
  };
}
