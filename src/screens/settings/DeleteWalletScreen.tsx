import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useSession } from '../../contexts/SessionContext';
import { useCloseSheet } from '../../navigation/useSheetNavigation';
import { DeleteConfirmation } from '../unlock/DeleteConfirmation';
import { useDeletionRisks } from './useDeletionRisks';

export function DeleteWalletScreen(): ReactNode {
  const session = useSession();
  const risks = useDeletionRisks();
  const closeSheet = useCloseSheet();

  return (
    <DeleteConfirmation
      Page={Sheet}
      title="Delete wallet"
      confirmLabel="Delete wallet"
      risks={risks}
      onClose={closeSheet}
      onConfirm={() => void session.deleteWallet()}
    />
  );
}
