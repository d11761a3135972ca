import { useWalletSettings } from '../../contexts/SessionContext';
import { isInFlight } from '../../domain/history/transactionAmounts';
import { BALANCE_KINDS } from '../../domain/money/money';
import { useLightningAddress } from '../../hooks/useLightningAddress';
import { useIsOffline, useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import type { DeletionRisk } from '../unlock/DeleteConfirmation';

/** Returns what deleting the wallet now could cost, most severe first. */
export function useDeletionRisks(): DeletionRisk[] {
  const { backedUp } = useWalletSettings();
  const balances = useWalletSnapshot('balances');
  const recentTransactions = useWalletSnapshot('recentTransactions');
  const transactions = useWalletSnapshot('transactions') ?? recentTransactions;
  const { data: address } = useLightningAddress();
  const isOffline = useIsOffline();
  const holdsMoney = balances && BALANCE_KINDS.some((kind) => balances[kind].amountMinor > 0n);

  const risks: DeletionRisk[] = [];
  if (!backedUp) risks.push('not_backed_up');
  if (holdsMoney) risks.push('holds_money');
  // Offline, a stored balance of zero may predate a receipt.
  else if (!balances || isOffline) risks.push('may_hold_money');
  if (transactions?.some(isInFlight)) risks.push('pending_payment');
  if (address) risks.push('has_address');
  return risks;
}
