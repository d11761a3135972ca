import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { InfoRow } from '../../components/InfoRow';

export function TrustedParties(): ReactNode {
  return (
    <Group title="Who you trust, and for what">
      <InfoRow
        icon="smartphone"
        title="Twofold"
        message="Your keys stay on this phone, so we can't spend or freeze your money. You trust our server to report the bitcoin price, and to name your wallet when you top up or someone pays your Lightning address."
      />
      <InfoRow
        icon="zap"
        title="Spark's operators"
        message="Your money is on Spark, a network built on Bitcoin and run by three companies. They take part in every payment and can refuse to serve a wallet."
      />
      <InfoRow
        icon="dollar-sign"
        title="The Digital Cash issuer"
        message="Digital Cash is a dollar token called USDB. Its value depends on the company that issues it, which may be able to freeze it."
      />
      <InfoRow
        icon="repeat"
        title="Orchestra"
        message="This service, run by Flashnet, holds your money while it converts it: in Convert, in Lightning payments from Digital Cash and in top-ups from other networks."
      />
    </Group>
  );
}
