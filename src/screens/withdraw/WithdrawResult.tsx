import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusSummary } from '../../components/StatusSummary';
import { formatMoney } from '../../domain/money/formatMoney';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { useIsInvoicePaid } from '../receive/useInvoice';
import { SheetPage } from '../shared/SheetPage';
import type { Withdrawal } from './useWithdrawal';

interface WithdrawResultProps {
  domain: string;
  withdrawal: Withdrawal;
}

/** Reports success only when the wallet network has the payment, whatever the service replied. */
export function WithdrawResult({ domain, withdrawal }: WithdrawResultProps): ReactNode {
  const { invoice, isAccepted } = withdrawal;
  const isPaid = useIsInvoicePaid(invoice.id);
  const closeSheet = useCloseSheet();
  const amount = formatMoney(
    { kind: 'bitcoin', amountMinor: invoice.amountSats },
    useMoneyFormat(),
  );
  const pendingMessage = isAccepted
    ? `${domain} is sending it. You can close this. It will appear in History when it arrives.`
    : `${domain} didn't confirm, but it may still send the money. If nothing arrives, use the code again.`;

  return (
    <SheetPage onBack={undefined} footer={<Button label="Done" onPress={closeSheet} />}>
      {isPaid ? (
        <StatusSummary status="success" title={`Redeemed ${amount}`} message={`from ${domain}`} />
      ) : (
        <StatusSummary status="pending" title={`Waiting for ${amount}`} message={pendingMessage} />
      )}
    </SheetPage>
  );
}
