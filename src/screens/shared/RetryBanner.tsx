import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';

interface RetryBannerProps {
  message: string;
  onRetry: () => void;
}

/** Reports a failed backend request on a page that keeps its content. */
export function RetryBanner({ message, onRetry }: RetryBannerProps): ReactNode {
  return (
    <Banner
      icon="cloud-off"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
      announced
    />
  );
}
