import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { useFavourites } from '../../hooks/useFavourites';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';

export function PayAgainButton({ target }: { target: string }): ReactNode {
  const favourite = useFavourites().data?.find((candidate) => candidate.target === target);
  const isOffline = useIsOffline();
  const openSheet = useOpenSheet();

  return (
    <Button
      label="Pay again"
      disabled={isOffline}
      onPress={() => openSheet('Confirm', { text: target, favouriteId: favourite?.id })}
    />
  );
}
