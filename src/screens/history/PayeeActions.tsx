import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useFavourites } from '../../hooks/useFavourites';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';

interface PayeeActionsProps {
  target: string;
  /** A payment with an unknown outcome is never offered again: both could settle. */
  isPending: boolean;
}

export function PayeeActions({ target, isPending }: PayeeActionsProps): ReactNode {
  const favourite = useFavourites().data?.find((candidate) => candidate.target === target);
  const isOffline = useIsOffline();
  const openSheet = useOpenSheet();

  return (
    <>
      {!isPending && (
        <Button
          label="Pay again"
          disabled={isOffline}
          onPress={() => openSheet('Confirm', { text: target, favouriteId: favourite?.id })}
        />
      )}
      {!favourite && (
        <Button
          label="Save as Favourite"
          variant="quiet"
          onPress={() => openSheet('FavouriteEditor', { target })}
        />
      )}
    </>
  );
}
