import type { TransactionKind } from '../../domain/history/transaction';

export const TOP_UP_STATUS_ROUTES: Partial<
  Record<TransactionKind, 'CardStatus' | 'DepositStatus'>
> = {
  card_topup: 'CardStatus',
  chain_topup: 'DepositStatus',
};
