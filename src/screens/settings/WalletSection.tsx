import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { NavigationRow } from '../../components/NavigationRow';
import { useFavourites } from '../../hooks/useFavourites';
import { useLightningAddress } from '../../hooks/useLightningAddress';
import { useOpenSheet } from '../../navigation/useSheetNavigation';

export function WalletSection(): ReactNode {
  const { data: address } = useLightningAddress();
  const { data: favourites } = useFavourites();
  const openSheet = useOpenSheet();
  const isUnclaimed = address === null;

  return (
    <Group title="Wallet">
      <NavigationRow
        icon="at-sign"
        label="Address"
        value={isUnclaimed ? 'Not claimed' : address?.username}
        onPress={() => openSheet(isUnclaimed ? 'ClaimAddress' : 'Receive')}
      />
      <NavigationRow
        icon="star"
        label="Favourites"
        value={favourites && String(favourites.length || 'None')}
        onPress={() => openSheet('Favourites')}
      />
    </Group>
  );
}
