import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useSessionState } from '../../contexts/SessionContext';

export function useHasDeletionFailed(): boolean {
  const state = useSessionState();
  return 'hasDeletionFailed' in state && state.hasDeletionFailed === true;
}

/** Deleting closes the wallet first, so a failure is reported on the locked screens. */
export function DeletionFailureBanner(): ReactNode {
  if (!useHasDeletionFailed()) return null;
  return (
    <Banner
      variant="danger"
      lead="The wallet wasn't deleted."
      message="Its keys are still on this phone. Try again."
    />
  );
}
