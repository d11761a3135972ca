import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { DisplaySection } from './DisplaySection';
import { SecuritySection } from './SecuritySection';
import { WalletSection } from './WalletSection';

export function SettingsScreen(): ReactNode {
  const openSheet = useOpenSheet();

  return (
    <Screen title="Settings" hasTabCapsule>
      <SecuritySection />
      <WalletSection />
      <DisplaySection />
      <Group>
        <NavigationRow icon="info" label="About and risks" onPress={() => openSheet('About')} />
        <NavigationRow
          icon="trash-2"
          label="Delete wallet"
          variant="danger"
          onPress={() => openSheet('DeleteWallet')}
        />
      </Group>
    </Screen>
  );
}
