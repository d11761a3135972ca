import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useCloseSheet } from '../../navigation/useSheetNavigation';

export function ConfirmScreen(): ReactNode {
  const closeSheet = useCloseSheet();
  return <Sheet title="Confirm" onClose={closeSheet} />;
}
