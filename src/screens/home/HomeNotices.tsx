import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useWalletSettings } from '../../contexts/SessionContext';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { RestoreProgress } from '../history/RestoreProgress';
import { ConnectionBanner } from '../shared/ConnectionBanner';

export function HomeNotices(): ReactNode {
  const { backedUp } = useWalletSettings();
  const isOffline = useIsOffline();
  const openSheet = useOpenSheet();

  return (
    <>
      {isOffline && <ConnectionBanner pausedActivity="Sending" />}
      {!backedUp && (
        <Banner
          variant="warning"
          icon="shield"
          lead="Back up your wallet."
          message="Only your 12 words can restore it."
          onPress={() => openSheet('Backup')}
        />
      )}
      <RestoreProgress />
    </>
  );
}
