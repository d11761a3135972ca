import { code as findCurrency } from 'currency-codes';
import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/ChoiceRow';
import { Group } from '../../components/Group';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { BITCOIN_UNIT_NAMES } from '../../constants/bitcoinUnitNames';
import { sizes } from '../../constants/theme';
import { usePreferences, useUpdatePreferences } from '../../contexts/PreferencesContext';
import { formatMoney } from '../../domain/money/formatMoney';
import type { Money } from '../../domain/money/money';
import type { BitcoinUnit } from '../../domain/money/units';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePriceCurrencies } from '../../hooks/usePriceCurrencies';
import { RetryBanner } from '../shared/RetryBanner';
import { SheetPage } from '../shared/SheetPage';

const BITCOIN_UNITS: BitcoinUnit[] = ['sats', 'btc'];
const EXAMPLE_AMOUNT: Money = { kind: 'bitcoin', amountMinor: 21_000n };

export function CurrencyScreen(): ReactNode {
  const { bitcoinUnit, estimateCurrency } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const format = useMoneyFormat();
  const { data: pricedCurrencies = [], isPending, isLoadingError, refetch } = usePriceCurrencies();
  // The selection stays listed while offline, and if the backend stops pricing it.
  const currencies = [...new Set(['USD', ...pricedCurrencies, estimateCurrency])];

  return (
    <SheetPage title="Currency">
      <Group title="Show Bitcoin in" role="radiogroup">
        {BITCOIN_UNITS.map((unit) => (
          <ChoiceRow
            key={unit}
            label={BITCOIN_UNIT_NAMES[unit]}
            description={`Like ${formatMoney(EXAMPLE_AMOUNT, { ...format, bitcoinUnit: unit })}`}
            selected={unit === bitcoinUnit}
            onPress={() => updatePreferences({ bitcoinUnit: unit })}
          />
        ))}
      </Group>
      <Group title="Show estimates in" role="radiogroup">
        {currencies.map((currency) => (
          <ChoiceRow
            key={currency}
            label={currency}
            description={findCurrency(currency)?.currency}
            selected={currency === estimateCurrency}
            onPress={() => updatePreferences({ estimateCurrency: currency })}
          />
        ))}
      </Group>
      {isPending && <Skeleton height={2 * sizes.row} radius="md" label="Loading currencies" />}
      {isLoadingError && (
        <RetryBanner
          message="Can't load more currencies. Check your connection."
          onRetry={() => void refetch()}
        />
      )}
      <Text variant="caption" color="textMuted">
        1 BTC is 100 million sats. Digital Cash stays in US dollars, with the estimate under it.
      </Text>
    </SheetPage>
  );
}
