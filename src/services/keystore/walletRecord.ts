import * as v from 'valibot';

import type { RecordDefinition } from '../storage/recordFormat';

const walletRecordSchema = v.object({
  id: v.string(),
  network: v.picklist(['mainnet', 'regtest']),
  createdAt: v.string(),
  backedUp: v.boolean(),
  lockTimeoutSec: v.number(),
  identityPublicKey: v.string(),
  apiPublicKey: v.string(),
  /** Names the secure storage item that holds the key of `encryptedSeed`. */
  passkeyCredentialId: v.string(),
  encryptedSeed: v.string(),
});

/** One secure storage item, so that replacing a wallet is a single write. */
export type WalletRecord = v.InferOutput<typeof walletRecordSchema>;

export type WalletSettings = Pick<WalletRecord, 'backedUp' | 'lockTimeoutSec'>;

export function parseWalletRecord(data: unknown): WalletRecord {
  return v.parse(walletRecordSchema, data);
}

/**
 * A copy of the wallet's id outside secure storage. Android reads an invalidated secure item as
 * null, and only this record tells that case from a first launch.
 */
export const WALLET_ID_RECORD: RecordDefinition<string> = {
  name: 'walletId',
  parse: v.parser(v.string()),
};
