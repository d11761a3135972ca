import { Hono } from 'hono';
import type { Handler } from 'hono';

import type { OrchestraOperation } from '../faults';
import type { Ledger } from '../ledger/ledger';
import { dropConnection, runWithFaults } from '../runtime';
import type { SimulatorEnv } from '../runtime';
import { decodeAddress } from '../spark/address';
import {
  findQuote,
  getEstimate,
  getLimits,
  getStatus,
  lookUpOperations,
  postQuote,
  submitDeposit,
} from './endpoints';
import type { Endpoint, OrchestraRequest } from './endpoints';
import { buildErrorReply, catchRejection } from './errors';

const REFUSAL = buildErrorReply(403, 'forbidden', 'The request was refused by an injected fault');

/** Limits and estimates name no wallet, so only a fault without a wallet affects them. */
function identifyWallet(ledger: Ledger, request: OrchestraRequest): string | undefined {
  const { refundAddress, recipientAddress } = request.fields;
  const address = refundAddress ?? recipientAddress;
  if (typeof address !== 'string') return findQuote(ledger, request)?.walletKey;
  try {
    return decodeAddress(address).identityKey;
  } catch {
    return undefined;
  }
}

function createHandler(operation: OrchestraOperation, endpoint: Endpoint): Handler<SimulatorEnv> {
  return async (context) => {
    const { req, env } = context;
    const fields = req.method === 'POST' ? await req.json<Record<string, unknown>>() : req.query();
    const request = { path: req.path, headers: req.header(), fields };
    const scope = { operation, walletKey: identifyWallet(env.syncLedger(), request) };
    return runWithFaults<Response>(env, scope, {
      execute: (ledger) => {
        const { body, status } = catchRejection(() => endpoint(ledger, request));
        return context.json(body, status);
      },
      refuse: () => context.json(REFUSAL.body, REFUSAL.status),
      drop: dropConnection,
    });
  };
}

export const orchestraRoutes = new Hono<SimulatorEnv>()
  .get('/v1/orchestration/limits', createHandler('orchestra.limits', getLimits))
  .get('/v1/orchestration/estimate', createHandler('orchestra.estimate', getEstimate))
  .post('/v1/orchestration/quote', createHandler('orchestra.quote', postQuote))
  .post('/v1/orchestration/submit', createHandler('orchestra.submit', submitDeposit))
  .get('/v1/orchestration/status', createHandler('orchestra.status', getStatus))
  .get('/v1/explorer/operations', createHandler('orchestra.lookup', lookUpOperations));
