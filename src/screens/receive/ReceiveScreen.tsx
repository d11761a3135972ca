import type { ReactNode } from 'react';

import { SheetPage } from '../shared/SheetPage';

export function ReceiveScreen(): ReactNode {
  return <SheetPage title="Receive" />;
}
