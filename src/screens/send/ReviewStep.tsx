import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { TextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import { useBreakpoints } from '../../components/useBreakpoints';
import { formatMoney } from '../../domain/money/formatMoney';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { MemoRow } from '../shared/MemoRow';
import { SheetPage } from '../shared/SheetPage';
import { PaymentBanner } from './PaymentBanner';
import { PaymentSummary } from './PaymentSummary';
import { SourceRow } from './SourceRow';
import type { Payment } from './usePayment';

const NO_VALUE = '–';

interface ReviewStepProps {
  payment: Payment;
  isPayDisabled?: boolean;
  /** Set if the keypad came first. */
  onBack?: () => void;
  /** Set if the amount was prefilled and can be changed. */
  onEditAmount?: () => void;
}

export function ReviewStep({
  payment,
  isPayDisabled = false,
  onBack,
  onEditAmount,
}: ReviewStepProps): ReactNode {
  const { payee, draft, favourite, amounts, isBlocked, isPaying } = payment;
  const { destination, details } = payee;
  const format = useMoneyFormat();
  const { isShort } = useBreakpoints();
  const maxCommentLength = destination.kind === 'lnurl' ? destination.request.commentAllowed : 0;
  const unquotedValue = isBlocked ? NO_VALUE : undefined;
  const total = amounts && formatMoney(amounts.total, format);
  // On a short screen the memo comes last, so that it cannot push the fee out of view.
  const memoRow = details.memo !== undefined && <MemoRow memo={details.memo} />;

  const footer = (
    <>
      <PaymentBanner payment={payment} />
      <Button
        label={total && !isBlocked ? `Pay ${total}` : 'Pay'}
        disabled={!total || isBlocked || isPayDisabled}
        busy={isPaying}
        onPress={payment.submitPayment}
      />
    </>
  );

  return (
    <SheetPage
      title="Confirm"
      layout={maxCommentLength > 0 ? 'form' : 'scroll'}
      gap="md"
      footer={footer}
      isBusy={isPaying}
      {...(onBack && { onBack })}
    >
      <PaymentSummary payment={payment} onEditAmount={onEditAmount} />
      <Group>
        <SourceRow payment={payment} />
        {!isShort && memoRow}
        <DetailRow label="Fee" value={amounts ? formatMoney(amounts.fee, format) : unquotedValue} />
        <DetailRow label="Total" value={total ?? unquotedValue} bold />
        {isShort && memoRow}
      </Group>
      {maxCommentLength > 0 && (
        <TextField
          label="Message to the payee"
          labelHidden
          placeholder="Add a message"
          icon="message-circle"
          value={draft.request.comment}
          maxLength={maxCommentLength}
          readOnly={isPaying}
          returnKeyType="done"
          onChangeText={draft.setComment}
        />
      )}
      {favourite.toggleProps && (
        <ToggleRow
          icon="star"
          label="Save as Favourite"
          disabled={isPaying}
          {...favourite.toggleProps}
        />
      )}
    </SheetPage>
  );
}
