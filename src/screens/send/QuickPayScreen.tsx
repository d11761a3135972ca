import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useCloseSheet } from '../../navigation/useSheetNavigation';

export function QuickPayScreen(): ReactNode {
  const closeSheet = useCloseSheet();
  return <Sheet title="Quick Pay" onClose={closeSheet} />;
}
