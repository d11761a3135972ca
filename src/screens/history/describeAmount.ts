import type { ListRowProps } from '../../components/ListRow';
import type { Transaction } from '../../domain/history/transaction';
import {
  getCrossBalanceRefund,
  getTransactionTotal,
  isDebit,
  isVoid,
} from '../../domain/history/transactionAmounts';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import type { BalanceKind, Money } from '../../domain/money/money';

export interface SignedAmount {
  /** Empty for an amount that has not moved. */
  sign: '+' | '-' | '';
  money: Money;
  variant: NonNullable<ListRowProps['amountVariant']>;
}

export function describeAmount(transaction: Transaction): SignedAmount {
  const money = getTransactionTotal(transaction);
  if (isVoid(transaction) && !getCrossBalanceRefund(transaction)) {
    return { sign: '', money, variant: 'void' };
  }
  if (isDebit(transaction)) return { sign: '-', money, variant: 'default' };
  if (transaction.status === 'pending') return { sign: '', money, variant: 'default' };
  return { sign: '+', money, variant: 'credit' };
}

/** A row that changed both balances has two amounts, and the one in `leadingBalance` comes first. */
export function describeRowAmounts(
  transaction: Transaction,
  leadingBalance: BalanceKind | undefined,
): [SignedAmount, SignedAmount?] {
  const { kind, status, output } = transaction;
  const amount = describeAmount(transaction);
  const isConverted = kind === 'convert' && status === 'completed';
  const money = isConverted ? output : getCrossBalanceRefund(transaction);
  if (!money) return [amount];
  const credit: SignedAmount = { sign: '+', money, variant: 'credit' };
  return money.kind === leadingBalance ? [credit, amount] : [amount, credit];
}

export function formatSignedAmount({ sign, money }: SignedAmount, format: MoneyFormat): string {
  return sign + formatMoney(money, format);
}
