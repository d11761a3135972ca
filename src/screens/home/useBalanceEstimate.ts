import { usePreferences } from '../../contexts/PreferencesContext';
import { formatFiat, formatMoney } from '../../domain/money/formatMoney';
import type { Money } from '../../domain/money/money';
import {
  convertCentsToFiatMinor,
  convertMoney,
  convertSatsToFiatMinor,
} from '../../domain/money/price';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePrice } from '../../hooks/usePrice';

interface Estimate {
  text: string;
  isStale: boolean;
}

/** Estimates a non-zero balance in `estimateCurrency`; Digital Cash in bitcoin when that is USD. */
export function useBalanceEstimate(balance: Money | undefined): Estimate | undefined {
  const { estimateCurrency } = usePreferences();
  const format = useMoneyFormat();
  const usdPrice = usePrice();
  const { tick, isStale } = usePrice(estimateCurrency);
  if (!balance || balance.amountMinor === 0n || !tick) return undefined;

  if (balance.kind === 'bitcoin') {
    const fiatMinor = convertSatsToFiatMinor(balance.amountMinor, tick);
    return { text: formatFiat(fiatMinor, estimateCurrency, format.separators), isStale };
  }
  if (estimateCurrency === 'USD') {
    return { text: formatMoney(convertMoney(balance, tick), format), isStale };
  }
  if (!usdPrice.tick) return undefined;
  const fiatMinor = convertCentsToFiatMinor(balance.amountMinor, usdPrice.tick, tick);
  return {
    text: formatFiat(fiatMinor, estimateCurrency, format.separators),
    isStale: isStale || usdPrice.isStale,
  };
}
