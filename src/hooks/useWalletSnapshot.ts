import { useMemo, useSyncExternalStore } from 'react';

import { useIsConnected } from '../contexts/DependenciesContext';
import { useWalletServices } from '../contexts/WalletServicesContext';
import type { Transaction } from '../domain/history/transaction';
import type { WalletSnapshot } from '../services/wallet/walletState';

/** Renders only when the result of `select` changes, so `select` must not build a new object. */
export function useWalletSelector<Value>(select: (snapshot: WalletSnapshot) => Value): Value {
  const { snapshot } = useWalletServices();
  return useSyncExternalStore(snapshot.subscribe, () => select(snapshot.getValue()));
}

/** Subscribes to one field of the wallet's state, and renders only when that field changes. */
export function useWalletSnapshot<Field extends keyof WalletSnapshot>(
  field: Field,
): WalletSnapshot[Field] {
  return useWalletSelector((snapshot) => snapshot[field]);
}

/** Follows one transaction. It is `undefined` while history loads, and `null` if there is none. */
export function useTransaction(id: string): Transaction | null | undefined {
  const transactions = useWalletSnapshot('transactions');
  const recentTransactions = useWalletSnapshot('recentTransactions');
  return useMemo(() => {
    const transaction = (transactions ?? recentTransactions)?.find((row) => row.id === id);
    return transaction ?? (transactions ? null : undefined);
  }, [id, transactions, recentTransactions]);
}

/** True without a connection, and also when the phone is online but the wallet network is not. */
export function useIsOffline(): boolean {
  const isConnected = useIsConnected();
  const isNetworkReachable = useWalletSnapshot('isNetworkReachable');
  return !isConnected || !isNetworkReachable;
}
