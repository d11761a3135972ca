import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { spacing } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import type { LockedScreenProps } from '../../navigation/routes';
import { SessionFailureBanner } from '../unlock/SessionFailureBanner';
import { useLockedAction } from '../unlock/useLockedAction';
import { RiskNotice } from './RiskNotice';

export function WelcomeScreen({ navigation }: LockedScreenProps<'Welcome'>): ReactNode {
  const session = useSession();
  const { runAction, isBusy, failure } = useLockedAction();
  // On a small phone the introduction gives way, so that the risk notice is seen before Create.
  const { isShort, isNarrow } = useBreakpoints();

  return (
    <Screen
      footer={
        <>
          <SessionFailureBanner failure={failure} />
          <Button
            label="Create wallet"
            busy={isBusy}
            onPress={() => runAction(() => session.createWallet())}
          />
          <Button
            label="Restore"
            variant="outline"
            disabled={isBusy}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <Logo size={isShort ? 'small' : 'large'} />
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          {'Spend dollars.\nSave bitcoin.'}
        </Text>
        {!(isShort && isNarrow) && (
          <Text color="textMuted">
            {'One wallet, two balances.\nNo account, no e-mail, no tracking.'}
          </Text>
        )}
      </View>
      <RiskNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.sm },
});
