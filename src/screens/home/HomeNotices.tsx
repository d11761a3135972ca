import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useWalletSettings } from '../../contexts/SessionContext';
import { useIsOffline, useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { RestoreProgress } from '../history/RestoreProgress';
import { ConnectionBanner } from './ConnectionBanner';

export function HomeNotices(): ReactNode {
  const { backedUp } = useWalletSettings();
  const isOffline = useIsOffline();
  const hasDamagedRecords = useWalletSnapshot('hasDamagedRecords');
  const openSheet = useOpenSheet();

  return (
    <>
      {isOffline && <ConnectionBanner />}
      {!backedUp && (
        <Banner
          variant="warning"
          icon="shield"
          lead="Back up your wallet."
          message="Only your 12 words can restore it."
          onPress={() => openSheet('Backup')}
        />
      )}
      {hasDamagedRecords && (
        <Banner
          variant="warning"
          lead="Some saved details can't be read."
          message="Your balances are right, but a note, a name or a pending payment may be missing. Check with the payee before you pay again."
        />
      )}
      <RestoreProgress />
    </>
  );
}
