import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useDamagedRecordsNotice } from '../../hooks/useDamagedRecordsNotice';
import { useFavourites } from '../../hooks/useFavourites';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { useLastAmountFormatter } from './useLastAmountFormatter';

/** The row is not virtualized, so the rest are only in the full list. */
const MAX_CHIP_COUNT = 20;

export function FavouritesRow(): ReactNode {
  const { data: favourites = [] } = useFavourites();
  const hasDamagedFavourites = useDamagedRecordsNotice('favourites').isVisible;
  const formatLastAmount = useLastAmountFormatter();
  const isOffline = useIsOffline();
  const openSheet = useOpenSheet();
  const openList = (): void => openSheet('Favourites');

  if (favourites.length === 0 && !hasDamagedFavourites) return null;
  return (
    <View>
      <SectionHeader title="Favourites" action={{ label: 'Manage', onPress: openList }} />
      <ChipRow variant="scroll">
        {favourites.slice(0, MAX_CHIP_COUNT).map((favourite) => (
          <Chip
            key={favourite.id}
            size="medium"
            label={favourite.name}
            detail={formatLastAmount(favourite)}
            disabled={isOffline}
            onPress={() =>
              openSheet('Confirm', { text: favourite.target, favouriteId: favourite.id })
            }
          />
        ))}
        {favourites.length > MAX_CHIP_COUNT && (
          <Chip
            size="medium"
            label={`${favourites.length - MAX_CHIP_COUNT} more`}
            onPress={openList}
          />
        )}
        {hasDamagedFavourites && (
          <Chip size="medium" icon="alert-triangle" label="Some can't be read" onPress={openList} />
        )}
      </ChipRow>
    </View>
  );
}
