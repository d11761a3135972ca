import { Mutex } from 'async-mutex';

import type { AppDependencies } from '../../dependencies';
import { Keystore, type KeystoreStatus, type UnlockedWallet } from '../keystore/keystore';
import { KeystoreError } from '../keystore/keystoreError';
import type { WalletSettings } from '../keystore/walletRecord';
import { createObservableStore, type Unsubscribe } from '../observableStore';
import { openWallet } from '../wallet/openWallet';
import type { WalletServices } from '../wallet/walletServices';
import { waitForForeground, watchBackgroundTime } from './backgroundTime';
import { PreferencesStore } from './preferences';

export interface UnlockedState {
  status: 'unlocked';
  services: WalletServices;
  settings: WalletSettings;
  /** The phrase of a wallet that was just created, until its backup is finished or skipped. */
  newPhrase?: string[];
}

export type SessionState =
  { status: 'loading' } | { status: KeystoreStatus; hasDeletionFailed?: boolean } | UnlockedState;

/** The wallet's life cycle on this phone. Operations run one at a time and reject as `Keystore` does. */
export class Session {
  private readonly state = createObservableStore<SessionState>({ status: 'loading' });
  private readonly mutex = new Mutex();
  private readonly keystore: Keystore;
  private stopLockTimer: Unsubscribe | undefined;

  readonly preferences: PreferencesStore;
  readonly getState = this.state.getValue;
  readonly subscribe = this.state.subscribe;

  constructor(private readonly dependencies: AppDependencies) {
    const { device, keyValueStore, config } = dependencies;
    this.keystore = new Keystore(device, keyValueStore, config.network);
    this.preferences = new PreferencesStore(keyValueStore);
  }

  async load(): Promise<void> {
    // iOS can start the app while the phone is locked, when an intact seed is unreadable.
    await waitForForeground(this.dependencies.device.appStatus);
    await this.runWhileClosed(() => this.readStores());
  }

  createWallet(): Promise<void> {
    return this.runWhileClosed(async () => {
      const { words, ...wallet } = await this.keystore.createWallet();
      await this.open(wallet, words);
    });
  }

  /** Rejects with `wallet_exists` if `words` belong to another wallet than the stored one. */
  restoreWallet(words: readonly string[]): Promise<void> {
    return this.runWhileClosed(async () => {
      const wallet =
        this.getState().status === 'locked'
          ? await this.keystore.unlockWithPhrase(words)
          : await this.keystore.restoreWallet(words);
      await this.open(wallet);
    });
  }

  replaceWallet(words: readonly string[]): Promise<void> {
    return this.runWhileClosed(async () => {
      const wallet = await this.keystore.replaceWallet(words);
      await this.preferences.load();
      await this.open(wallet);
    });
  }

  unlock(): Promise<void> {
    return this.runWhileClosed(async () => {
      try {
        await this.open(await this.keystore.unlockWithPasskey());
      } catch (error) {
        if (!(error instanceof KeystoreError && error.code === 'seed_unreadable')) throw error;
        this.state.setValue({ status: 'seed_unreadable' });
      }
    });
  }

  /** Hides the wallet synchronously. The promise settles once its services have closed. */
  lock(): Promise<void> {
    return this.close({ status: 'locked' });
  }

  /** The user must have confirmed it. A failure is reported as `hasDeletionFailed`. */
  async deleteWallet(): Promise<void> {
    try {
      await this.close({ status: 'loading' });
      this.dependencies.device.sharing.removeSharedFiles();
      await this.mutex.runExclusive(() => this.keystore.deleteWallet());
      await this.readStores();
    } catch {
      this.state.setValue({ status: await this.keystore.readStatus(), hasDeletionFailed: true });
    }
  }

  revealPhrase(): Promise<string[]> {
    return this.mutex.runExclusive(() => this.keystore.revealPhrase());
  }

  updateSettings(changes: Partial<WalletSettings>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.keystore.updateSettings(changes);
      const state = this.getState();
      if (state.status !== 'unlocked') return;
      this.state.setValue({ ...state, settings: { ...state.settings, ...changes } });
    });
  }

  discardNewPhrase(): void {
    const state = this.getState();
    if (state.status === 'unlocked') this.state.setValue({ ...state, newPhrase: undefined });
  }

  /** Skips `operation` if an earlier one, such as the first of two taps, has opened the wallet. */
  private runWhileClosed(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getState().status !== 'unlocked') await operation();
    });
  }

  private async readStores(): Promise<void> {
    const [status] = await Promise.all([this.keystore.readStatus(), this.preferences.load()]);
    this.state.setValue({ status });
  }

  private async open({ keys, settings }: UnlockedWallet, newPhrase?: string[]): Promise<void> {
    try {
      const services = await openWallet(keys, this.dependencies);
      this.state.setValue({ status: 'unlocked', services, settings, newPhrase });
    } catch (error) {
      // The seed is stored by now, so the retry is Unlock.
      this.state.setValue({ status: 'locked' });
      throw error;
    }
    this.stopLockTimer = watchBackgroundTime(this.dependencies.device.appStatus, (elapsedMs) =>
      this.lockIfTimedOut(elapsedMs),
    );
  }

  private lockIfTimedOut(elapsedMs: number): void {
    const state = this.getState();
    if (state.status === 'unlocked' && elapsedMs >= state.settings.lockTimeoutSec * 1_000) {
      void this.lock();
    }
  }

  private async close(nextState: SessionState): Promise<void> {
    const state = this.getState();
    if (state.status !== 'unlocked') return;
    this.stopLockTimer?.();
    const closing = this.mutex.runExclusive(() => state.services.close());
    this.state.setValue(nextState);
    await closing;
  }
}
