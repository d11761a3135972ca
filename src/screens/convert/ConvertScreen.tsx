import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useCloseSheet } from '../../navigation/useSheetNavigation';

export function ConvertScreen(): ReactNode {
  return <Sheet title="Convert" onClose={useCloseSheet()} />;
}
