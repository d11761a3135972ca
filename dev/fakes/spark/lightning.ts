import { createValidationError } from './sdkErrors';
import { callSimulator } from './session';
import type { SdkParams, SdkResult, Session } from './session';
import { buildReceiveRequest, buildSendRequest } from './transferResults';

const DEFAULT_EXPIRY_SEC = 30 * 24 * 60 * 60;
const MAX_MEMO_LENGTH = 639;

/** The SDK's numeric `Network` values, which appear in its error message. */
const NETWORK_NUMBERS = { MAINNET: 0, TESTNET: 1, REGTEST: 3 };

function getInvoiceNetwork(invoice: string): keyof typeof NETWORK_NUMBERS {
  if (/^lnbcrt/i.test(invoice)) return 'REGTEST';
  return /^lnbc/i.test(invoice) ? 'MAINNET' : 'TESTNET';
}

export async function createLightningInvoice(
  session: Session,
  params: SdkParams<'createLightningInvoice'>,
): Promise<SdkResult<'createLightningInvoice'>> {
  const { amountSats, memo, expirySeconds = DEFAULT_EXPIRY_SEC } = params;
  if (Number.isNaN(amountSats) || amountSats < 0) {
    throw createValidationError('Invalid amount', 'amountSats', amountSats);
  }
  if (!Number.isSafeInteger(amountSats)) {
    throw createValidationError('Sats amount must be less than 2^53', 'amountSats', amountSats);
  }
  if (expirySeconds < 0) {
    throw createValidationError('Invalid expiration time', 'expirySeconds', expirySeconds);
  }
  if (memo && memo.length > MAX_MEMO_LENGTH) {
    throw createValidationError('Invalid memo size', 'memo', memo);
  }
  const receive = await callSimulator(session, 'createLightningInvoice', {
    amountSats: BigInt(amountSats),
    memo,
    expirySec: expirySeconds,
  });
  return buildReceiveRequest(receive);
}

export async function payLightningInvoice(
  session: Session,
  params: SdkParams<'payLightningInvoice'>,
): Promise<SdkResult<'payLightningInvoice'>> {
  const invoiceNetwork = NETWORK_NUMBERS[getInvoiceNetwork(params.invoice)];
  const walletNetwork = NETWORK_NUMBERS[session.network];
  if (invoiceNetwork !== walletNetwork) {
    const message = `Invoice network: ${invoiceNetwork} does not match wallet network: ${walletNetwork}`;
    throw createValidationError(message, 'invoice', invoiceNetwork);
  }
  return buildSendRequest(await callSimulator(session, 'payLightningInvoice', params));
}
