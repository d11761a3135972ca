import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { Spinner } from '../../components/Spinner';
import { StatusSummary } from '../../components/StatusSummary';
import { formatMoney } from '../../domain/money/formatMoney';
import { useHasExpired } from '../../hooks/useCountdown';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import type { SheetScreenProps } from '../../navigation/routes';
import { describeWalletError } from '../shared/describeWalletError';
import { SheetPage } from '../shared/SheetPage';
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
        <StatusSummary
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
          <Banner
            icon="wifi-off"
            lead="You're offline."
            message="Connect to see whether it was paid in time."
          />
        )}
      </SheetPage>
    );
  }
  return (
    <SheetPage title="Invoice">
      {invoice ? (
        <UnpaidInvoice invoice={invoice} note={note} />
      ) : (
        <CenteredContent>
          <Spinner label="Creating invoice" />
        </CenteredContent>
      )}
    </SheetPage>
  );
}
