import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { CenteredContent } from '../../../components/CenteredContent';
import { DetailRow } from '../../../components/DetailRow';
import { Group } from '../../../components/Group';
import { GroupedAddress } from '../../../components/GroupedAddress';
import { QrCode } from '../../../components/QrCode';
import type { ChainDeposit } from '../../../domain/top-up/chainDeposit';
import { useCopyText } from '../../../hooks/useCopyText';
import { CopyShareRow } from '../../shared/CopyShareRow';
import { CountdownRow } from '../../shared/CountdownRow';
import { useTopUpFormat } from '../useTopUpFormat';

const ADDRESS_LABEL = 'Deposit address';

export function DepositInstructions({ deposit }: { deposit: ChainDeposit }): ReactNode {
  const { formatDollars, formatTokens } = useTopUpFormat();
  const copyText = useCopyText();
  const { token, chainName, address } = deposit;

  return (
    <>
      <Banner
        variant="danger"
        icon="alert-triangle"
        lead={`Send only ${token} on the ${chainName} network. Money sent on another network is lost.`}
      />
      <CenteredContent>
        <QrCode
          value={address}
          label={`${ADDRESS_LABEL} QR code`}
          size="medium"
          onPress={() => copyText(address, ADDRESS_LABEL)}
        />
        <GroupedAddress address={address} />
        <CopyShareRow text={address} label={ADDRESS_LABEL} />
      </CenteredContent>
      <Group>
        <DetailRow label="Send" value={formatTokens(deposit.expectedCents, token)} bold />
        <DetailRow label="You get" value={`≈ ${formatDollars(deposit.creditCents)}`} />
        <CountdownRow label="Expires in" expiresAtMs={deposit.expiresAtMs} />
      </Group>
    </>
  );
}
