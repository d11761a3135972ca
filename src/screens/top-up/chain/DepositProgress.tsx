import type { ReactNode } from 'react';

import { StepProgress } from '../../../components/StepProgress';
import type { DepositStage } from '../../../domain/top-up/chainDeposit';

const STEP_LABELS = { awaiting: 'Awaiting', detected: 'Detected', credited: 'Credited' };

/** Renders nothing for a deposit that has expired or failed. */
export function DepositProgress({ stage }: { stage: DepositStage }): ReactNode {
  const currentIndex = Object.keys(STEP_LABELS).indexOf(stage);
  if (currentIndex === -1) return null;

  return (
    <StepProgress
      label="Top-up status"
      steps={Object.values(STEP_LABELS)}
      currentIndex={currentIndex}
    />
  );
}
