import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { SheetScreenProps } from '../../navigation/routes';
import { SheetPage } from '../shared/SheetPage';
import { LightningAddressPanel } from './LightningAddressPanel';
import { SparkAddressPanel } from './SparkAddressPanel';

const ADDRESS_TYPES = ['Lightning', 'Spark'] as const;

export function ReceiveScreen({ navigation }: SheetScreenProps<'Receive'>): ReactNode {
  const [selectedType, setSelectedType] = useState<(typeof ADDRESS_TYPES)[number]>('Lightning');

  return (
    <SheetPage
      title="Receive"
      gap="sm"
      footer={
        <Button label="Request amount" onPress={() => navigation.navigate('RequestAmount')} />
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
      {selectedType === 'Lightning' ? (
        <LightningAddressPanel onClaim={() => navigation.navigate('ClaimAddress')} />
      ) : (
        <SparkAddressPanel />
      )}
    </SheetPage>
  );
}
