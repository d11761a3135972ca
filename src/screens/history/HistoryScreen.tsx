import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PageBody } from '../../components/PageBody';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { filterHistory, type HistoryFilter } from '../../domain/history/filterHistory';
import { prepareSearch } from '../../domain/history/searchHistory';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { ExportButton } from './ExportButton';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { RestoreProgress } from './RestoreProgress';
import { useListKey } from './useListKey';
import { useRowOptions } from './useRowOptions';

const NO_FILTER: HistoryFilter = { query: '' };
const MAX_QUERY_LENGTH = 200;

export function HistoryScreen(): ReactNode {
  const transactions = useWalletSnapshot('transactions');
  const [filter, setFilter] = useState(NO_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { balance, kind } = filter;
  const query = useDeferredValue(filter.query);
  const rowOptions = useRowOptions(balance);
  const { favouriteNames } = rowOptions;
  const { separators } = rowOptions.format;
  const matches = useMemo(
    () =>
      filterHistory(transactions ?? [], { balance, kind, query }, { separators, favouriteNames }),
    [transactions, balance, kind, query, separators, favouriteNames],
  );
  const listKey = useListKey(JSON.stringify([balance, kind, query]), matches);
  const updateFilter = useCallback(
    (changes: Partial<HistoryFilter>) => setFilter((previous) => ({ ...previous, ...changes })),
    [],
  );

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    updateFilter({ query: '' });
  }

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? 'x' : 'search'}
        label={isSearchOpen ? 'Close search' : 'Search'}
        onPress={toggleSearch}
      />
      <ExportButton transactions={matches} />
    </>
  );

  return (
    <Screen title="History" layout="fill" actions={actions} testID="history">
      <View style={styles.controls}>
        {isSearchOpen && (
          <TextField
            label="Search history"
            labelHidden
            icon="search"
            size="small"
            placeholder="Name, note or amount"
            value={filter.query}
            onChangeText={(text) => updateFilter({ query: text })}
            onFocus={() => prepareSearch(matches, favouriteNames)}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        )}
        <HistoryFilters balance={balance} kind={kind} onChange={updateFilter} />
        <RestoreProgress />
      </View>
      {matches.length > 0 ? (
        <HistoryList key={listKey} transactions={matches} rowOptions={rowOptions} />
      ) : (
        <PageBody hasTabCapsule>
          {transactions?.length ? (
            <EmptyState
              icon="search"
              title="No matches"
              message="Try another word, amount or filter."
              action={{ label: 'Show everything', onPress: () => setFilter(NO_FILTER) }}
            />
          ) : (
            <HistoryPlaceholder skeletonRowCount={6} />
          )}
        </PageBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
