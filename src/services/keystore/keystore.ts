import type { Network } from '../../domain/network';
import type { DeviceServices } from '../device/deviceServices';
import type { KeyValueStore } from '../storage/keyValueStore';
import { RecordStore, removeAllRecords } from '../storage/recordStore';
import { deriveWalletKeys } from './keyDerivation';
import { KeystoreError, WalletExistsError } from './keystoreError';
import {
  deriveSeedMaterial,
  encodePhrase,
  generatePhrase,
  type SeedMaterial,
} from './seedMaterial';
import type { WalletKeys } from './walletKeys';
import { WALLET_ID_RECORD, type WalletRecord, type WalletSettings } from './walletRecord';
import { WalletRecordStore } from './walletRecordStore';

const DEFAULT_LOCK_TIMEOUT_SEC = 300;

export type KeystoreStatus = 'no_wallet' | 'locked' | 'seed_unreadable';

export interface UnlockedWallet {
  keys: WalletKeys;
  settings: WalletSettings;
}

/**
 * Decides when the seed may be read, written or erased. Every refusal is a `KeystoreError`.
 * Callers must not overlap calls.
 */
export class Keystore {
  private readonly secureRecords: WalletRecordStore;
  private readonly deviceRecords: RecordStore;

  constructor(
    private readonly device: Pick<DeviceServices, 'secureStorage' | 'authentication'>,
    private readonly keyValueStore: KeyValueStore,
    private readonly network: Network,
  ) {
    this.secureRecords = new WalletRecordStore(device.secureStorage);
    this.deviceRecords = new RecordStore(keyValueStore, 'device');
  }

  /** Never rejects, and reports `no_wallet` only if both stores confirm it. */
  async readStatus(): Promise<KeystoreStatus> {
    const stored = await this.secureRecords.read();
    if (stored.status === 'valid') return 'locked';
    const walletId = await this.deviceRecords.read(WALLET_ID_RECORD).catch(() => undefined);
    const isEmpty = stored.status === 'missing' && walletId?.status === 'missing';
    return isEmpty ? 'no_wallet' : 'seed_unreadable';
  }

  async createWallet(): Promise<UnlockedWallet & { words: string[] }> {
    if ((await this.readStatus()) !== 'no_wallet') throw new KeystoreError('wallet_exists');
    await this.authenticate('Protect your new wallet');
    const words = generatePhrase();
    return { ...(await this.saveWallet(await deriveSeedMaterial(words), false)), words };
  }

  /** Saves the wallet of `words`. Throws `wallet_exists` if another one is or may be stored. */
  async restoreWallet(words: readonly string[]): Promise<UnlockedWallet> {
    const isEmpty = (await this.readStatus()) === 'no_wallet';
    const material = await deriveSeedMaterial(words);
    if (!isEmpty) await this.assertSameWallet(material);
    await this.authenticate('Protect your wallet');
    return this.saveWallet(material, true);
  }

  /** Erases the stored wallet in favour of that of `words`. The user must have confirmed it. */
  async replaceWallet(words: readonly string[]): Promise<UnlockedWallet> {
    await this.authenticate('Replace the wallet on this phone');
    const wallet = await this.saveWallet(await deriveSeedMaterial(words), true);
    await removeAllRecords(this.keyValueStore);
    await this.saveWalletId(wallet.keys.walletId);
    return wallet;
  }

  async unlockWithPasskey(): Promise<UnlockedWallet> {
    await this.authenticate('Unlock Twofold');
    const record = await this.secureRecords.readValid();
    const { seed } = await this.secureRecords.decrypt(record);
    // An iOS reinstall keeps the seed and loses the id.
    await this.saveWalletId(record.id);
    return buildUnlockedWallet(record, seed);
  }

  /** The phrase proves ownership, so no prompt is shown. Another phrase throws `wallet_exists`. */
  async unlockWithPhrase(words: readonly string[]): Promise<UnlockedWallet> {
    const record = await this.secureRecords.readValid();
    const material = await deriveSeedMaterial(words);
    await this.assertSameWallet(material);
    return buildUnlockedWallet(record, material.seed);
  }

  async revealPhrase(): Promise<string[]> {
    await this.authenticate('Show your recovery phrase');
    return encodePhrase(await this.secureRecords.decrypt(await this.secureRecords.readValid()));
  }

  updateSettings(changes: Partial<WalletSettings>): Promise<void> {
    return this.secureRecords.update(changes);
  }

  /** The seed goes last, so that an interrupted deletion leaves a wallet that still opens. */
  async deleteWallet(): Promise<void> {
    await removeAllRecords(this.keyValueStore);
    await this.secureRecords.remove();
  }

  private async authenticate(promptMessage: string): Promise<void> {
    const result = await this.device.authentication.authenticate(promptMessage);
    if (result !== 'success') throw new KeystoreError(result);
  }

  private async assertSameWallet({ seed }: SeedMaterial): Promise<void> {
    const stored = await this.secureRecords.read();
    const record = stored.status === 'valid' ? stored.value : undefined;
    const storedId = record?.id ?? (await this.deviceRecords.readCache(WALLET_ID_RECORD));
    const { walletId } = deriveWalletKeys(seed, this.network);
    if (walletId !== storedId) throw new WalletExistsError(record?.backedUp === false);
  }

  private async saveWallet(material: SeedMaterial, backedUp: boolean): Promise<UnlockedWallet> {
    const keys = deriveWalletKeys(material.seed, this.network);
    const settings = { backedUp, lockTimeoutSec: DEFAULT_LOCK_TIMEOUT_SEC };
    const fields = {
      ...settings,
      id: keys.walletId,
      network: this.network,
      createdAt: new Date().toISOString(),
      identityPublicKey: keys.identityPublicKey,
      apiPublicKey: keys.apiPublicKey,
    };
    await this.secureRecords.write(fields, material);
    await this.saveWalletId(keys.walletId);
    return { keys, settings };
  }

  /** A full disk must not keep the user from their money, and the next unlock writes it again. */
  private async saveWalletId(walletId: string): Promise<void> {
    await this.deviceRecords.write(WALLET_ID_RECORD, walletId).catch(() => undefined);
  }
}

function buildUnlockedWallet(record: WalletRecord, seed: Uint8Array): UnlockedWallet {
  const { id, identityPublicKey, apiPublicKey, backedUp, lockTimeoutSec } = record;
  return {
    keys: { walletId: id, seed, identityPublicKey, apiPublicKey },
    settings: { backedUp, lockTimeoutSec },
  };
}
