import { useMemo } from 'react';

import { usePreferences } from '../../contexts/PreferencesContext';
import type { BalanceKind } from '../../domain/money/money';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { RowOptions } from './describeRow';
import { useFavouriteNames } from './useFavouriteNames';

export function useRowOptions(leadingBalance?: BalanceKind): RowOptions {
  const format = useMoneyFormat();
  const favouriteNames = useFavouriteNames();
  const { isBalanceHidden } = usePreferences();
  return useMemo(
    () => ({ format, favouriteNames, isBalanceHidden, leadingBalance }),
    [format, favouriteNames, isBalanceHidden, leadingBalance],
  );
}
