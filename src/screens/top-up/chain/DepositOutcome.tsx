import type { ReactNode } from 'react';

import { DetailRow } from '../../../components/DetailRow';
import { Group } from '../../../components/Group';
import type { StatusSummaryProps } from '../../../components/StatusSummary';
import type { ChainDeposit, DepositStage } from '../../../domain/top-up/chainDeposit';
import { ResultSummary } from '../../shared/ResultSummary';
import { useTopUpFormat, type TopUpFormat } from '../useTopUpFormat';

interface DepositOutcomeProps {
  deposit: ChainDeposit;
  stage: Exclude<DepositStage, 'awaiting'>;
}

function describeOutcome(
  { deposit, stage }: DepositOutcomeProps,
  { formatDollars, formatTokens }: TopUpFormat,
): StatusSummaryProps {
  const { token, chainName, creditCents, minCents } = deposit;
  switch (stage) {
    case 'detected':
      return {
        status: 'pending',
        title: `${token} detected`,
        message: `Waiting for ${chainName} to confirm it. You can close this and follow it in History.`,
      };
    case 'credited':
      return {
        status: 'success',
        title: `Added ${formatDollars(creditCents)}`,
        message: 'to Digital Cash',
      };
    case 'expired':
      return {
        status: 'neutral',
        icon: 'clock',
        title: 'Address expired',
        message: `Don't send to it any more. ${token} that you already sent is still added when it arrives.`,
      };
    case 'below_minimum':
      return {
        status: 'failed',
        title: 'Below the minimum',
        message: `Less than ${formatTokens(minCents, token)} arrived, so no money was added. Don't send more to that address.`,
      };
    case 'failed':
      return {
        status: 'failed',
        title: 'Top-up failed',
        message: `No money was added. Your ${token} goes to your refund address or, where possible, back to the sender.`,
      };
  }
}

/** A deposit whose address can no longer be paid, and so is not shown. */
export function DepositOutcome(props: DepositOutcomeProps): ReactNode {
  const format = useTopUpFormat();
  const { receivedCents, feeCents, token } = props.deposit;

  return (
    <>
      <ResultSummary {...describeOutcome(props, format)} />
      {receivedCents !== undefined && (
        <Group>
          <DetailRow label="You sent" value={format.formatTokens(receivedCents, token)} />
          {props.stage === 'credited' && (
            <DetailRow label="Fee" value={format.formatDollars(feeCents)} />
          )}
        </Group>
      )}
    </>
  );
}
