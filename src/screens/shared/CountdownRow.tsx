import type { ReactNode } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { useCountdown } from '../../hooks/useCountdown';

interface CountdownRowProps {
  label: string;
  expiresAtMs: number;
  size?: 'medium' | 'small';
}

/** Only this row renders on each second, not the page around it. */
export function CountdownRow({ expiresAtMs, ...rowProps }: CountdownRowProps): ReactNode {
  return <DetailRow {...rowProps} value={useCountdown(expiresAtMs)} />;
}
