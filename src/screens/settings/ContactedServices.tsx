import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { InfoRow } from '../../components/InfoRow';
import { useDependencies } from '../../contexts/DependenciesContext';

export function ContactedServices(): ReactNode {
  const { apiUrl, orchestra } = useDependencies().config;

  return (
    <Group title="Who this app contacts">
      <InfoRow
        icon="eye-off"
        title="No tracking"
        message="There are no accounts, analytics or adverts. The app contacts only the services below. Each sees your internet address."
      />
      <InfoRow
        icon="zap"
        title="The Spark network"
        message="For balances, payments and history. Its operators see your payments. Your Bitcoin history is hidden from the public, but anyone with your Spark address may see your Digital Cash payments."
      />
      {orchestra && (
        <InfoRow
          icon="repeat"
          title="Orchestra"
          message="To convert money, and to recognise past conversions in your history. It sees those amounts and where they go."
        />
      )}
      <InfoRow
        icon="server"
        title="Twofold's server"
        message={`At ${new URL(apiUrl).host}, for the bitcoin price, your Lightning address and top-ups. It can tell one wallet from another, and sees the amounts of top-ups and of payments to your Lightning address. It never gets your recovery phrase, notes or Favourites.`}
      />
      <InfoRow
        icon="at-sign"
        title="A payee's server"
        message="Only when you open their Lightning address, payment code or voucher."
      />
      <InfoRow
        icon="credit-card"
        title="The card provider"
        message="Only during a card top-up. Your card details go to the provider, never to Twofold."
      />
    </Group>
  );
}
