import type { ReactNode } from 'react';

import { BrandHeader } from '../../components/BrandHeader';
import { IconButton } from '../../components/IconButton';
import { usePreferences, useUpdatePreferences } from '../../contexts/PreferencesContext';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';

export function HomeHeader(): ReactNode {
  const { isBalanceHidden } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const nfcAvailability = useNfcAvailability() ?? 'absent';
  const isOffline = useIsOffline();
  const openSheet = useOpenSheet();

  return (
    <BrandHeader>
      <IconButton
        icon={isBalanceHidden ? 'eye-off' : 'eye'}
        label={isBalanceHidden ? 'Show balances' : 'Hide balances'}
        onPress={() => updatePreferences({ isBalanceHidden: !isBalanceHidden })}
      />
      {nfcAvailability !== 'absent' && (
        <IconButton
          icon="contactless"
          label="Tap to pay"
          disabled={isOffline}
          onPress={() => openSheet('TapToPay')}
        />
      )}
    </BrandHeader>
  );
}
