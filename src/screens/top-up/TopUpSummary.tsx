import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { playHaptic } from '../../components/haptics';
import { StatusSummary } from '../../components/StatusSummary';

export type TopUpSummaryProps = ComponentProps<typeof StatusSummary>;

/** A `StatusSummary` that plays the haptic of a success or failure. */
export function TopUpSummary(props: TopUpSummaryProps): ReactNode {
  const { status } = props;

  useEffect(() => {
    if (status === 'success') playHaptic('success');
    if (status === 'failed') playHaptic('failure');
  }, [status]);

  return <StatusSummary {...props} />;
}
