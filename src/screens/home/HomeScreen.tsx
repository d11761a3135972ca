import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';

export function HomeScreen(): ReactNode {
  return <Screen title="Home" hasTabCapsule />;
}
