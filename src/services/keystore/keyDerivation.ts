import { ed25519 } from '@noble/curves/ed25519';
import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { hex } from '@scure/base';
import { HDKey } from '@scure/bip32';

import type { Network } from '../../domain/network';
import type { WalletKeys } from './walletKeys';

/** Other Spark wallets use these accounts, so a recovery phrase restores there too. */
export const SPARK_ACCOUNT_NUMBERS: Record<Network, number> = { mainnet: 1, regtest: 0 };

const WALLET_ID_BYTES = 16;

/** Derives the Ed25519 key that signs requests to the backend. */
export function deriveApiPrivateKey(seed: Uint8Array): Uint8Array {
  return hkdf(sha256, seed, undefined, 'twofold-api-auth-v1', 32);
}

/** Curve arithmetic is slow on Hermes, so the result is stored and unlock never calls this. */
export function deriveWalletKeys(seed: Uint8Array, network: Network): WalletKeys {
  const identityPath = `m/8797555'/${SPARK_ACCOUNT_NUMBERS[network]}'/0'`;
  // `publicKey` is declared nullable, but a key derived from a seed always has one.
  const identityKey = HDKey.fromMasterSeed(seed).derive(identityPath).publicKey as Uint8Array;
  return {
    walletId: hex.encode(sha256(identityKey).slice(0, WALLET_ID_BYTES)),
    seed,
    identityPublicKey: hex.encode(identityKey),
    apiPublicKey: hex.encode(ed25519.getPublicKey(deriveApiPrivateKey(seed))),
  };
}
