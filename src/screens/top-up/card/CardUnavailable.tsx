import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { StatusSummary } from '../../../components/StatusSummary';
import type { CardAvailability } from '../../../domain/top-up/cardPurchase';
import { findCountryName } from '../../../domain/top-up/countryName';
import { SheetPage } from '../../shared/SheetPage';
import { useResetTopUpFlow } from '../useTopUpNavigation';

type Unavailability = Exclude<CardAvailability, { status: 'available' }>;

function describeUnavailability(availability: Unavailability): { title: string; reason: string } {
  switch (availability.status) {
    case 'unsupported_country':
      return {
        title: `Not available in ${findCountryName(availability.countryCode) ?? 'your region'}`,
        reason: "The card provider doesn't serve your phone's region.",
      };
    case 'unknown_country':
      return {
        title: 'Your region is not set',
        reason: "To pay by card, choose a region in your phone's settings.",
      };
    case 'not_configured':
      return {
        title: "Card top-up isn't available",
        reason: 'Twofold has no card provider at the moment.',
      };
  }
}

export function CardUnavailable({ availability }: { availability: Unavailability }): ReactNode {
  const resetFlow = useResetTopUpFlow();
  const { title, reason } = describeUnavailability(availability);

  return (
    <SheetPage
      title="Top up by card"
      footer={<Button label="Use USDC or USDT" onPress={() => resetFlow('DepositSource')} />}
    >
      <StatusSummary
        status="neutral"
        icon={availability.status === 'not_configured' ? 'credit-card' : 'globe'}
        title={title}
        message={`${reason} You can still top up with USDC or USDT.`}
      />
    </SheetPage>
  );
}
