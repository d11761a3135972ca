import type { BalanceKind } from '../domain/money/money';

export const BALANCE_NAMES: Record<BalanceKind, string> = {
  cash: 'Digital Cash',
  bitcoin: 'Bitcoin',
};
