import { GRPC_STATUS_CODES } from '../../simulator/spark/failures';
import type { GrpcStatus, SparkFailure } from '../../simulator/spark/failures';
import type { SparkOperation } from '../../simulator/spark/operations';

type ErrorName =
  'SparkError' | 'SparkRequestError' | 'SparkValidationError' | 'SparkAuthenticationError';

/** Has the name, message format and members of the SDK's error classes. */
export class FakeSparkError extends Error {
  readonly originalError: Error | undefined;
  private readonly context: Record<string, unknown>;

  constructor(
    name: ErrorName,
    message: string,
    fields: Record<string, unknown> = {},
    originalError?: Error,
  ) {
    const context = { ...fields, clientEnv: 'js-spark-sdk/0.8.8 simulator' };
    const cause =
      originalError && originalError.message !== message ? `: ${originalError.message}` : '';
    const entries = Object.entries<unknown>(context).map(
      ([key, value]) => `${key}: ${String(value)}`,
    );
    super(`${message.replace(/[.!?]+$/, '')}${cause} [${entries.join(', ')}]`);
    this.name = name;
    this.context = context;
    this.originalError = originalError;
  }

  getContext(): Record<string, unknown> {
    return this.context;
  }
}

export function createValidationError(message: string, field: string, value?: unknown): Error {
  return new FakeSparkError('SparkValidationError', message, { field, value });
}

/** The gRPC method behind each operation. The others call only the provider's GraphQL API. */
const GRPC_PATHS: Partial<Record<SparkOperation, string>> = {
  initialize: '/spark_authn.SparkAuthnService/get_challenge',
  getBalance: '/spark.SparkService/query_nodes',
  getTransfer: '/spark.SparkService/query_all_transfers',
  getTransfers: '/spark.SparkService/query_all_transfers',
  payLightningInvoice: '/spark.SparkService/initiate_preimage_swap_v3',
  setPrivacyEnabled: '/spark.SparkService/update_wallet_setting',
  transfer: '/spark.SparkService/start_transfer_v2',
  transferTokens: '/spark_token.SparkTokenService/broadcast_transaction',
  queryTokenTransactionsByTxHashes: '/spark_token.SparkTokenService/query_token_transactions',
  queryTokenTransactionsWithFilters: '/spark_token.SparkTokenService/query_token_transactions',
};

function createGrpcError(path: string, status: GrpcStatus, details: string): Error {
  const fields = { name: 'ClientError', path, code: GRPC_STATUS_CODES[status], details };
  return Object.assign(new Error(`${path} ${status}: ${details}`), fields);
}

/** The SDK wraps a gRPC error differently in each method, and in some not as a request error. */
function wrapGrpcError(operation: SparkOperation, cause: Error): Error {
  function createRequestError(message: string, context: Record<string, unknown>): Error {
    return new FakeSparkError('SparkRequestError', message, context, cause);
  }
  switch (operation) {
    case 'initialize': {
      const context = { endpoint: 'authenticate', reason: cause.message };
      return new FakeSparkError(
        'SparkAuthenticationError',
        'Authentication failed',
        context,
        cause,
      );
    }
    case 'payLightningInvoice':
      return createRequestError('Failed to initiate preimage swap', {
        operation: 'initiate_preimage_swap_v3',
      });
    case 'transfer':
      return createRequestError('Failed to start transfer', { method: 'POST' });
    case 'queryTokenTransactionsByTxHashes':
    case 'queryTokenTransactionsWithFilters':
      return createRequestError('Failed to query token transactions', {
        operation: 'query_token_transactions',
      });
    case 'getTransfers': {
      const error = new Error(`Error querying all transfers: ${cause.message}`, { cause });
      return new FakeSparkError('SparkError', error.message, {}, error);
    }
    default:
      return new FakeSparkError('SparkError', cause.message, {}, cause);
  }
}

function createGraphQlError({ kind, message }: SparkFailure): Error {
  const cause =
    kind === 'transport'
      ? new TypeError(message)
      : Object.assign(new Error(`Request failed. ${JSON.stringify([{ message }])}`), {
          code: 'RequestFailed',
        });
  return new FakeSparkError(
    'SparkRequestError',
    'Failed to execute GraphQL query',
    { method: 'POST' },
    cause,
  );
}

/** Builds the error that the real SDK throws when `operation` meets `failure`. */
export function createSdkError(operation: SparkOperation, failure: SparkFailure): Error {
  if (failure.kind === 'validation') {
    return new FakeSparkError('SparkValidationError', failure.message, failure.context);
  }
  const path = GRPC_PATHS[operation];
  // The first and the last request of a Lightning send both go to the provider.
  const isProviderFailure = operation === 'payLightningInvoice' && failure.kind !== 'operator';
  if (!path || isProviderFailure) return createGraphQlError(failure);
  const status = failure.kind === 'operator' ? failure.status : 'UNAVAILABLE';
  return wrapGrpcError(operation, createGrpcError(path, status, failure.message));
}
