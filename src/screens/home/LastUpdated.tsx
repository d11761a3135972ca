import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { formatDateAndTime, formatTime } from '../../domain/history/formatDate';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';

/** Mount it only offline: online, `balancesUpdatedAtMs` would render it every minute. */
export function LastUpdated(): ReactNode {
  const updatedAtMs = useWalletSnapshot('balancesUpdatedAtMs');
  const startOfTodayMs = useStartOfToday();

  return (
    <Text variant="caption" color="textMuted">
      {describeUpdate(updatedAtMs, startOfTodayMs)}
    </Text>
  );
}

function describeUpdate(updatedAtMs: number | undefined, startOfTodayMs: number): string {
  if (updatedAtMs === undefined) return 'Not loaded yet';
  const isToday = updatedAtMs >= startOfTodayMs;
  return `Last updated ${isToday ? formatTime(updatedAtMs) : formatDateAndTime(updatedAtMs)}`;
}
