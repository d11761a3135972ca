import { object, string } from 'yup';

import { ORCHESTRA_API_KEY } from '../constants';
import { consumeFault } from '../faults';
import type { Ledger } from '../ledger/ledger';
import { OrchestraError, catchRejection } from './errors';
import { openOrder } from './orders';
import { SWAP_ROUTES } from './pricing';
import { createQuote, estimateSchema, estimateSwap, quoteSchema } from './quotes';
import type { QuoteRecord, Reply } from './records';
import {
  serializeEstimate,
  serializeOrder,
  serializeQuote,
  serializeRedactedOrder,
  serializeRoute,
} from './serializers';

const submitSchema = object({ quoteId: string().required(), sparkTxHash: string().required() });

export interface OrchestraRequest {
  path: string;
  /** Header names are in lower case. */
  headers: Record<string, string | undefined>;
  /** The query of a GET, or the JSON body of a POST. */
  fields: Record<string, unknown>;
}

export type Endpoint = (ledger: Ledger, request: OrchestraRequest) => Reply;

export function findQuote(ledger: Ledger, { fields }: OrchestraRequest): QuoteRecord | undefined {
  return ledger.quotesByReference.get(String(fields.quoteId ?? fields.id ?? fields.q));
}

function requireApiKey({ headers }: OrchestraRequest): void {
  if (headers.authorization !== `Bearer ${ORCHESTRA_API_KEY}`) {
    throw new OrchestraError(401, 'unauthorized', 'The API key is missing or invalid');
  }
}

/** Stores the first reply to each idempotency key. As in Orchestra, a rejection is replayed too. */
function replayOrExecute(ledger: Ledger, request: OrchestraRequest, execute: () => object): Reply {
  requireApiKey(request);
  const idempotencyKey = request.headers['x-idempotency-key'];
  if (!idempotencyKey) {
    throw new OrchestraError(400, 'missing_idempotency_key', 'X-Idempotency-Key is required');
  }
  const storageKey = `${request.path}:${idempotencyKey}`;
  const requestBody = JSON.stringify(request.fields);
  const reply = ledger.orchestraReplies.get(storageKey) ?? {
    ...catchRejection(() => ({ status: 200, body: execute() })),
    requestBody,
  };
  if (reply.requestBody !== requestBody) {
    const message = `X-Idempotency-Key=${idempotencyKey} was used with another body`;
    throw new OrchestraError(409, 'idempotency_conflict', message);
  }
  ledger.orchestraReplies.set(storageKey, reply);
  return reply;
}

export function getLimits(_ledger: Ledger, { fields }: OrchestraRequest): Reply {
  const routes = SWAP_ROUTES.filter((route) =>
    Object.entries(route).every(([name, value]) => !(name in fields) || fields[name] === value),
  );
  return { status: 200, body: { routes: routes.map(serializeRoute) } };
}

export function getEstimate(ledger: Ledger, { fields }: OrchestraRequest): Reply {
  const estimate = estimateSwap(estimateSchema.validateSync(fields), ledger.priceCents);
  return { status: 200, body: serializeEstimate(estimate) };
}

export function postQuote(ledger: Ledger, request: OrchestraRequest): Reply {
  return replayOrExecute(ledger, request, () =>
    serializeQuote(createQuote(ledger, quoteSchema.validateSync(request.fields))),
  );
}

export function submitDeposit(ledger: Ledger, request: OrchestraRequest): Reply {
  return replayOrExecute(ledger, request, () => {
    const { quoteId, sparkTxHash } = submitSchema.validateSync(request.fields);
    const quote = findQuote(ledger, request);
    if (!quote) throw new OrchestraError(404, 'not_found', `quoteId=${quoteId} does not exist`);
    const deposit = quote.deposits.find(({ transactionId }) => transactionId === sparkTxHash);
    if (!deposit) {
      const message = `sparkTxHash=${sparkTxHash} does not fund quoteId=${quoteId}`;
      throw new OrchestraError(400, 'invalid_tx_hash', message);
    }
    const { id: orderId, status, readToken } = openOrder(ledger, quote, deposit);
    return { orderId, status, readToken };
  });
}

export function getStatus(ledger: Ledger, request: OrchestraRequest): Reply {
  requireApiKey(request);
  const readToken = request.headers['x-read-token'];
  if (!readToken) throw new OrchestraError(403, 'read_token_required', 'X-Read-Token is required');
  const quote = findQuote(ledger, request);
  if (quote && readToken !== quote.readToken && readToken !== quote.order?.readToken) {
    throw new OrchestraError(403, 'invalid_read_token', 'X-Read-Token is for another order');
  }
  if (!quote?.order) throw new OrchestraError(404, 'not_found', 'The order does not exist');
  return { status: 200, body: { order: serializeOrder(quote, quote.order), stages: [] } };
}

export function lookUpOperations(ledger: Ledger, request: OrchestraRequest): Reply {
  const quote = findQuote(ledger, request);
  if (consumeFault(ledger, 'lookup_unavailable', { walletKey: quote?.walletKey })) {
    throw new OrchestraError(503, 'service_unavailable', 'The explorer is unavailable');
  }
  if (!quote?.order) throw new OrchestraError(404, 'not_found', 'Operation not found');
  const operations = [{ operation: serializeRedactedOrder(quote, quote.order) }];
  return { status: 200, body: { operations } };
}
