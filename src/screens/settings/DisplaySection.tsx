import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { NavigationRow } from '../../components/NavigationRow';
import { BITCOIN_UNIT_NAMES } from '../../constants/bitcoinUnitNames';
import { usePreferences, useUpdatePreferences } from '../../contexts/PreferencesContext';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { ChoiceMenuRow } from './ChoiceMenuRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Same as your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection(): ReactNode {
  const { appearance, bitcoinUnit, estimateCurrency } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const openSheet = useOpenSheet();

  return (
    <Group title="Display">
      <NavigationRow
        icon="dollar-sign"
        label="Currency"
        value={`${estimateCurrency} · ${BITCOIN_UNIT_NAMES[bitcoinUnit]}`}
        onPress={() => openSheet('Currency')}
      />
      <ChoiceMenuRow
        icon="moon"
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={appearance}
        onSelect={(value) => updatePreferences({ appearance: value })}
      />
    </Group>
  );
}
