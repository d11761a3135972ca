import { Hono } from 'hono';

import { consumeFault } from '../faults';
import { decodeJson, encodeJson } from '../json';
import { getWallet } from '../ledger/ledger';
import type { Ledger } from '../ledger/ledger';
import { claimTransfers } from '../ledger/sats';
import { consolidateOutputs, listUnspentOutputs } from '../ledger/tokens';
import { runWithFaults } from '../runtime';
import type { SimulatorEnv } from '../runtime';
import { SparkFailureError, TRANSPORT_FAILURE } from './failures';
import type { SparkFailure } from './failures';
import { sparkOperations } from './operations';
import type { SparkOperation } from './operations';

const CONSOLIDATION_THRESHOLD = 50;
const REFUSAL: SparkFailure = {
  kind: 'operator',
  status: 'PERMISSION_DENIED',
  message: 'request refused by an injected fault',
};
/** Operators check a transfer's leaves before they notice that its id is a duplicate. */
const RETRY_REJECTION: SparkFailure = {
  kind: 'operator',
  status: 'FAILED_PRECONDITION',
  message: 'leaf is not available to transfer, status: TRANSFER_LOCKED',
};

interface SparkRequest {
  identityKey: string;
  params: never;
}

function executeOperation(
  ledger: Ledger,
  operation: SparkOperation,
  request: SparkRequest,
): string {
  // A request shows that the wallet is online, so its SDK has done its background work.
  const wallet = getWallet(ledger, request.identityKey);
  claimTransfers(ledger, wallet);
  if (listUnspentOutputs(wallet).length > CONSOLIDATION_THRESHOLD) {
    consolidateOutputs(ledger, wallet);
  }
  try {
    const result = sparkOperations[operation]({ ledger, wallet }, request.params);
    const scope = { walletKey: request.identityKey, operation };
    const isRetryRejected = consumeFault(ledger, 'retry_rejected', scope);
    return encodeJson(isRetryRejected ? { failure: RETRY_REJECTION } : { result });
  } catch (error) {
    if (error instanceof SparkFailureError) return encodeJson({ failure: error.failure });
    throw error;
  }
}

export const sparkRoutes = new Hono<SimulatorEnv>();

for (const operation of Object.keys(sparkOperations) as SparkOperation[]) {
  sparkRoutes.post(`/${operation}`, async (context) => {
    const request = decodeJson(await context.req.text()) as SparkRequest;
    const scope = { walletKey: request.identityKey, operation };
    const reply = await runWithFaults(context.env, scope, {
      execute: (ledger) => executeOperation(ledger, operation, request),
      refuse: () => encodeJson({ failure: REFUSAL }),
      // Reported in band, because an HTTP stack may resend a request whose connection closes.
      drop: () => encodeJson({ failure: TRANSPORT_FAILURE }),
    });
    return context.text(reply);
  });
}
