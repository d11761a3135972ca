import type { ReactNode } from 'react';

import { DetailRow } from '../../../components/DetailRow';
import { Group } from '../../../components/Group';
import {
  getCardStage,
  type CardPurchase,
  type CardStage,
} from '../../../domain/top-up/cardPurchase';
import { useClockValue } from '../../../hooks/useClockValue';
import { SheetPage } from '../../shared/SheetPage';
import { ResultActions } from '../ResultActions';
import { TopUpSummary, type TopUpSummaryProps } from '../TopUpSummary';
import { useTopUpFormat } from '../useTopUpFormat';

const CLOCK_INTERVAL_MS = 1_000;

const SUMMARIES: Record<Exclude<CardStage, 'credited'>, TopUpSummaryProps> = {
  in_provider: {
    status: 'pending',
    title: 'Checking your payment',
    message: 'Asking the card provider whether you paid.',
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

interface PurchaseStatusProps {
  purchase: CardPurchase;
  /** Banners above the summary. */
  children: ReactNode;
}

export function PurchaseStatus({ purchase, children }: PurchaseStatusProps): ReactNode {
  const { formatDollars } = useTopUpFormat();
  const stage = useClockValue((nowMs) => getCardStage(purchase, nowMs), CLOCK_INTERVAL_MS);
  const amount = formatDollars(purchase.amountCents);
  const canStartAgain = stage === 'cancelled' || stage === 'failed';
  const isPaid = purchase.status === 'processing' || purchase.status === 'credited';

  return (
    <SheetPage
      title="Card top-up"
      footer={<ResultActions restartRoute={canStartAgain ? 'CardAmount' : undefined} />}
    >
      {children}
      {stage === 'credited' ? (
        <TopUpSummary status="success" title={`Added ${amount}`} message="to Digital Cash" />
      ) : (
        <TopUpSummary {...SUMMARIES[stage]} />
      )}
      {isPaid && (
        <Group>
          {stage !== 'credited' && <DetailRow label="You get" value={amount} />}
          <DetailRow label="Provider fee" value={formatDollars(purchase.feeCents)} />
          <DetailRow label="Charged to card" value={formatDollars(purchase.totalCents)} bold />
        </Group>
      )}
    </SheetPage>
  );
}
