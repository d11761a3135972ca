import { AMOUNT_MASK } from '../../components/FittedAmount';
import { joinLabels } from '../../components/joinLabels';
import type { ListRowProps } from '../../components/ListRow';
import type { Transaction } from '../../domain/history/transaction';
import { getChargedFee, isVoid } from '../../domain/history/transactionAmounts';
import { getTransactionTitle, type FavouriteNames } from '../../domain/history/transactionTitle';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import type { BalanceKind } from '../../domain/money/money';
import { describeRowAmounts, formatSignedAmount } from './describeAmount';
import { getStatusLabel, KIND_ICONS } from './transactionLabels';

/** What all rows of one list have in common. */
export interface RowOptions {
  format: MoneyFormat;
  favouriteNames: FavouriteNames;
  isBalanceHidden: boolean;
  /** The balance that the list is filtered by. */
  leadingBalance?: BalanceKind;
}

type RowContent = Omit<ListRowProps, 'onPress'>;

/** A failed debit has a fee only when its refund left that much out. */
function describeRetainedFee(transaction: Transaction, format: MoneyFormat): string | undefined {
  const fee = getChargedFee(transaction);
  const isRefunded = isVoid(transaction) && !transaction.isRefundPending;
  return isRefunded && fee.amountMinor > 0n ? `fee ${formatMoney(fee, format)}` : undefined;
}

export function describeRow(
  transaction: Transaction,
  subtitle: string,
  { format, favouriteNames, isBalanceHidden, leadingBalance }: RowOptions,
): RowContent {
  const title = getTransactionTitle(transaction, favouriteNames);
  const status = transaction.status === 'completed' ? undefined : getStatusLabel(transaction);
  const content = {
    title,
    subtitle,
    icon: KIND_ICONS[transaction.kind],
    status: status?.text,
    statusColor: status?.color,
  };
  if (isBalanceHidden) {
    const label = joinLabels(title, 'Amount hidden', status?.text, subtitle);
    return { ...content, amount: AMOUNT_MASK, 'aria-label': label };
  }
  const [amount, otherAmount] = describeRowAmounts(transaction, leadingBalance);
  const detail = otherAmount
    ? formatSignedAmount(otherAmount, format)
    : describeRetainedFee(transaction, format);
  return {
    ...content,
    amount: formatSignedAmount(amount, format),
    amountVariant: amount.variant,
    status: detail ? joinLabels(status?.text, detail) : status?.text,
  };
}
