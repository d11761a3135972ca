import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useCloseSheet } from '../../navigation/useSheetNavigation';

export function TapToPayScreen(): ReactNode {
  const closeSheet = useCloseSheet();
  return <Sheet title="TapToPay" onClose={closeSheet} />;
}
