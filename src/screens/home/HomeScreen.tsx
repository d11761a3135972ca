import { useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { Screen } from '../../components/Screen';
import type { BalanceKind } from '../../domain/money/money';
import type { TabScreenProps } from '../../navigation/routes';
import { FavouritesRow } from '../favourites/FavouritesRow';
import { usePullToRefresh } from '../shared/usePullToRefresh';
import { BalancePager } from './BalancePager';
import { DamagedRecordsNotice } from './DamagedRecordsNotice';
import { HomeActions } from './HomeActions';
import { HomeHeader } from './HomeHeader';
import { HomeNotices } from './HomeNotices';
import { RecentTransactions } from './RecentTransactions';
import { useReceiptToast } from './useReceiptToast';

export function HomeScreen({ navigation, route }: TabScreenProps<'Home'>): ReactNode {
  const [selectedBalance, setSelectedBalance] = useState<BalanceKind>('cash');
  const refreshProps = usePullToRefresh();
  useReceiptToast();

  /** A route without a key mounts anew, so History drops its filters and scroll position. */
  function openFullHistory(): void {
    navigation.reset({ index: 1, routes: [route, { name: 'History' }] });
  }

  return (
    <Screen
      hasTabCapsule
      gap="md"
      refreshControl={<RefreshControl {...refreshProps} />}
      testID="home"
    >
      <HomeHeader />
      <HomeNotices />
      <BalancePager selectedBalance={selectedBalance} onSelect={setSelectedBalance} />
      <HomeActions selectedBalance={selectedBalance} />
      <DamagedRecordsNotice />
      <FavouritesRow />
      <RecentTransactions onSeeAll={openFullHistory} />
    </Screen>
  );
}
