import type { ReactNode } from 'react';

import { DetailRow } from '../../../components/DetailRow';
import { Group } from '../../../components/Group';
import type { StatusSummaryProps } from '../../../components/StatusSummary';
import {
  getCardStage,
  type CardPurchase,
  type CardStage,
} from '../../../domain/top-up/cardPurchase';
import { useClockValue } from '../../../hooks/useClockValue';
import { ResultSummary } from '../../shared/ResultSummary';
import { useTopUpFormat } from '../useTopUpFormat';

const CLOCK_INTERVAL_MS = 1_000;

const SUMMARIES: Record<Exclude<CardStage, 'credited'>, StatusSummaryProps> = {
  in_provider: {
    status: 'pending',
    title: 'No payment yet',
    message: "If you paid, or approved it with your bank, don't pay again.",
  },
  processing: {
    status: 'pending',
    title: 'Processing',
    message: 'This usually takes a few minutes. Follow it in History.',
  },
  delayed: {
    status: 'pending',
    title: 'Still processing; check later',
    message: "It's taking longer than usual. Don't pay again: follow it in History.",
  },
  cancelled: {
    status: 'neutral',
    icon: 'slash',
    title: 'Top-up cancelled',
    message: 'The card provider reports no payment. If you did pay, the money will still arrive.',
  },
  failed: {
    status: 'failed',
    title: 'Card payment failed',
    message: 'No money was added. If your card shows a charge, contact the card provider.',
  },
};

export function PurchaseStatus({ purchase }: { purchase: CardPurchase }): ReactNode {
  const { formatDollars } = useTopUpFormat();
  const stage = useClockValue((nowMs) => getCardStage(purchase, nowMs), CLOCK_INTERVAL_MS);
  const amount = formatDollars(purchase.amountCents);
  const isPaid = purchase.status === 'processing' || purchase.status === 'credited';

  return (
    <>
      {stage === 'credited' ? (
        <ResultSummary status="success" title={`Added ${amount}`} message="to Digital Cash" />
      ) : (
        <ResultSummary {...SUMMARIES[stage]} />
      )}
      {isPaid && (
        <Group>
          {stage !== 'credited' && <DetailRow label="You get" value={amount} />}
          <DetailRow label="Provider fee" value={formatDollars(purchase.feeCents)} />
          <DetailRow label="Charged to card" value={formatDollars(purchase.totalCents)} bold />
        </Group>
      )}
    </>
  );
}
