import { useEffect, useEffectEvent } from 'react';

import { playHaptic } from '../../components/haptics';
import { useToast } from '../../components/ToastProvider';
import { usePreferences } from '../../contexts/PreferencesContext';
import type { Transaction } from '../../domain/history/transaction';
import { getTransactionTotal } from '../../domain/history/transactionAmounts';
import { formatMoney } from '../../domain/money/formatMoney';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';

/** Announces each arriving payment once. Home stays mounted, so this covers every screen. */
export function useReceiptToast(): void {
  const latestReceipt = useWalletSnapshot('latestReceipt');
  const { isBalanceHidden } = usePreferences();
  const format = useMoneyFormat();
  const { showToast } = useToast();

  const announceReceipt = useEffectEvent((receipt: Transaction) => {
    const amount = formatMoney(getTransactionTotal(receipt), format);
    playHaptic('success');
    showToast(isBalanceHidden ? 'Received a payment' : `Received ${amount}`, 'success');
  });

  useEffect(() => {
    if (latestReceipt) announceReceipt(latestReceipt);
  }, [latestReceipt]);
}
