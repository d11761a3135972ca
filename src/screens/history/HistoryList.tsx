import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useTabCapsuleInset } from '../../components/insets';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { formatDay, formatTime } from '../../domain/history/formatDate';
import { groupByDay, type HistoryItem } from '../../domain/history/groupByDay';
import type { Transaction } from '../../domain/history/transaction';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { usePullToRefresh } from '../shared/usePullToRefresh';
import type { RowOptions } from './describeRow';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  transactions: Transaction[];
  rowOptions: RowOptions;
}

function getItemKey(item: HistoryItem): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: HistoryItem): string {
  return typeof item === 'string' ? 'day' : 'transaction';
}

/** Memoized, so that a key press in the search field does not wait for the list. */
export const HistoryList = memo(function HistoryList({
  transactions,
  rowOptions,
}: HistoryListProps): ReactNode {
  const items = useMemo(() => groupByDay(transactions), [transactions]);
  const startOfTodayMs = useStartOfToday();
  const refreshProps = usePullToRefresh();
  const paddingBottom = useTabCapsuleInset();

  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item, index }) =>
      typeof item === 'string' ? (
        <SectionHeader size="small" title={formatDay(item, startOfTodayMs)} />
      ) : (
        <HistoryRow
          transaction={item}
          subtitle={formatTime(item.createdAt)}
          options={rowOptions}
          hasDivider={typeof items[index + 1] === 'object'}
        />
      ),
    [items, rowOptions, startOfTodayMs],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // FlashList's default would keep a new row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
});
