import { playHaptic } from '../../components/haptics';
import { useToast } from '../../components/ToastProvider';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { useWalletServices } from '../../contexts/WalletServicesContext';
import { formatMoney } from '../../domain/money/formatMoney';
import type { ConversionQuote } from '../../domain/payments/quote';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';

const EXPIRED_MESSAGE = 'The conversion expired. Probably no money moved. Check History.';

/** Returns a function that reports a conversion's start and, after the sheet has closed, its result. */
export function useConversionToasts(): (transactionId: string, quote: ConversionQuote) => void {
  const { snapshot } = useWalletServices();
  const { showToast } = useToast();
  const format = useMoneyFormat();

  return (transactionId, { from, to, inMinor }) => {
    const amount = formatMoney({ kind: from, amountMinor: inMinor }, format);
    const unsubscribe = snapshot.subscribe(reportResult);

    function reportResult(): void {
      const { recentTransactions } = snapshot.getValue();
      const status = recentTransactions?.find(({ id }) => id === transactionId)?.status;
      if (status === undefined || status === 'pending') return;
      unsubscribe();
      playHaptic(status === 'completed' ? 'success' : 'failure');
      if (status === 'completed') showToast(`Converted ${amount} to ${BALANCE_NAMES[to]}`);
      else if (status === 'expired') showToast(EXPIRED_MESSAGE, 'danger');
      else showToast(`Couldn't convert ${amount}. Check History for the refund.`, 'danger');
    }

    showToast(`Converting ${amount} to ${BALANCE_NAMES[to]}`, 'neutral');
    reportResult();
  };
}
