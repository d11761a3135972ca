import type { ReactNode } from 'react';

import { StatusSummary } from '../../../components/StatusSummary';
import { formatDepositSource } from '../../../domain/top-up/chainDeposit';
import { useDepositRoutes } from '../../../hooks/useDeposit';
import type { SheetScreenProps } from '../../../navigation/routes';
import { SheetPage } from '../../shared/SheetPage';
import { DepositAmountForm } from './DepositAmountForm';

export function DepositAmountScreen({
  navigation,
  route,
}: SheetScreenProps<'DepositAmount'>): ReactNode {
  const { source, refundAddress } = route.params;
  const depositRoute = useDepositRoutes().data?.find(
    ({ token, chain }) => token === source.token && chain === source.chain,
  );

  if (!depositRoute) {
    return (
      <SheetPage title={formatDepositSource(source)}>
        <StatusSummary
          status="neutral"
          icon="link"
          title="No longer offered"
          message="Go back and choose another network."
        />
      </SheetPage>
    );
  }

  return (
    <DepositAmountForm
      depositRoute={depositRoute}
      refundAddress={refundAddress}
      onEditRefundAddress={() => navigation.navigate('RefundAddress', route.params)}
    />
  );
}
