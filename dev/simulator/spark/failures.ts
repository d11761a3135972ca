export const GRPC_STATUS_CODES = {
  ALREADY_EXISTS: 6,
  PERMISSION_DENIED: 7,
  FAILED_PRECONDITION: 9,
  UNAVAILABLE: 14,
};
export type GrpcStatus = keyof typeof GRPC_STATUS_CODES;

/** Why a Spark operation failed. The fake SDK turns each kind into the real SDK's error. */
export type SparkFailure =
  | { kind: 'validation'; message: string; context: Record<string, unknown> }
  | { kind: 'operator'; status: GrpcStatus; message: string }
  | { kind: 'provider'; message: string }
  | { kind: 'transport'; message: string };

export const TRANSPORT_FAILURE: SparkFailure = {
  kind: 'transport',
  message: 'Network request failed',
};

export class SparkFailureError extends Error {
  readonly failure: SparkFailure;

  constructor(failure: SparkFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function failValidation(message: string, context: Record<string, unknown>): never {
  throw new SparkFailureError({ kind: 'validation', message, context });
}

export function failAtOperator(status: GrpcStatus, message: string): never {
  throw new SparkFailureError({ kind: 'operator', status, message });
}
