import { useState } from 'react';

import { getOtherBalanceKind, type BalanceKind, type Money } from '../../domain/money/money';
import type { ConversionRequest } from '../../domain/payments/quote';
import { useAmountEntry, type AmountEntry } from '../../hooks/useAmountEntry';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';

export interface ConversionForm extends Pick<AmountEntry, 'display' | 'keypadProps'> {
  request: ConversionRequest;
  sourceBalance: Money | undefined;
  selectMax: () => void;
  switchDirection: () => void;
}

/** Holds the direction and amount of a conversion. The amount is in the source balance's unit. */
export function useConversionForm(initialSource: BalanceKind): ConversionForm {
  const entry = useAmountEntry({ kind: initialSource, amountMinor: 0n });
  const [isMax, setIsMax] = useState(false);
  const from = entry.amount.kind;
  const sourceBalance = useWalletSnapshot('balances')?.[from];

  return {
    request: { from, amountMinor: isMax ? 'max' : entry.amount.amountMinor },
    sourceBalance,
    display: entry.display,
    keypadProps: {
      ...entry.keypadProps,
      onKeyPress(key) {
        setIsMax(false);
        entry.keypadProps.onKeyPress(key);
      },
    },
    selectMax() {
      setIsMax(true);
      if (sourceBalance) entry.setAmount(sourceBalance);
    },
    switchDirection() {
      setIsMax(false);
      entry.setAmount({ kind: getOtherBalanceKind(from), amountMinor: 0n });
    },
  };
}
