import { usePreferences } from '../../contexts/PreferencesContext';
import { getLastAmount, type Favourite } from '../../domain/favourites/favourite';
import { formatMoney } from '../../domain/money/formatMoney';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';

/** The returned function gives `undefined` before the first payment and while balances are hidden. */
export function useLastAmountFormatter(): (favourite: Favourite) => string | undefined {
  const format = useMoneyFormat();
  const { isBalanceHidden } = usePreferences();
  return (favourite) => {
    const amount = getLastAmount(favourite);
    return amount && !isBalanceHidden ? formatMoney(amount, format) : undefined;
  };
}
