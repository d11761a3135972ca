import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useTransaction } from '../../hooks/useWalletSnapshot';
import type { SheetScreenProps } from '../../navigation/routes';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { ResultSummary } from '../shared/ResultSummary';
import { SheetPage } from '../shared/SheetPage';
import { describeResult } from './describeResult';
import { PaymentReceipt } from './PaymentReceipt';

export function PaymentResultScreen({
  navigation,
  route,
}: SheetScreenProps<'PaymentResult'>): ReactNode {
  const { id, payeeLabel, retryParams } = route.params;
  const transaction = useTransaction(id);
  const format = useMoneyFormat();
  const closeSheet = useCloseSheet();
  const { notice, ...result } = describeResult(transaction, payeeLabel, format);
  // An expired payment can still turn up, so only a failed one is offered again.
  const canRetry = transaction?.status === 'failed' && !transaction.isRefundPending;

  const footer = (
    <>
      {canRetry ? (
        <Button label="Retry" onPress={() => navigation.replace('Confirm', retryParams)} />
      ) : (
        <Button label="Done" onPress={closeSheet} />
      )}
      <Button
        variant="outline"
        label="View details"
        disabled={!transaction}
        onPress={() => navigation.navigate('TransactionDetails', { id })}
      />
    </>
  );

  return (
    <SheetPage footer={footer}>
      <ResultSummary {...result} />
      {transaction?.status === 'completed' && <PaymentReceipt transaction={transaction} />}
      {notice && <Banner {...notice} />}
    </SheetPage>
  );
}
