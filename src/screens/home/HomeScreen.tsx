import { useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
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
import { useHistoryTab } from './useHistoryTab';
import { useReceiptToast } from './useReceiptToast';

export function HomeScreen(props: TabScreenProps<'Home'>): ReactNode {
  const [selectedBalance, setSelectedBalance] = useState<BalanceKind>('cash');
  const refreshProps = usePullToRefresh();
  const { openFullHistory } = useHistoryTab(props);
  useReceiptToast();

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
      <AfterFirstFrame>
        <RecentTransactions onSeeAll={openFullHistory} />
      </AfterFirstFrame>
    </Screen>
  );
}
