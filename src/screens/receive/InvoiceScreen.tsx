import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import { StatusSummary } from '../../components/StatusSummary';
import { sizes } from '../../constants/theme';
import { formatMoney } from '../../domain/money/formatMoney';
import { useHasExpired } from '../../hooks/useCountdown';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import type { SheetScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { describeWalletError } from '../shared/describeWalletError';
import { ResultSummary } from '../shared/ResultSummary';
import { SheetPage } from '../shared/SheetPage';
import { CodeSkeleton } from './CodeSkeleton';
import { InvoicePaidPage } from './InvoicePaidPage';
import { UnpaidInvoice } from './UnpaidInvoice';
import { useIsInvoicePaid, useNewInvoice } from './useInvoice';

export function InvoiceScreen({ route }: SheetScreenProps<'Invoice'>): ReactNode {
  const { note } = route.params;
  const amountSats = BigInt(route.params.amountSats);
  const format = useMoneyFormat();
  const { data: invoice, error, isFetching, refetch } = useNewInvoice(amountSats, note);
  const isPaid = useIsInvoicePaid(invoice?.id);
  const hasExpired = useHasExpired(invoice?.expiresAtMs);
  const isOffline = useIsOffline();
  const amountText = formatMoney({ kind: 'bitcoin', amountMinor: amountSats }, format);

  function renderCreateButton(label: string): ReactNode {
    return <Button label={label} busy={isFetching} onPress={() => void refetch()} />;
  }

  if (isPaid) return <InvoicePaidPage amountText={amountText} note={note} />;
  if (error) {
    return (
      <SheetPage title="Invoice" footer={renderCreateButton('Retry')}>
        <ResultSummary
          status="failed"
          title="No invoice created"
          message={describeWalletError(error, format)}
        />
      </SheetPage>
    );
  }
  if (hasExpired) {
    return (
      <SheetPage title="Invoice" footer={renderCreateButton('New invoice')}>
        <StatusSummary
          status="neutral"
          icon="clock"
          title="Invoice expired"
          message={`It can no longer be paid. Create a new one for ${amountText}.`}
        />
        {isOffline && (
          <ConnectionBanner message="Twofold can't tell yet whether it was paid in time." />
        )}
      </SheetPage>
    );
  }
  return (
    <SheetPage title="Invoice">
      {invoice ? (
        <UnpaidInvoice invoice={invoice} note={note} />
      ) : (
        <>
          <CodeSkeleton label="Creating invoice" />
          <Skeleton height={2 * sizes.row} radius="md" />
        </>
      )}
    </SheetPage>
  );
}
