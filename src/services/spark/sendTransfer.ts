import type { Bech32mTokenIdentifier, SparkAddressFormat } from '@buildonspark/spark-sdk';

import type { Attempt } from '../../domain/payments/attempt';
import type { WalletErrorCode } from '../../domain/walletError';
import { findRefusalCode } from './sparkErrors';
import type { SparkClient } from './sparkSdk';

export type SendOutcome =
  | { status: 'accepted'; transferId: string | undefined }
  | { status: 'refused'; code: WalletErrorCode }
  | { status: 'unknown' };

function classifyFailure(error: unknown): SendOutcome {
  const code = findRefusalCode(error);
  return code ? { status: 'refused', code } : { status: 'unknown' };
}

async function payBolt11(
  client: SparkClient,
  attempt: Attempt,
  { invoice, hasAmount }: { invoice: string; hasAmount: boolean },
): Promise<SendOutcome> {
  const request = await client.payLightningInvoice({
    invoice,
    maxFeeSats: Number(attempt.maxFeeUnits),
    amountSatsToSend: hasAmount ? undefined : Number(attempt.amountUnits),
    idempotencyKey: attempt.id,
  });
  const transferId = 'typename' in request ? request.transfer?.sparkId : request.id;
  return { status: 'accepted', transferId: transferId ?? undefined };
}

async function paySparkAddress(
  client: SparkClient,
  { balance, amountUnits }: Attempt,
  receiverSparkAddress: string,
  usdbTokenIdentifier: string,
): Promise<SendOutcome> {
  if (balance === 'bitcoin') {
    const { id } = await client.transfer({ amountSats: Number(amountUnits), receiverSparkAddress });
    return { status: 'accepted', transferId: id };
  }
  const transferId = await client.transferTokens({
    tokenIdentifier: usdbTokenIdentifier as Bech32mTokenIdentifier,
    tokenAmount: amountUnits,
    receiverSparkAddress,
  });
  return { status: 'accepted', transferId };
}

/** `fulfillSparkInvoice` returns most failures, lost responses included, instead of throwing them. */
async function paySparkInvoice(
  client: SparkClient,
  attempt: Attempt,
  invoice: string,
): Promise<SendOutcome> {
  const result = await client.fulfillSparkInvoice([
    { invoice: invoice as SparkAddressFormat, amount: attempt.amountUnits },
  ]);
  if (result.invalidInvoices.length > 0) return { status: 'refused', code: 'unpayable_invoice' };
  const [failure] = [...result.satsTransactionErrors, ...result.tokenTransactionErrors];
  if (failure) return classifyFailure(failure.error);
  const transferId =
    result.satsTransactionSuccess[0]?.transferResponse.id ??
    result.tokenTransactionSuccess[0]?.txid;
  return { status: 'accepted', transferId };
}

/**
 * The only code that moves funds. It never throws. Only a Lightning send has an idempotency key,
 * so no other attempt may ever be passed here twice.
 */
export async function sendTransfer(
  client: SparkClient,
  attempt: Attempt,
  usdbTokenIdentifier: string,
): Promise<SendOutcome> {
  const { recipient } = attempt;
  try {
    switch (recipient.kind) {
      case 'bolt11':
        return await payBolt11(client, attempt, recipient);
      case 'spark_address':
        return await paySparkAddress(client, attempt, recipient.address, usdbTokenIdentifier);
      case 'spark_invoice':
        return await paySparkInvoice(client, attempt, recipient.invoice);
    }
  } catch (error) {
    return classifyFailure(error);
  }
}
