import { v4 as generateUuid } from 'uuid';

import type { SecureStorage } from '../device/deviceServices';
import { decodeRecord, encodeRecord, type StoredRecord } from '../storage/recordFormat';
import { KeystoreError } from './keystoreError';
import { decryptSeed, encryptSeed, generateEncryptionKey, type SeedMaterial } from './seedMaterial';
import { parseWalletRecord, type WalletRecord, type WalletSettings } from './walletRecord';

const WALLET_ITEM_KEY = 'wallet';

type WalletFields = Omit<WalletRecord, 'passkeyCredentialId' | 'encryptedSeed'>;

/** The two secure storage items: the wallet record and its encryption key. Shows no prompt. */
export class WalletRecordStore {
  constructor(private readonly secureStorage: SecureStorage) {}

  /** A failed read counts as damaged, never as missing, because a seed may still be there. */
  async read(): Promise<StoredRecord<WalletRecord>> {
    try {
      return decodeRecord(await this.secureStorage.getItem(WALLET_ITEM_KEY), parseWalletRecord);
    } catch {
      return { status: 'damaged' };
    }
  }

  async readValid(): Promise<WalletRecord> {
    const stored = await this.read();
    if (stored.status !== 'valid') throw new KeystoreError('seed_unreadable');
    return stored.value;
  }

  async decrypt({ encryptedSeed, passkeyCredentialId }: WalletRecord): Promise<SeedMaterial> {
    try {
      const encryptionKey = await this.secureStorage.getItem(passkeyCredentialId);
      return decryptSeed(encryptedSeed, encryptionKey ?? '');
    } catch {
      throw new KeystoreError('seed_unreadable');
    }
  }

  /** The previous wallet's key is kept until the new seed has been read back. */
  async write(fields: WalletFields, material: SeedMaterial): Promise<void> {
    const previous = await this.read();
    const encryptionKey = generateEncryptionKey();
    const passkeyCredentialId = `passkey.${generateUuid()}`;
    const encryptedSeed = encryptSeed(material, encryptionKey);
    await this.secureStorage.setItem(passkeyCredentialId, encryptionKey);
    try {
      await this.writeRecord({ ...fields, passkeyCredentialId, encryptedSeed });
      // With the new key, so that a record left over from the previous wallet fails too.
      await this.decrypt({ ...(await this.readValid()), passkeyCredentialId });
    } catch (error) {
      await this.rollBack(previous);
      await this.secureStorage.removeItem(passkeyCredentialId);
      throw error;
    }
    await this.removeKey(previous);
  }

  async update(changes: Partial<WalletSettings>): Promise<void> {
    await this.writeRecord({ ...(await this.readValid()), ...changes });
  }

  async remove(): Promise<void> {
    const stored = await this.read();
    await this.secureStorage.removeItem(WALLET_ITEM_KEY);
    await this.removeKey(stored);
  }

  private writeRecord(record: WalletRecord): Promise<void> {
    return this.secureStorage.setItem(WALLET_ITEM_KEY, encodeRecord(record));
  }

  private rollBack(previous: StoredRecord<WalletRecord>): Promise<void> {
    return previous.status === 'valid'
      ? this.writeRecord(previous.value)
      : this.secureStorage.removeItem(WALLET_ITEM_KEY);
  }

  private async removeKey(stored: StoredRecord<WalletRecord>): Promise<void> {
    if (stored.status !== 'valid') return;
    await this.secureStorage.removeItem(stored.value.passkeyCredentialId);
  }
}
