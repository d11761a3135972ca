import type { ReactNode } from 'react';

import { Text } from '../../../components/Text';
import {
  formatDepositSource,
  getDepositStage,
  type ChainDeposit,
} from '../../../domain/top-up/chainDeposit';
import { useClockValue } from '../../../hooks/useClockValue';
import { useDeposit } from '../../../hooks/useDeposit';
import type { SheetScreenProps } from '../../../navigation/routes';
import { SheetPage } from '../../shared/SheetPage';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { ResultActions } from '../ResultActions';
import { StaleStatusBanner } from '../StaleStatusBanner';
import { useTopUpFormat } from '../useTopUpFormat';
import { DepositInstructions } from './DepositInstructions';
import { DepositOutcome } from './DepositOutcome';
import { DepositProgress } from './DepositProgress';

const CLOCK_INTERVAL_MS = 250;

interface DepositPageProps {
  deposit: ChainDeposit;
  banner: ReactNode;
}

function DepositPage({ deposit, banner }: DepositPageProps): ReactNode {
  const { formatTokens } = useTopUpFormat();
  const stage = useClockValue((nowMs) => getDepositStage(deposit, nowMs), CLOCK_INTERVAL_MS);
  const title = formatDepositSource(deposit);

  if (stage === 'awaiting') {
    return (
      <SheetPage
        title={title}
        gap="md"
        footer={
          <>
            <Text variant="caption" color="textMuted" align="center">
              Less than {formatTokens(deposit.minCents, deposit.token)} is not credited.
            </Text>
            <DepositProgress stage={stage} />
          </>
        }
      >
        {banner}
        <DepositInstructions deposit={deposit} />
      </SheetPage>
    );
  }

  const canStartAgain = stage !== 'detected' && stage !== 'credited';
  return (
    <SheetPage
      title={title}
      footer={<ResultActions restartRoute={canStartAgain ? 'DepositSource' : undefined} />}
    >
      {banner}
      <DepositOutcome deposit={deposit} stage={stage} />
      <DepositProgress stage={stage} />
    </SheetPage>
  );
}

export function DepositStatusScreen({ route }: SheetScreenProps<'DepositStatus'>): ReactNode {
  const { topUp: deposit, query } = useDeposit(route.params.id);
  if (!deposit) return <QueryPlaceholder title="Top-up" subject="status" query={query} />;

  return (
    <DepositPage
      deposit={deposit}
      banner={query.isError && <StaleStatusBanner onRetry={() => void query.refetch()} />}
    />
  );
}
