import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { useFavouriteNames } from './useFavouriteNames';

export function SaveFavouriteChip({ target }: { target: string }): ReactNode {
  const isSaved = useFavouriteNames().has(target);
  const openSheet = useOpenSheet();
  if (isSaved) return null;

  return (
    <ChipRow>
      <Chip
        label="Save as Favourite"
        icon="star"
        size="medium"
        onPress={() => openSheet('FavouriteEditor', { target })}
      />
    </ChipRow>
  );
}
