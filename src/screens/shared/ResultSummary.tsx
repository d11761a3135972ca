import { useEffect, type ReactNode } from 'react';

import { playHaptic } from '../../components/haptics';
import { StatusSummary, type StatusSummaryProps } from '../../components/StatusSummary';

/** A `StatusSummary` that plays the haptic of a success or failure. */
export function ResultSummary(props: StatusSummaryProps): ReactNode {
  const { status } = props;

  useEffect(() => {
    if (status === 'success') playHaptic('success');
    if (status === 'failed') playHaptic('failure');
  }, [status]);

  return <StatusSummary {...props} />;
}
