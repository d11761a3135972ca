import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FittedAmount } from '../../components/FittedAmount';
import { Touchable } from '../../components/Touchable';
import { UnitSwitch } from '../../components/UnitSwitch';
import { BITCOIN_UNIT_NAMES } from '../../constants/bitcoinUnitNames';
import { formatMoney } from '../../domain/money/formatMoney';
import { convertMoney } from '../../domain/money/price';
import type { AmountEntry } from '../../hooks/useAmountEntry';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useCurrentPrice } from './useCurrentPrice';
import { usePasteAmount } from './usePasteAmount';

/** The amount being typed, with a switch between dollars and bitcoin while the price is current. */
export function SwitchableAmount({ entry }: { entry: AmountEntry }): ReactNode {
  const format = useMoneyFormat();
  const price = useCurrentPrice();
  const pasteAmount = usePasteAmount(entry);
  const estimate = price && convertMoney(entry.amount, price);
  const otherUnitName =
    entry.amount.kind === 'cash' ? BITCOIN_UNIT_NAMES[format.bitcoinUnit] : 'dollars';
  return (
    <>
      <Touchable
        accessibilityHint="Hold to paste an amount"
        onLongPress={() => void pasteAmount()}
        style={styles.amount}
      >
        <FittedAmount
          {...entry.display}
          color={entry.amount.amountMinor === 0n ? 'textMuted' : 'text'}
          testID="typed-amount"
        />
      </Touchable>
      {estimate && (
        <UnitSwitch
          estimate={`≈ ${formatMoney(estimate, format)}`}
          label={`Enter in ${otherUnitName}`}
          onPress={() => entry.setAmount(estimate)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { alignSelf: 'stretch' },
});
