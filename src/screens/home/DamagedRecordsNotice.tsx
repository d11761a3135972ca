import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useDamagedRecordsNotice } from '../../hooks/useDamagedRecordsNotice';

export function DamagedRecordsNotice(): ReactNode {
  const { isVisible, dismissNotice } = useDamagedRecordsNotice('history');
  if (!isVisible) return null;

  return (
    <Banner
      variant="warning"
      lead="Some saved details can't be read."
      message="Your balances are right, but a note, a name or a pending payment may be missing. Check with the payee before you pay again."
      onDismiss={dismissNotice}
    />
  );
}
