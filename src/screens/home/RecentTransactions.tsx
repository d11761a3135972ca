import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { TransactionRows } from '../shared/TransactionRows';

export function RecentTransactions({ onSeeAll }: { onSeeAll: () => void }): ReactNode {
  const transactions = useWalletSnapshot('recentTransactions');
  if (!transactions?.length) return <HistoryPlaceholder skeletonRowCount={3} />;

  return (
    <View>
      <SectionHeader title="Recent" action={{ label: 'See all', onPress: onSeeAll }} />
      <TransactionRows transactions={transactions} />
    </View>
  );
}
