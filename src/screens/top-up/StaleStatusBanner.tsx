import type { ReactNode } from 'react';

import { RetryBanner } from '../shared/RetryBanner';

export function StaleStatusBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <RetryBanner
      message="Can't check for updates. This is the last known status."
      onRetry={onRetry}
    />
  );
}
