import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusSummary } from '../../components/StatusSummary';
import { useSession } from '../../contexts/SessionContext';
import { useSessionAction } from '../../hooks/useSessionAction';
import type { LockedScreenProps } from '../../navigation/routes';

export function SeedUnreadableScreen({
  navigation,
}: LockedScreenProps<'SeedUnreadable'>): ReactNode {
  const session = useSession();
  const { runAction, isBusy } = useSessionAction();

  return (
    <Screen
      footer={
        <>
          <Button label="Restore with phrase" onPress={() => navigation.navigate('Restore')} />
          <Button
            label="Retry"
            variant="outline"
            busy={isBusy}
            onPress={() => runAction(() => session.load())}
          />
          <Button
            label="I lost my phrase"
            variant="quiet"
            onPress={() => navigation.navigate('DeleteUnreadableWallet')}
          />
        </>
      }
    >
      <StatusSummary
        status="neutral"
        icon="key"
        title="Restore your wallet"
        message="This phone can't read your wallet's keys. No money has moved. Your recovery phrase brings the wallet back."
      />
    </Screen>
  );
}
