import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { DetailRow } from '../../components/DetailRow';
import { FittedAmount } from '../../components/FittedAmount';
import { Group } from '../../components/Group';
import { Keypad } from '../../components/Keypad';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { LnurlWithdrawRequest } from '../../domain/lnurl/lnurl';
import { formatMoney } from '../../domain/money/formatMoney';
import { convertMoney } from '../../domain/money/price';
import { useAmountEntry } from '../../hooks/useAmountEntry';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { describePaymentError } from '../shared/describePaymentError';
import { KeypadError } from '../shared/KeypadError';
import { MemoRow } from '../shared/MemoRow';
import { SheetPage } from '../shared/SheetPage';
import { useCurrentPrice } from '../shared/useCurrentPrice';
import type { WithdrawalState } from './useWithdrawal';

interface WithdrawFormProps {
  request: LnurlWithdrawRequest;
  state: WithdrawalState;
}

export function WithdrawForm({ request, state }: WithdrawFormProps): ReactNode {
  const { domain, description, minSats, maxSats } = request;
  const format = useMoneyFormat();
  const price = useCurrentPrice();
  const { isShort } = useBreakpoints();
  const isOffline = useIsOffline();
  const { amount, display, keypadProps } = useAmountEntry({
    kind: 'bitcoin',
    amountMinor: maxSats,
  });
  const hasRange = minSats < maxSats;
  const isInRange = amount.amountMinor >= minSats && amount.amountMinor <= maxSats;
  const formatSats = (amountMinor: bigint): string =>
    formatMoney({ kind: 'bitcoin', amountMinor }, format);
  const errorMessage = isInRange
    ? state.error && describePaymentError(state.error, format)
    : `Choose between ${formatSats(minSats)} and ${formatSats(maxSats)}.`;

  const footer = (
    <>
      {hasRange && <Keypad {...keypadProps} disabled={state.isSubmitting} />}
      <Button
        label={isInRange ? `Redeem ${formatMoney(amount, format)}` : 'Redeem'}
        disabled={!isInRange || isOffline}
        busy={state.isSubmitting}
        onPress={() => state.submitWithdrawal(amount.amountMinor)}
      />
    </>
  );

  return (
    <SheetPage title="Redeem" gap={isShort ? 'xs' : 'md'} footer={footer}>
      <CenteredContent>
        {!hasRange && <Avatar size="large" icon="gift" />}
        <FittedAmount {...display} />
        <Text variant="caption" color="textMuted" align="center">
          {price && `≈ ${formatMoney(convertMoney(amount, price), format)} `}
          into your Bitcoin
        </Text>
      </CenteredContent>
      {isOffline && <ConnectionBanner pausedActivity="Redeeming" />}
      {errorMessage ? <KeypadError message={errorMessage} /> : null}
      <Group>
        <DetailRow label="From" value={domain} />
        {description !== '' && <MemoRow memo={description} />}
      </Group>
    </SheetPage>
  );
}
