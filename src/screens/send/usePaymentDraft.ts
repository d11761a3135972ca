import { useState } from 'react';

import type { BalanceKind, Money } from '../../domain/money/money';
import { getPreferredBalance, type Payee } from '../../domain/payments/payee';
import type { PaymentRequest } from '../../domain/payments/quote';
import { useAmountEntry, type AmountEntry } from '../../hooks/useAmountEntry';
import { usePriceTick } from '../../hooks/usePrice';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';

/** The choices of an earlier payment: a Favourite's last one, or one that failed. */
export interface PaymentPrefill {
  amount: Money;
  balance: BalanceKind;
  comment?: string;
}

export interface PaymentDraft {
  request: PaymentRequest;
  entry: AmountEntry;
  /** The balance to show until a quote names one. */
  expectedBalance: BalanceKind;
  selectBalance: (balance: BalanceKind) => void;
  /** Lasts until the next key press. */
  selectMax: (balance: BalanceKind) => void;
  setComment: (comment: string) => void;
}

/** Holds the user's choices on Confirm. */
export function usePaymentDraft(payee: Payee, prefill: PaymentPrefill | undefined): PaymentDraft {
  const preferredBalance = getPreferredBalance(payee, useWalletSnapshot('balances'));
  const price = usePriceTick();
  const entry = useAmountEntry(prefill?.amount ?? { kind: preferredBalance, amountMinor: 0n });
  const [balance, selectBalance] = useState(prefill?.balance);
  const [isMax, setIsMax] = useState(false);
  const [comment, setComment] = useState(prefill?.comment ?? '');

  function selectMax(maxBalance: BalanceKind): void {
    selectBalance(maxBalance);
    setIsMax(true);
    entry.setAmount({ kind: maxBalance, amountMinor: 0n });
  }

  const keypadProps: AmountEntry['keypadProps'] = {
    ...entry.keypadProps,
    onKeyPress: (key) => {
      setIsMax(false);
      entry.keypadProps.onKeyPress(key);
    },
  };
  const amount = payee.fixedAmount ?? (isMax ? 'max' : entry.amount);

  return {
    request: { payee, amount, balance, comment, price },
    entry: { ...entry, keypadProps },
    expectedBalance: balance ?? preferredBalance,
    selectBalance,
    selectMax,
    setComment,
  };
}
