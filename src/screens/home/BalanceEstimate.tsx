import type { ReactNode } from 'react';

import { TextSpan } from '../../components/TextSpan';
import type { BalanceKind, Money } from '../../domain/money/money';
import { useBalanceEstimate } from './useBalanceEstimate';

const DESCRIPTIONS: Record<BalanceKind, string> = {
  cash: 'Tracks the US dollar',
  bitcoin: 'Moves with the market',
};

interface BalanceEstimateProps {
  kind: BalanceKind;
  balance: Money | undefined;
}

/** The content of a `Text`. Without an amount or a price, it describes the balance instead. */
export function BalanceEstimate({ kind, balance }: BalanceEstimateProps): ReactNode {
  const estimate = useBalanceEstimate(balance);
  if (!estimate) return DESCRIPTIONS[kind];

  return (
    <>
      ≈ {estimate.text}
      {estimate.isStale && <TextSpan color="warning"> · stale</TextSpan>}
    </>
  );
}
