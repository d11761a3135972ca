import { boolean, number, object, string, type InferType } from 'yup';

import type { RecordDefinition } from '../storage/recordFormat';

const walletRecordSchema = object({
  id: string().required(),
  network: string().oneOf(['mainnet', 'regtest']).required(),
  createdAt: string().required(),
  backedUp: boolean().required(),
  lockTimeoutSec: number().min(0).required(),
  identityPublicKey: string().required(),
  apiPublicKey: string().required(),
  /** Names the secure storage item that holds the key of `encryptedSeed`. */
  passkeyCredentialId: string().required(),
  encryptedSeed: string().required(),
});

/** One secure storage item, so that replacing a wallet is a single write. */
export type WalletRecord = InferType<typeof walletRecordSchema>;

export type WalletSettings = Pick<WalletRecord, 'backedUp' | 'lockTimeoutSec'>;

export function parseWalletRecord(data: unknown): WalletRecord {
  return walletRecordSchema.validateSync(data);
}

/**
 * A copy of the wallet's id outside secure storage. Android reads an invalidated secure item as
 * null, and only this record tells that case from a first launch.
 */
export const WALLET_ID_RECORD: RecordDefinition<string> = {
  name: 'walletId',
  parse: (data) => string().required().validateSync(data),
};
