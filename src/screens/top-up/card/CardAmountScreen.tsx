import type { ReactNode } from 'react';

import { useCardAvailability } from '../../../hooks/useCardPurchase';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { CardAmountForm } from './CardAmountForm';
import { CardUnavailable } from './CardUnavailable';

export function CardAmountScreen(): ReactNode {
  const query = useCardAvailability();
  const availability = query.data;

  if (!availability) {
    return <QueryPlaceholder title="Top up by card" subject="options" query={query} />;
  }
  if (availability.status !== 'available') return <CardUnavailable availability={availability} />;
  return <CardAmountForm countryCode={availability.countryCode} limits={availability.limits} />;
}
