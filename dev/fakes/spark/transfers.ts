import { secp256k1 } from '@noble/curves/secp256k1';

import { ADDRESS_PREFIXES, decodeAddress } from '../../simulator/spark/address';
import type { DecodedAddress } from '../../simulator/spark/address';
import type { SparkParams } from '../../simulator/spark/operations';
import { FakeSparkError, createValidationError } from './sdkErrors';
import { callSimulator } from './session';
import type { SdkParams, SdkResult, Session } from './session';
import { buildWalletTransfer } from './transferResults';

export const LEGACY_ADDRESS_PREFIXES = { MAINNET: 'sp', REGTEST: 'sprt' };

export function parseAddress({ network }: Session, address: string): DecodedAddress {
  let decoded: DecodedAddress;
  try {
    decoded = decodeAddress(address);
  } catch (error) {
    const context = { field: 'address', value: address };
    throw new FakeSparkError(
      'SparkValidationError',
      'Failed to decode Spark address',
      context,
      error as Error,
    );
  }
  if (![ADDRESS_PREFIXES[network], LEGACY_ADDRESS_PREFIXES[network]].includes(decoded.prefix)) {
    throw createValidationError('Invalid Spark address prefix', 'address', address);
  }
  return decoded;
}

function parseReceiverKey(session: Session, address: string): string {
  const { identityKey, invoiceFields } = parseAddress(session, address);
  try {
    secp256k1.Point.fromHex(identityKey);
  } catch {
    throw createValidationError('Invalid public key', 'publicKey', identityKey);
  }
  if (!invoiceFields) return identityKey;
  const message = 'Spark address is a Spark invoice. Use fulfillSparkInvoice instead.';
  throw createValidationError(message, 'receiverSparkAddress', address);
}

export async function submitSatsTransfer(
  session: Session,
  params: SparkParams<'transfer'>,
): Promise<SdkResult<'transfer'>> {
  if (params.amountSats <= 0n) {
    throw createValidationError('Amount must be greater than 0', 'amountSats', params.amountSats);
  }
  return buildWalletTransfer(await callSimulator(session, 'transfer', params), session.identityKey);
}

export async function submitTokenTransfer(
  session: Session,
  params: SparkParams<'transferTokens'>,
): Promise<string> {
  if (params.amount <= 0n) {
    throw createValidationError(
      'Token amount must be greater than 0',
      'tokenAmount',
      params.amount,
    );
  }
  return callSimulator(session, 'transferTokens', params);
}

export async function transferSats(
  session: Session,
  { amountSats, receiverSparkAddress }: SdkParams<'transfer'>,
): Promise<SdkResult<'transfer'>> {
  if (!receiverSparkAddress) {
    throw createValidationError('Receiver Spark address cannot be empty', 'receiverSparkAddress');
  }
  const receiverKey = parseReceiverKey(session, receiverSparkAddress);
  if (!Number.isSafeInteger(amountSats)) {
    throw createValidationError('Sats amount must be less than 2^53', 'amountSats', amountSats);
  }
  return submitSatsTransfer(session, { receiverKey, amountSats: BigInt(amountSats) });
}

export async function transferTokens(
  session: Session,
  { tokenIdentifier, tokenAmount, receiverSparkAddress }: SdkParams<'transferTokens'>,
): Promise<string> {
  const receiverKey = parseReceiverKey(session, receiverSparkAddress);
  return submitTokenTransfer(session, { receiverKey, tokenIdentifier, amount: tokenAmount });
}
