import { bech32m } from '@scure/base';

import { decodeSparkInvoiceFields } from '../../simulator/spark/sparkInvoice';
import { createValidationError } from './sdkErrors';
import type { SdkParams, SdkResult, Session } from './session';
import {
  LEGACY_ADDRESS_PREFIXES,
  parseAddress,
  submitSatsTransfer,
  submitTokenTransfer,
} from './transfers';

const TOKEN_PREFIXES = { MAINNET: 'btkn', REGTEST: 'btknrt' } as const;

type InvoiceRequest = SdkParams<'fulfillSparkInvoice'>[number];
type FulfillResponse = SdkResult<'fulfillSparkInvoice'>;

interface Payment extends Required<InvoiceRequest> {
  receiverKey: string;
  tokenIdentifier: SdkParams<'transferTokens'>['tokenIdentifier'] | undefined;
}

/** Returns the payment that `request` asks for, or the SDK's reason for rejecting it. */
function parsePayment(session: Session, request: InvoiceRequest): Payment | string {
  const { prefix, identityKey, invoiceFields } = parseAddress(session, request.invoice);
  if (prefix === LEGACY_ADDRESS_PREFIXES[session.network]) return 'Deprecated spark invoice format';
  if (!invoiceFields) return 'Missing invoice fields';
  const fields = decodeSparkInvoiceFields(invoiceFields);
  const { rawTokenIdentifier, senderKey, expiresAtMs = Infinity, amount = request.amount } = fields;
  if (expiresAtMs <= session.now()) return 'Invoice expired';
  if (senderKey && senderKey !== session.identityKey) return 'Sender public key mismatch';
  if (fields.isTokenInvoice && !rawTokenIdentifier) {
    return 'No token identifier passed for tokens invoice';
  }
  if (!amount) return 'No amount passed for nil amount invoice';
  const tokenIdentifier =
    rawTokenIdentifier &&
    bech32m.encode(TOKEN_PREFIXES[session.network], bech32m.toWords(rawTokenIdentifier));
  return { invoice: request.invoice, amount, receiverKey: identityKey, tokenIdentifier };
}

async function submitPayment(
  session: Session,
  { invoice, amount, receiverKey, tokenIdentifier }: Payment,
  response: FulfillResponse,
): Promise<void> {
  const target = { receiverKey, sparkInvoice: invoice };
  const invoices = [invoice];
  try {
    if (tokenIdentifier) {
      const txid = await submitTokenTransfer(session, { ...target, tokenIdentifier, amount });
      response.tokenTransactionSuccess.push({ tokenIdentifier, invoices, txid });
    } else {
      const transferResponse = await submitSatsTransfer(session, { ...target, amountSats: amount });
      response.satsTransactionSuccess.push({ invoice, transferResponse });
    }
  } catch (caught) {
    const error = caught as Error;
    // The SDK throws for insufficient sats, and returns every other failure.
    if (tokenIdentifier) response.tokenTransactionErrors.push({ tokenIdentifier, invoices, error });
    else if (error.name === 'SparkValidationError') throw error;
    else response.satsTransactionErrors.push({ invoice, error });
  }
}

export async function fulfillSparkInvoice(
  session: Session,
  requests: InvoiceRequest[],
): Promise<FulfillResponse> {
  if (requests.length === 0) {
    throw createValidationError('No Spark invoices provided', 'sparkInvoices');
  }
  const response: FulfillResponse = {
    satsTransactionSuccess: [],
    satsTransactionErrors: [],
    tokenTransactionSuccess: [],
    tokenTransactionErrors: [],
    invalidInvoices: [],
  };
  const payments: Payment[] = [];
  for (const request of requests) {
    const { invoice } = request;
    const parsed = parsePayment(session, request);
    if (typeof parsed === 'string') {
      const error = createValidationError(parsed, 'invoice', invoice);
      response.invalidInvoices.push({ invoice, error });
    } else {
      payments.push(parsed);
    }
  }
  if (response.invalidInvoices.length > 0) return response;
  for (const payment of payments) await submitPayment(session, payment, response);
  return response;
}
