import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListHeading } from '../../components/ListHeading';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { TOP_UP_STATUS_ROUTES } from '../history/topUpStatusRoutes';
import { TransactionRows } from '../shared/TransactionRows';

export function PendingTopUps(): ReactNode {
  const topUps = useWalletSnapshot('transactions')?.filter(
    ({ kind, status }) => status === 'pending' && kind in TOP_UP_STATUS_ROUTES,
  );
  if (!topUps?.length) return null;

  return (
    <View role="group" aria-label="In progress">
      <ListHeading title="In progress" />
      <TransactionRows transactions={topUps} />
    </View>
  );
}
