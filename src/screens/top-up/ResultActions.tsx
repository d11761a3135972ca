import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { useResetTopUpFlow } from './useTopUpNavigation';

interface ResultActionsProps {
  /** Where Start again leads. Unset while money is on its way or has arrived. */
  restartRoute: 'CardAmount' | 'DepositSource' | undefined;
}

export function ResultActions({ restartRoute }: ResultActionsProps): ReactNode {
  const closeSheet = useCloseSheet();
  const resetFlow = useResetTopUpFlow();

  return (
    <>
      <Button label="Done" onPress={closeSheet} />
      {restartRoute && (
        <Button label="Start again" variant="outline" onPress={() => resetFlow(restartRoute)} />
      )}
    </>
  );
}
