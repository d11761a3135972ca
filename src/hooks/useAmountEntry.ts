import { useState } from 'react';

import { formatMoneyParts, type MoneyFormat, type MoneyParts } from '../domain/money/formatMoney';
import {
  applyKey,
  convertEntryToMinor,
  convertMinorToEntry,
  formatEntry,
  type KeypadEntry,
  type KeypadKey,
} from '../domain/money/keypadEntry';
import type { BalanceKind, Money } from '../domain/money/money';
import type { AmountUnit } from '../domain/money/units';
import { useMoneyFormat } from './useMoneyFormat';

export interface AmountEntry {
  amount: Money;
  unit: AmountUnit;
  /** The amount as typed, for `FittedAmount`. */
  display: MoneyParts;
  /** For `Keypad`. */
  keypadProps: { onKeyPress: (key: KeypadKey) => void; decimalSeparator: string | undefined };
  /** Sets a whole amount, in either unit. The next digit replaces it, and Backspace edits it. */
  setAmount: (amount: Money) => void;
}

interface EntryState {
  kind: BalanceKind;
  entry: KeypadEntry;
  isPrefilled: boolean;
}

function getAmountUnit(kind: BalanceKind, format: MoneyFormat): AmountUnit {
  return kind === 'cash' ? 'usd' : format.bitcoinUnit;
}

function prefillEntry({ kind, amountMinor }: Money, format: MoneyFormat): EntryState {
  return {
    kind,
    entry: convertMinorToEntry(amountMinor, getAmountUnit(kind, format)),
    isPrefilled: true,
  };
}

/** Holds an amount that is typed on the keypad. */
export function useAmountEntry(initialAmount: Money): AmountEntry {
  const format = useMoneyFormat();
  const [{ kind, entry }, setState] = useState(() => prefillEntry(initialAmount, format));
  const unit = getAmountUnit(kind, format);
  const amount = { kind, amountMinor: convertEntryToMinor(entry, unit) };
  const digits = formatEntry(entry, format.separators);

  function handleKeyPress(key: KeypadKey): void {
    setState((state) => {
      const previousEntry = state.isPrefilled && key !== 'backspace' ? '' : state.entry;
      return { ...state, entry: applyKey(previousEntry, key, unit), isPrefilled: false };
    });
  }

  return {
    amount,
    unit,
    display: {
      value: kind === 'cash' ? `$${digits}` : digits,
      unit: formatMoneyParts(amount, format).unit,
    },
    keypadProps: {
      onKeyPress: handleKeyPress,
      decimalSeparator: unit === 'sats' ? undefined : format.separators.decimal,
    },
    setAmount: (newAmount) => setState(prefillEntry(newAmount, format)),
  };
}
