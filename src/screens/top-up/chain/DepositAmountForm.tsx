import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Keypad } from '../../../components/Keypad';
import { useBreakpoints } from '../../../components/useBreakpoints';
import { formatDepositSource, type DepositRoute } from '../../../domain/top-up/chainDeposit';
import { useAmountEntry } from '../../../hooks/useAmountEntry';
import { KeypadError } from '../../shared/KeypadError';
import { SheetPage } from '../../shared/SheetPage';
import { TopUpAmount } from '../TopUpAmount';
import { useDepositOrder } from './useDepositOrder';

const ADDRESS_SUFFIX_LENGTH = 6;

interface DepositAmountFormProps {
  depositRoute: DepositRoute;
  refundAddress: string | undefined;
  onEditRefundAddress: () => void;
}

export function DepositAmountForm({
  depositRoute,
  refundAddress,
  onEditRefundAddress,
}: DepositAmountFormProps): ReactNode {
  const { isShort } = useBreakpoints();
  const entry = useAmountEntry({ kind: 'cash', amountMinor: 0n });
  const amountCents = entry.amount.amountMinor;
  const { errorMessage, canSubmit, isSubmitting, submitOrder } = useDepositOrder(depositRoute, {
    amountCents,
    refundAddress,
  });
  const refundLabel = refundAddress
    ? `Refund to …${refundAddress.slice(-ADDRESS_SUFFIX_LENGTH)}`
    : 'Add refund address';

  return (
    <SheetPage
      title={formatDepositSource(depositRoute)}
      gap={isShort ? 'xs' : 'md'}
      isBusy={isSubmitting}
      footer={
        <>
          <Keypad {...entry.keypadProps} disabled={isSubmitting} />
          <Button
            label="Continue"
            disabled={!canSubmit}
            busy={isSubmitting}
            onPress={submitOrder}
          />
        </>
      }
    >
      <TopUpAmount
        value={entry.display.value.replace('$', '')}
        unit={depositRoute.token}
        isZero={amountCents === 0n}
        limits={depositRoute.limits}
      />
      {errorMessage !== undefined && <KeypadError message={errorMessage} />}
      <ChipRow>
        <Chip
          icon="corner-up-left"
          label={refundLabel}
          disabled={isSubmitting}
          onPress={onEditRefundAddress}
        />
      </ChipRow>
    </SheetPage>
  );
}
