import type { ReactNode } from 'react';

import { BrandHeader } from '../../components/BrandHeader';
import { IconButton } from '../../components/IconButton';
import { usePreferences, useUpdatePreferences } from '../../contexts/PreferencesContext';

export function HomeHeader(): ReactNode {
  const { isBalanceHidden } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <BrandHeader>
      <IconButton
        icon={isBalanceHidden ? 'eye-off' : 'eye'}
        label={isBalanceHidden ? 'Show balances' : 'Hide balances'}
        onPress={() => updatePreferences({ isBalanceHidden: !isBalanceHidden })}
      />
    </BrandHeader>
  );
}
