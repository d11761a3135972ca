import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function HistoryScreen(): ReactNode {
  return <Screen title="History" hasTabCapsule />;
}
