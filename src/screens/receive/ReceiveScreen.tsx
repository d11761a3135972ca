import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useBreakpoints } from '../../components/useBreakpoints';
import { useLightningAddress } from '../../hooks/useLightningAddress';
import type { SheetScreenProps } from '../../navigation/routes';
import { DestinationLabel } from '../shared/DestinationLabel';
import { SheetPage } from '../shared/SheetPage';
import { LightningAddressPanel } from './LightningAddressPanel';
import { SparkAddressPanel } from './SparkAddressPanel';

const ADDRESS_TYPES = ['Lightning', 'Spark'] as const;

export function ReceiveScreen({ navigation }: SheetScreenProps<'Receive'>): ReactNode {
  const [selectedType, setSelectedType] = useState<(typeof ADDRESS_TYPES)[number]>('Lightning');
  const { isShort } = useBreakpoints();
  const addressQuery = useLightningAddress();
  const isLightning = selectedType === 'Lightning';
  const canClaim = isLightning && addressQuery.data === null;

  return (
    <SheetPage
      title="Receive"
      gap={isShort ? 'xs' : 'md'}
      footer={
        <>
          {canClaim && (
            <Button label="Claim address" onPress={() => navigation.navigate('ClaimAddress')} />
          )}
          <Button
            label="Request amount"
            variant={canClaim ? 'outline' : 'primary'}
            onPress={() => navigation.navigate('RequestAmount')}
          />
        </>
      }
    >
      <ChipRow>
        {ADDRESS_TYPES.map((type) => (
          <Chip
            key={type}
            label={type}
            aria-label={`${type} address`}
            selected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipRow>
      <DestinationLabel balances={isLightning ? ['bitcoin'] : ['cash', 'bitcoin']} />
      {isLightning ? <LightningAddressPanel addressQuery={addressQuery} /> : <SparkAddressPanel />}
    </SheetPage>
  );
}
