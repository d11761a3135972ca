import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useTabCapsuleInset } from '../../components/insets';
import { ListHeading } from '../../components/ListHeading';
import { spacing } from '../../constants/theme';
import { formatDay, formatTime } from '../../domain/history/formatDate';
import { groupByDay, type HistoryItem } from '../../domain/history/groupByDay';
import type { Transaction } from '../../domain/history/transaction';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { usePullToRefresh } from '../shared/usePullToRefresh';
import type { RowOptions } from './describeRow';
import { HistoryRow } from './HistoryRow';

/** FlashList lays out every item that it is given, so the list starts short and doubles at its end. */
const INITIAL_ROW_LIMIT = 100;
/** In viewport heights. */
const END_THRESHOLD = 5;
/** About one screen of items. By default, FlashList draws and measures two in each pass. */
const DRAW_BATCH_SIZE = 12;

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
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const items = useMemo(
    () => groupByDay(transactions.slice(0, rowLimit)),
    [transactions, rowLimit],
  );
  const startOfTodayMs = useStartOfToday();
  const refreshProps = usePullToRefresh();
  const paddingBottom = useTabCapsuleInset();

  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item, index }) =>
      typeof item === 'string' ? (
        <ListHeading title={formatDay(item, startOfTodayMs)} />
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

  function extendList(): void {
    if (rowLimit < transactions.length) setRowLimit(2 * rowLimit);
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideProps={{ initialDrawBatchSize: DRAW_BATCH_SIZE }}
      onEndReached={extendList}
      onEndReachedThreshold={END_THRESHOLD}
      // FlashList's default would keep a new row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
});
