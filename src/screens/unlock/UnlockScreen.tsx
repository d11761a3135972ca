import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { useInitialPrompt } from '../../hooks/useInitialPrompt';
import type { LockedScreenProps } from '../../navigation/routes';
import { DeletionFailureBanner, useHasDeletionFailed } from './DeletionFailureBanner';
import { SessionFailureBanner } from './SessionFailureBanner';
import { useLibraryPreload } from './useLibraryPreload';
import { useLockedAction } from './useLockedAction';

export function UnlockScreen({ navigation }: LockedScreenProps<'Unlock'>): ReactNode {
  const session = useSession();
  const hasDeletionFailed = useHasDeletionFailed();
  const { runAction, isBusy, failure } = useLockedAction();
  useLibraryPreload();

  function unlockWallet(): void {
    runAction(() => session.unlock());
  }

  useInitialPrompt(() => {
    if (!hasDeletionFailed) unlockWallet();
  });

  return (
    <Screen
      footer={
        <>
          <DeletionFailureBanner />
          <SessionFailureBanner failure={failure} />
          <Button
            label={hasDeletionFailed ? 'Unlock' : 'Retry'}
            busy={isBusy}
            onPress={unlockWallet}
          />
          <Button
            label="Restore with phrase"
            variant="outline"
            disabled={isBusy}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <CenteredContent>
        <Logo />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          Twofold is locked
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {'Use your fingerprint or face\nto open your wallet.'}
        </Text>
      </CenteredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
