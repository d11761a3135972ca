import type {
  LightningReceiveRequest,
  LightningSendRequest,
} from '../../../src/services/spark/sparkSdk';
import type {
  LightningReceiveRecord,
  LightningSendRecord,
  TransferRecord,
} from '../../simulator/ledger/records';
import type { SdkResult } from './session';

// The SDK's enums are values of its module, which the fake does not load: hence the assertions.
type CurrencyAmount = LightningSendRequest['fee'];

const NETWORK = 'REGTEST' as LightningSendRequest['network'];

function buildCurrencyAmount(value: bigint, unit: 'SATOSHI' | 'MILLISATOSHI'): CurrencyAmount {
  return { originalValue: Number(value), originalUnit: unit as CurrencyAmount['originalUnit'] };
}

function buildProviderTransfer(
  sparkId: string,
  amountSats: bigint,
  userRequestId: string,
): LightningSendRequest['transfer'] {
  const totalAmount = buildCurrencyAmount(amountSats, 'SATOSHI');
  return { sparkId, totalAmount, userRequestId } as LightningSendRequest['transfer'];
}

export function buildSendRequest(send: LightningSendRecord): LightningSendRequest {
  return {
    typename: 'LightningSendRequest',
    id: send.id,
    createdAt: new Date(send.createdAtMs).toISOString(),
    updatedAt: new Date(send.updatedAtMs).toISOString(),
    network: NETWORK,
    encodedInvoice: send.encodedInvoice,
    fee: buildCurrencyAmount(send.feeSats * 1_000n, 'MILLISATOSHI'),
    // The SDK sends the caller's key to the operators only. The provider sees the transfer id.
    idempotencyKey: send.transferId,
    status: send.status as LightningSendRequest['status'],
    transfer: buildProviderTransfer(send.transferId, send.amountSats + send.feeSats, send.id),
    paymentPreimage: send.preimage,
  };
}

export function buildReceiveRequest(receive: LightningReceiveRecord): LightningReceiveRequest {
  const { id, payment } = receive;
  const createdAt = new Date(receive.createdAtMs).toISOString();
  return {
    typename: 'LightningReceiveRequest',
    id,
    createdAt,
    updatedAt: payment ? new Date(payment.paidAtMs).toISOString() : createdAt,
    network: NETWORK,
    invoice: {
      encodedInvoice: receive.encodedInvoice,
      bitcoinNetwork: NETWORK,
      paymentHash: receive.paymentHash,
      amount: buildCurrencyAmount(receive.amountMsat, 'MILLISATOSHI'),
      createdAt,
      expiresAt: new Date(receive.expiresAtMs).toISOString(),
      memo: receive.memo,
    },
    status: receive.status as LightningReceiveRequest['status'],
    transfer: payment && buildProviderTransfer(payment.transferId, payment.amountSats, id),
    paymentPreimage: payment?.preimage,
  };
}

export function buildWalletTransfer(
  transfer: TransferRecord,
  identityKey: string,
): SdkResult<'transfer'> {
  const { lightningSend, lightningReceive } = transfer;
  return {
    id: transfer.id,
    senderIdentityPublicKey: transfer.senderKey,
    receiverIdentityPublicKey: transfer.receiverKey,
    status: `TRANSFER_STATUS_${transfer.status}`,
    totalValue: Number(transfer.amountSats),
    // Operators report the Unix epoch for a transfer that does not expire.
    expiryTime: new Date(transfer.expiresAtMs ?? 0),
    leaves: [],
    createdTime: new Date(transfer.createdAtMs),
    updatedTime: new Date(transfer.updatedAtMs),
    type: transfer.type,
    transferDirection: transfer.receiverKey === identityKey ? 'INCOMING' : 'OUTGOING',
    userRequest: lightningSend
      ? buildSendRequest(lightningSend)
      : lightningReceive && buildReceiveRequest(lightningReceive),
    sparkInvoice: transfer.sparkInvoice,
  };
}
