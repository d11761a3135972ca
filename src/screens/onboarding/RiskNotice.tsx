import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { InfoRow } from '../../components/InfoRow';

export function RiskNotice(): ReactNode {
  return (
    <Group>
      <InfoRow icon="key" message="Only you hold the keys. Nobody can recover them for you." />
      <InfoRow icon="trending-up" message="Bitcoin's value goes up and down." />
      <InfoRow icon="info" message="Twofold is not a bank. Deposits are not insured." />
    </Group>
  );
}
