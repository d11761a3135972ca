import type { Transfer } from '../../domain/history/transfer';
import { divideRoundingUp } from '../../domain/money/division';
import { MSAT_PER_SAT } from '../../domain/money/units';
import { summarizeBolt11 } from '../../domain/payment-input/bolt11Summary';
import { hashSparkInvoice } from '../../domain/payments/payee';
import { sanitizeText } from '../../domain/text/sanitizeText';
import type { LightningReceiveRequest, LightningSendRequest, SparkResult } from './sparkSdk';

type SdkTransfer = SparkResult<'transfer'>;

const RETURNED_STATUSES: SdkTransfer['status'][] = [
  'TRANSFER_STATUS_EXPIRED',
  'TRANSFER_STATUS_RETURNED',
];

/** From here on the sender cannot take the funds back, whether or not the receiver is online. */
const IRREVERSIBLE_STATUSES: SdkTransfer['status'][] = [
  'TRANSFER_STATUS_SENDER_KEY_TWEAKED',
  'TRANSFER_STATUS_RECEIVER_KEY_TWEAKED',
  'TRANSFER_STATUS_RECEIVER_KEY_TWEAK_LOCKED',
  'TRANSFER_STATUS_RECEIVER_KEY_TWEAK_APPLIED',
  'TRANSFER_STATUS_RECEIVER_REFUND_SIGNED',
  'TRANSFER_STATUS_COMPLETED',
];

/** The transfer's own status decides in any other case, and alone proves that funds are back. */
const SEND_REQUEST_STATUSES: Partial<
  Record<`${LightningSendRequest['status']}`, Transfer['status']>
> = {
  LIGHTNING_PAYMENT_SUCCEEDED: 'completed',
  PREIMAGE_PROVIDED: 'completed',
  TRANSFER_COMPLETED: 'completed',
  LIGHTNING_PAYMENT_FAILED: 'refunding',
  USER_TRANSFER_VALIDATION_FAILED: 'refunding',
  PENDING_USER_SWAP_RETURN: 'refunding',
  USER_SWAP_RETURN_FAILED: 'refunding',
  USER_SWAP_RETURNED: 'refunding',
};

function getSendRequest({ userRequest }: SdkTransfer): LightningSendRequest | undefined {
  return userRequest?.typename === 'LightningSendRequest'
    ? (userRequest as LightningSendRequest)
    : undefined;
}

function getReceiveRequest({ userRequest }: SdkTransfer): LightningReceiveRequest | undefined {
  return userRequest?.typename === 'LightningReceiveRequest'
    ? (userRequest as LightningReceiveRequest)
    : undefined;
}

function getFeeSats({ fee }: LightningSendRequest): bigint {
  const unit: `${typeof fee.originalUnit}` = fee.originalUnit;
  return divideRoundingUp(BigInt(fee.originalValue), unit === 'MILLISATOSHI' ? MSAT_PER_SAT : 1n);
}

type Description = Omit<Transfer, 'id' | 'balance' | 'method' | 'createdAtMs' | 'updatedAtMs'>;

function describeSend(transfer: SdkTransfer, known: Transfer | undefined): Description {
  const request = getSendRequest(transfer);
  const description = {
    direction: 'outgoing',
    status: IRREVERSIBLE_STATUSES.includes(transfer.status) ? 'completed' : 'pending',
    totalUnits: BigInt(transfer.totalValue),
    feeUnits: 0n,
  } as const;
  if (!request) {
    const paymentHash = transfer.sparkInvoice && hashSparkInvoice(transfer.sparkInvoice);
    return { ...description, receiverPublicKey: transfer.receiverIdentityPublicKey, paymentHash };
  }
  const { paymentHash, memo } = known?.paymentHash
    ? known
    : summarizeBolt11(request.encodedInvoice);
  return {
    ...description,
    status: SEND_REQUEST_STATUSES[request.status] ?? description.status,
    feeUnits: getFeeSats(request),
    paymentHash,
    memo,
    // The provider's JSON has null where the SDK's types have undefined.
    preimage: request.paymentPreimage ?? undefined,
  };
}

function describeReceipt(transfer: SdkTransfer, identityPublicKey: string): Description {
  // A transfer can have several receivers, each with an amount and a status of its own.
  const share = transfer.receivers?.find(
    (receiver) => receiver.identityPublicKey === identityPublicKey,
  );
  const isClaimed =
    transfer.status === 'TRANSFER_STATUS_COMPLETED' ||
    share?.status === 'TRANSFER_RECEIVER_STATUS_COMPLETED';
  const invoice = getReceiveRequest(transfer)?.invoice;
  return {
    direction: transfer.senderIdentityPublicKey === identityPublicKey ? 'internal' : 'incoming',
    status: isClaimed ? 'completed' : 'pending',
    totalUnits: BigInt(share?.amountSats ?? transfer.totalValue),
    feeUnits: 0n,
    paymentHash: invoice?.paymentHash,
    memo: sanitizeText(invoice?.memo ?? '') || undefined,
  };
}

export function convertSatsTransfer(
  transfer: SdkTransfer,
  identityPublicKey: string,
  known: Transfer | undefined,
): Transfer {
  const description =
    transfer.transferDirection === 'OUTGOING'
      ? describeSend(transfer, known)
      : describeReceipt(transfer, identityPublicKey);
  const createdAtMs = transfer.createdTime?.getTime() ?? 0;
  return {
    id: transfer.id,
    balance: 'bitcoin',
    method: transfer.type === 'PREIMAGE_SWAP' ? 'lightning' : 'spark',
    createdAtMs,
    updatedAtMs: transfer.updatedTime?.getTime() ?? createdAtMs,
    ...description,
    status: RETURNED_STATUSES.includes(transfer.status) ? 'failed' : description.status,
  };
}
