import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { StatusSummary } from '../../components/StatusSummary';
import type { LightningAddress } from '../../services/addresses/lightningAddressService';
import { ClaimedAddress } from './ClaimedAddress';
import { CodeSkeleton } from './CodeSkeleton';

interface LightningAddressPanelProps {
  addressQuery: UseQueryResult<LightningAddress | null>;
}

export function LightningAddressPanel({ addressQuery }: LightningAddressPanelProps): ReactNode {
  const { data: address, isError, refetch } = addressQuery;

  if (address) return <ClaimedAddress {...address} />;
  if (address === null) {
    return (
      <StatusSummary
        status="neutral"
        icon="at-sign"
        title="Be paid by name"
        message="Claim a Lightning address that works even while your phone is off."
      />
    );
  }
  if (!isError) return <CodeSkeleton label="Looking up your address" />;

  return (
    <CenteredContent>
      <EmptyState
        icon="cloud-off"
        title="Can't look up your address"
        message="Check your connection. Your Spark address still works."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    </CenteredContent>
  );
}
