import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';

export function StaleStatusBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      variant="warning"
      icon="cloud-off"
      message="Can't check for updates. This is the last known status."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
