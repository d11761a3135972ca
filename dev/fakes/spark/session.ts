import type { SparkWallet } from '@buildonspark/spark-sdk';

import type { SimulatorConnection } from '../../simulator/controlClient';
import { decodeJson, encodeJson } from '../../simulator/json';
import type { SparkNetwork } from '../../simulator/spark/address';
import { TRANSPORT_FAILURE } from '../../simulator/spark/failures';
import type { SparkFailure } from '../../simulator/spark/failures';
import type { SparkOperation, SparkParams, SparkResult } from '../../simulator/spark/operations';
import type { KeyPair } from '../../simulator/spark/sparkInvoice';
import { createSdkError } from './sdkErrors';

type SdkMethod<Name extends keyof SparkWallet> = Extract<
  SparkWallet[Name],
  (...args: never[]) => unknown
>;
export type SdkParams<Name extends keyof SparkWallet> = Parameters<SdkMethod<Name>>[0];
export type SdkResult<Name extends keyof SparkWallet> = Awaited<ReturnType<SdkMethod<Name>>>;

export interface Session extends SimulatorConnection, KeyPair {
  network: SparkNetwork;
  /** The device's clock, in Unix milliseconds. */
  now: () => number;
}

/** Runs one operation on the simulator, which receives only the public identity key. */
export async function callSimulator<Name extends SparkOperation>(
  { fetch, simulatorUrl, identityKey }: Session,
  operation: Name,
  params?: SparkParams<Name>,
): Promise<SparkResult<Name>> {
  let response: Response;
  let text: string;
  try {
    const body = encodeJson({ identityKey, params });
    response = await fetch(`${simulatorUrl}/spark/${operation}`, { method: 'POST', body });
    text = await response.text();
  } catch {
    throw createSdkError(operation, TRANSPORT_FAILURE);
  }
  if (!response.ok) throw createSdkError(operation, { kind: 'provider', message: text });
  const reply = decodeJson(text) as { result: SparkResult<Name>; failure?: SparkFailure };
  if (reply.failure) throw createSdkError(operation, reply.failure);
  return reply.result;
}
