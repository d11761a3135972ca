import { createFakeSecureStorage } from '../dev/fakes/device/fakeSecureStorage';
import type { SimulatorControl } from '../dev/simulator/controlClient';
import { encodeAddress } from '../dev/simulator/spark/address';
import { convertMinorToUnits, roundUnitsDown } from '../src/domain/money/networkUnits';
import { Keystore } from '../src/services/keystore/keystore';
import { generatePhrase } from '../src/services/keystore/seedMaterial';
import type { WalletKeys } from '../src/services/keystore/walletKeys';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

export interface Funds {
  cashCents?: bigint;
  sats?: bigint;
}

export interface TestWalletOptions extends Funds {
  /** The default is a new random phrase. */
  phrase?: string;
  backedUp?: boolean;
}

/** The contents of a device's secure storage and AsyncStorage. */
export interface DeviceStorage {
  secureItems: Map<string, string>;
  records: Map<string, string>;
}

export interface TestWallet {
  phrase: string;
  sparkAddress: string;
  keys: WalletKeys;
  /** What the keystore wrote for this wallet. */
  storage: DeviceStorage;
  addFunds: (funds: Funds) => Promise<void>;
  /** Reads the simulator's ledger, with Digital Cash rounded down as the app shows it. */
  getBalances: () => Promise<Required<Funds>>;
}

export function createEmptyStorage(): DeviceStorage {
  return { secureItems: new Map(), records: new Map() };
}

/** Stores a wallet with the app's own keystore, and funds it on the simulator. */
export async function createTestWallet(
  simulator: SimulatorControl,
  { phrase = generatePhrase().join(' '), backedUp = true, ...funds }: TestWalletOptions = {},
): Promise<TestWallet> {
  const storage = createEmptyStorage();
  const device = {
    secureStorage: createFakeSecureStorage(createMemoryKeyValueStore(storage.secureItems)),
    authentication: { authenticate: async () => 'success' as const },
  };
  const keystore = new Keystore(device, createMemoryKeyValueStore(storage.records), 'regtest');
  const { keys } = await keystore.restoreWallet(phrase.split(' '));
  await keystore.updateSettings({ backedUp });

  const wallet = encodeAddress(keys.identityPublicKey);
  const addFunds = ({ cashCents = 0n, sats }: Funds) =>
    simulator.fundWallet({ wallet, sats, usdbBaseUnits: convertMinorToUnits('cash', cashCents) });
  const getBalances = async () => {
    const { sats, usdbBaseUnits } = await simulator.getBalances({ wallet });
    return { cashCents: roundUnitsDown('cash', usdbBaseUnits), sats };
  };
  await addFunds(funds);
  return { phrase, sparkAddress: wallet, keys, storage, addFunds, getBalances };
}
