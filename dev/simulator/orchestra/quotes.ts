import { number, object, string } from 'yup';
import type { InferType } from 'yup';

import { getInvoiceSats, resolveInvoice } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import { generateHex, generateKeyPair, generateUuid } from '../ledger/random';
import type { InvoiceRecord } from '../ledger/records';
import { decodeAddress, encodeAddress } from '../spark/address';
import { OrchestraError } from './errors';
import {
  SWAP_ROUTES,
  findLimitViolation,
  getAmountMode,
  getPriceCents,
  priceSwap,
} from './pricing';
import type { QuoteRecord } from './records';

const QUOTE_LIFETIME_MS = 120_000;

export const estimateSchema = object({
  sourceChain: string().required(),
  sourceAsset: string().required(),
  destinationChain: string().required(),
  destinationAsset: string().required(),
  amount: string().strict().required().matches(/^\d+$/),
  amountMode: string().oneOf(['exact_in', 'exact_out']),
});

export const quoteSchema = estimateSchema.shape({
  recipientAddress: string().required(),
  refundAddress: string(),
  slippageBps: number().integer().min(10).max(10_000),
});

type QuoteRequest = InferType<typeof quoteSchema>;

export function estimateSwap(
  request: InferType<typeof estimateSchema>,
  priceCents: bigint,
): Pick<QuoteRecord, 'route' | 'amounts'> {
  const { amount, amountMode = 'exact_in' } = request;
  const route = SWAP_ROUTES.find(
    (candidate) =>
      candidate.sourceChain === request.sourceChain &&
      candidate.sourceAsset === request.sourceAsset &&
      candidate.destinationChain === request.destinationChain &&
      candidate.destinationAsset === request.destinationAsset,
  );
  if (!route) throw new OrchestraError(400, 'unsupported_route', 'The route is not supported');
  if (amountMode !== getAmountMode(route)) {
    const message = `amountMode=${amountMode} is not supported on this route`;
    throw new OrchestraError(400, 'unsupported_amount_mode', message);
  }
  const amounts = priceSwap(route, BigInt(amount), priceCents);
  const violation = findLimitViolation(route, amounts);
  if (violation) throw new OrchestraError(400, violation, `amount=${amount} is outside the limits`);
  return { route, amounts };
}

function parseAddress<Result>(address: string, parse: (address: string) => Result): Result {
  try {
    return parse(address);
  } catch {
    throw new OrchestraError(400, 'invalid_address', `address=${address} is invalid for its chain`);
  }
}

function parseRecipientInvoice(ledger: Ledger, request: QuoteRequest): InvoiceRecord {
  const invoice = parseAddress(request.recipientAddress, (text) => resolveInvoice(ledger, text));
  if (getInvoiceSats(invoice) !== BigInt(request.amount)) {
    const message = `exact_out requires an invoice that encodes amount=${request.amount}`;
    throw new OrchestraError(400, 'invalid_request', message);
  }
  if (invoice.expiresAtMs <= ledger.nowMs) {
    throw new OrchestraError(400, 'invalid_request', 'recipientAddress is an expired invoice');
  }
  return invoice;
}

export function createQuote(ledger: Ledger, request: QuoteRequest): QuoteRecord {
  const { recipientAddress, refundAddress } = request;
  const isLightning = request.destinationChain === 'lightning';
  const walletAddress = isLightning ? refundAddress : recipientAddress;
  if (!walletAddress) {
    throw new OrchestraError(400, 'invalid_request', 'refundAddress is required for exact_out');
  }
  const walletKey = parseAddress(walletAddress, decodeAddress).identityKey;
  const depositKey = generateKeyPair(ledger).identityKey;
  const quote: QuoteRecord = {
    ...estimateSwap(request, getPriceCents(ledger, walletKey)),
    id: `q_${generateUuid(ledger)}`,
    readToken: generateHex(ledger),
    depositAddress: encodeAddress(depositKey),
    recipientAddress,
    walletKey,
    refundKey: refundAddress ? parseAddress(refundAddress, decodeAddress).identityKey : undefined,
    invoice: isLightning ? parseRecipientInvoice(ledger, request) : undefined,
    expiresAtMs: ledger.nowMs + QUOTE_LIFETIME_MS,
    deposits: [],
  };
  ledger.quotesByDepositKey.set(depositKey, quote);
  ledger.quotesByReference.set(quote.id, quote);
  return quote;
}
