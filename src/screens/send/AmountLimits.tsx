import type { ReactNode } from 'react';

import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money/formatMoney';
import type { Payee } from '../../domain/payments/payee';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';

export function AmountLimits({ payee: { destination } }: { payee: Payee }): ReactNode {
  const format = useMoneyFormat();
  if (destination.kind !== 'lnurl') return null;
  const { minSats, maxSats } = destination.request;
  const limits = [minSats, maxSats].map((amountMinor) =>
    formatMoney({ kind: 'bitcoin', amountMinor }, format),
  );
  return (
    <Text variant="caption" color="textMuted" align="center">
      Accepts {limits.join(' to ')}
    </Text>
  );
}
