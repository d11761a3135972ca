import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import type { Transaction } from '../../domain/history/transaction';
import { useTransaction } from '../../hooks/useWalletSnapshot';
import type { SheetScreenProps } from '../../navigation/routes';
import { SheetPage } from '../shared/SheetPage';
import { SuccessActionBanner } from '../shared/SuccessActionBanner';
import { DetailGroups } from './DetailGroups';
import { OutcomeBanner } from './OutcomeBanner';
import { PayAgainButton } from './PayAgainButton';
import { SaveFavouriteChip } from './SaveFavouriteChip';
import { TOP_UP_STATUS_ROUTES } from './topUpStatusRoutes';
import { TransactionHeading } from './TransactionHeading';

export function TransactionDetailsScreen({
  navigation,
  route,
}: SheetScreenProps<'TransactionDetails'>): ReactNode {
  const transaction = useTransaction(route.params.id);

  function renderFooter({ id, kind, status, reusableTarget }: Transaction): ReactNode {
    const statusRoute = TOP_UP_STATUS_ROUTES[kind];
    if (statusRoute) {
      const openStatus = (): void => navigation.navigate(statusRoute, { id });
      return <Button label="See top-up status" variant="outline" onPress={openStatus} />;
    }
    // A pending or expired payment can still settle, so it is never offered again.
    const isOutcomeKnown = status === 'completed' || status === 'failed';
    return reusableTarget && isOutcomeKnown && <PayAgainButton target={reusableTarget} />;
  }

  return (
    <SheetPage
      title="Details"
      layout="form"
      footer={transaction && renderFooter(transaction)}
      testID="transaction-details"
    >
      {transaction === undefined && <ListSkeleton label="Loading details" />}
      {transaction === null && (
        <EmptyState
          icon="list"
          title="No longer listed on its own"
          message="This is now part of a conversion or a top-up. Find it in History."
        />
      )}
      {transaction && (
        <>
          <TransactionHeading transaction={transaction} />
          {transaction.reusableTarget && <SaveFavouriteChip target={transaction.reusableTarget} />}
          <OutcomeBanner transaction={transaction} />
          <SuccessActionBanner transaction={transaction} />
          <DetailGroups transaction={transaction} />
        </>
      )}
    </SheetPage>
  );
}
