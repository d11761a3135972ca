import type { AuthenticationResult } from '../device/deviceServices';

export type KeystoreErrorCode =
  Exclude<AuthenticationResult, 'success'> | 'seed_unreadable' | 'wallet_exists';

/** Carries only a code and no cause, so that key material cannot reach a log through it. */
export class KeystoreError extends Error {
  override readonly name = 'KeystoreError';

  constructor(readonly code: KeystoreErrorCode) {
    super(`Keystore operation failed with code=${code}`);
  }
}

/** Restoring would erase another wallet. `isBackupMissing` is true if it was never backed up. */
export class WalletExistsError extends KeystoreError {
  constructor(readonly isBackupMissing: boolean) {
    super('wallet_exists');
  }
}
