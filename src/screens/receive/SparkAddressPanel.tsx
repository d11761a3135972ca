import type { ReactNode } from 'react';

import { GroupedAddress } from '../../components/GroupedAddress';
import { Text } from '../../components/Text';
import { useSparkAddress } from '../../hooks/useSparkAddress';
import { ShareableCode } from './ShareableCode';

export function SparkAddressPanel(): ReactNode {
  const address = useSparkAddress();
  return (
    <ShareableCode label="Spark address" text={address} qrValue={address}>
      <GroupedAddress address={address} />
      <Text variant="caption" color="textMuted" align="center">
        Twofold and other Spark wallets can pay this address. You get whichever they send.
      </Text>
    </ShareableCode>
  );
}
