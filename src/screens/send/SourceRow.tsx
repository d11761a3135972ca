import { useState, type ReactNode } from 'react';

import { BalanceBadge } from '../../components/BalanceBadge';
import { ChoiceMenu } from '../../components/ChoiceMenu';
import { DetailRow } from '../../components/DetailRow';
import { useBreakpoints } from '../../components/useBreakpoints';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { usePreferences } from '../../contexts/PreferencesContext';
import { formatMoney } from '../../domain/money/formatMoney';
import { BALANCE_KINDS, type BalanceKind } from '../../domain/money/money';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import type { Payment } from './usePayment';

interface SourceRowProps {
  payment: Payment;
  /** Shows what the balance holds in place of its name. */
  showsFunds?: boolean;
}

/** The paying balance, with a menu to switch it. */
export function SourceRow({ payment, showsFunds = false }: SourceRowProps): ReactNode {
  const { payee, balance, draft, isPaying } = payment;
  const balances = useWalletSnapshot('balances');
  const { isBalanceHidden } = usePreferences();
  const format = useMoneyFormat();
  const { isNarrow } = useBreakpoints();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const restriction =
    payee.destination.kind === 'bolt11'
      ? "Can't pay an invoice that has no amount"
      : "This invoice doesn't accept it";

  function formatFunds(kind: BalanceKind): string | undefined {
    return balances && !isBalanceHidden ? formatMoney(balances[kind], format) : undefined;
  }

  const options = BALANCE_KINDS.map((kind) => {
    const canPay = payee.balances.includes(kind);
    return {
      value: kind,
      label: BALANCE_NAMES[kind],
      description: canPay ? formatFunds(kind) : restriction,
      badge: <BalanceBadge kind={kind} />,
      disabled: !canPay,
    };
  });

  return (
    <>
      <DetailRow
        label="From"
        value={(showsFunds ? formatFunds(balance) : undefined) ?? BALANCE_NAMES[balance]}
        badge={!(showsFunds && isNarrow) && <BalanceBadge kind={balance} />}
        onPress={isPaying ? undefined : () => setIsMenuOpen(true)}
      />
      <ChoiceMenu
        visible={isMenuOpen}
        title="Pay from"
        options={options}
        selectedValue={balance}
        onSelect={draft.selectBalance}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
