/** The keys of the unlocked wallet. They are held in memory only, and dropped on lock. */
export interface WalletKeys {
  /** Derived from `identityPublicKey`, so the same phrase has the same id on every device. */
  walletId: string;
  /** The 64-byte BIP-39 seed. */
  seed: Uint8Array;
  /** The compressed Spark identity key, in hex. */
  identityPublicKey: string;
  /** The Ed25519 key that the backend knows this wallet by, in hex. */
  apiPublicKey: string;
}
