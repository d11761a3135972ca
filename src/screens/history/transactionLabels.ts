import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../constants/theme';
import type {
  Transaction,
  TransactionKind,
  TransactionStatus,
} from '../../domain/history/transaction';

interface StatusLabel {
  text: string;
  color: ColorName;
}

export const KIND_ICONS: Record<TransactionKind, IconName> = {
  send: 'arrow-up-right',
  receive: 'arrow-down-left',
  convert: 'repeat',
  card_topup: 'credit-card',
  chain_topup: 'link',
};

const STATUS_LABELS: Record<TransactionStatus, StatusLabel> = {
  pending: { text: 'Pending', color: 'warning' },
  completed: { text: 'Completed', color: 'success' },
  failed: { text: 'Failed', color: 'danger' },
  expired: { text: 'Expired', color: 'textMuted' },
};

export function getStatusLabel({ kind, status, isRefundPending }: Transaction): StatusLabel {
  if (isRefundPending) return { text: 'Refund pending', color: 'warning' };
  // A card purchase never expires: history records a cancelled one as `expired`.
  if (kind === 'card_topup' && status === 'expired') {
    return { text: 'Cancelled', color: 'textMuted' };
  }
  return STATUS_LABELS[status];
}
