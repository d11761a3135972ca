import { useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { usePreferences } from '../contexts/PreferencesContext';
import type { MoneyFormat } from '../domain/money/formatMoney';
import { getNumberSeparators } from '../domain/money/locale';

/** Reading the locale is slow, so a list calls this once and passes the result to its rows. */
export function useMoneyFormat(): MoneyFormat {
  const { region } = useDependencies().device;
  const { bitcoinUnit } = usePreferences();
  return useMemo(
    () => ({ separators: getNumberSeparators(region.getLanguageTag()), bitcoinUnit }),
    [region, bitcoinUnit],
  );
}
