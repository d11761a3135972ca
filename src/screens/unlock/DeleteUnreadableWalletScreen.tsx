import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Screen } from '../../components/Screen';
import { useSession } from '../../contexts/SessionContext';
import { useSessionAction } from '../../hooks/useSessionAction';
import type { LockedScreenProps } from '../../navigation/routes';
import { DeleteConfirmation } from './DeleteConfirmation';
import { DeletionFailureBanner } from './DeletionFailureBanner';

export function DeleteUnreadableWalletScreen({
  navigation,
}: LockedScreenProps<'DeleteUnreadableWallet'>): ReactNode {
  const session = useSession();
  const { runAction, isBusy } = useSessionAction();

  return (
    <KeyboardProvider preload={false}>
      <DeleteConfirmation
        Page={Screen}
        title="Delete wallet"
        confirmLabel="Delete wallet"
        risks={['may_hold_money']}
        notice={<DeletionFailureBanner />}
        isBusy={isBusy}
        onBack={() => navigation.goBack()}
        onConfirm={() => runAction(() => session.deleteWallet())}
      />
    </KeyboardProvider>
  );
}
