import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import type { MoneyParts } from '../../domain/money/formatMoney';
import type { AmountLimits } from '../../domain/top-up/amountLimits';
import { useTopUpFormat } from './useTopUpFormat';

interface TopUpAmountProps extends MoneyParts {
  isZero: boolean;
  limits: AmountLimits;
}

/** The amount being typed, above its limits. */
export function TopUpAmount({ isZero, limits, ...amount }: TopUpAmountProps): ReactNode {
  const { formatShortDollars } = useTopUpFormat();
  const { minCents, maxCents } = limits;

  return (
    <CenteredContent gap="xs">
      <FittedAmount {...amount} color={isZero ? 'textMuted' : 'text'} />
      <Text variant="caption" color="textMuted" align="center">
        Min {formatShortDollars(minCents)}
        {maxCents !== undefined && ` · Max ${formatShortDollars(maxCents)}`}
      </Text>
    </CenteredContent>
  );
}
