import type { ReactNode } from 'react';

import { CardPager } from '../../components/CardPager';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import type { BalanceKind } from '../../domain/money/money';
import { BalancePage } from './BalancePage';

const PAGES = [
  { label: BALANCE_NAMES.cash, content: <BalancePage kind="cash" purpose="Spending" /> },
  { label: BALANCE_NAMES.bitcoin, content: <BalancePage kind="bitcoin" purpose="Savings" /> },
] as const;

interface BalancePagerProps {
  selectedBalance: BalanceKind;
  onSelect: (balance: BalanceKind) => void;
}

export function BalancePager({ selectedBalance, onSelect }: BalancePagerProps): ReactNode {
  return (
    <CardPager
      pages={PAGES}
      selectedIndex={selectedBalance === 'cash' ? 0 : 1}
      onSelect={(index) => onSelect(index === 0 ? 'cash' : 'bitcoin')}
    />
  );
}
