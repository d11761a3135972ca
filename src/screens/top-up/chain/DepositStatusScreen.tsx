import type { ReactNode } from 'react';

import { Sheet } from '../../../components/Sheet';
import { useCloseSheet } from '../../../navigation/useSheetNavigation';

export function DepositStatusScreen(): ReactNode {
  return <Sheet title="Top up" onClose={useCloseSheet()} />;
}
