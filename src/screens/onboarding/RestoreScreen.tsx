import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/SessionContext';
import { useBlockScreenCapture } from '../../hooks/useBlockScreenCapture';
import type { LockedScreenProps } from '../../navigation/routes';
import { WalletExistsError } from '../../services/keystore/keystoreError';
import { DeleteConfirmation, type DeletionRisk } from '../unlock/DeleteConfirmation';
import { SessionFailureBanner } from '../unlock/SessionFailureBanner';
import { useLockedAction } from '../unlock/useLockedAction';
import { RestoreForm } from './RestoreForm';
import { usePhraseEntry } from './usePhraseEntry';

/** Holds the replacement step too, so that the phrase stays in component state. */
export function RestoreScreen({ navigation }: LockedScreenProps<'Restore'>): ReactNode {
  const session = useSession();
  const entry = usePhraseEntry();
  const restoration = useLockedAction();
  const replacement = useLockedAction();
  const [replacementRisk, setReplacementRisk] = useState<DeletionRisk | null>(null);

  useBlockScreenCapture();
  usePreventRemove(replacementRisk !== null, () => setReplacementRisk(null));

  async function restoreWallet(): Promise<void> {
    try {
      await session.restoreWallet(entry.words);
    } catch (error) {
      if (!(error instanceof WalletExistsError)) throw error;
      // Balances are not read while the wallet is locked, so the warning assumes money.
      setReplacementRisk(error.isBackupMissing ? 'not_backed_up' : 'may_hold_money');
    }
  }

  return (
    <KeyboardProvider preload={false}>
      {replacementRisk ? (
        <DeleteConfirmation
          Page={Screen}
          title="Replace wallet?"
          reason="That is another wallet's phrase."
          risks={[replacementRisk]}
          notice={<SessionFailureBanner failure={replacement.failure} />}
          confirmLabel="Replace wallet"
          isBusy={replacement.isBusy}
          onConfirm={() => replacement.runAction(() => session.replaceWallet(entry.words))}
          onBack={() => navigation.goBack()}
        />
      ) : (
        <RestoreForm
          entry={entry}
          notice={<SessionFailureBanner failure={restoration.failure} />}
          isBusy={restoration.isBusy}
          onSubmit={() => restoration.runAction(restoreWallet)}
          onBack={() => navigation.goBack()}
        />
      )}
    </KeyboardProvider>
  );
}
