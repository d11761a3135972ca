import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { formatDayAndTime } from '../../domain/history/formatDate';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { HistoryRow } from '../history/HistoryRow';
import { useRowOptions } from '../history/useRowOptions';

export function RecentTransactions({ onSeeAll }: { onSeeAll: () => void }): ReactNode {
  const transactions = useWalletSnapshot('recentTransactions');
  const rowOptions = useRowOptions();
  const startOfTodayMs = useStartOfToday();
  if (!transactions?.length) return <HistoryPlaceholder skeletonRowCount={3} />;

  return (
    <View>
      <SectionHeader title="Recent" action={{ label: 'See all', onPress: onSeeAll }} />
      {transactions.map((transaction, index) => (
        <HistoryRow
          key={transaction.id}
          transaction={transaction}
          subtitle={formatDayAndTime(transaction.createdAt, startOfTodayMs)}
          options={rowOptions}
          hasDivider={index < transactions.length - 1}
        />
      ))}
    </View>
  );
}
