import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { formatDayAndTime } from '../../domain/history/formatDate';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { HistoryRow } from '../history/HistoryRow';
import { TOP_UP_STATUS_ROUTES } from '../history/topUpStatusRoutes';
import { useRowOptions } from '../history/useRowOptions';

export function PendingTopUps(): ReactNode {
  const rowOptions = useRowOptions();
  const startOfTodayMs = useStartOfToday();
  const topUps = useWalletSnapshot('transactions')?.filter(
    ({ kind, status }) => status === 'pending' && kind in TOP_UP_STATUS_ROUTES,
  );
  if (!topUps?.length) return null;

  return (
    <View role="group" aria-label="In progress">
      <SectionHeader title="In progress" size="small" />
      {topUps.map((topUp, index) => (
        <HistoryRow
          key={topUp.id}
          transaction={topUp}
          subtitle={formatDayAndTime(topUp.createdAt, startOfTodayMs)}
          options={rowOptions}
          hasDivider={index < topUps.length - 1}
        />
      ))}
    </View>
  );
}
