import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusSummary } from '../../components/StatusSummary';
import type { LockedScreenProps } from '../../navigation/routes';

// An app can open only its own page of the iOS settings, so the way there is described.
const DIRECTIONS = Platform.select({
  ios: 'Open Settings, then Face ID & Passcode or Touch ID & Passcode.',
  default: 'Open Settings, then Security, then Screen lock.',
});

export function ScreenLockScreen({ navigation }: LockedScreenProps<'ScreenLock'>): ReactNode {
  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={<Button label="I've set one" onPress={() => navigation.goBack()} />}
    >
      <StatusSummary
        status="neutral"
        icon="lock"
        title="Set a screen lock"
        message="Twofold protects your wallet with your phone's fingerprint, face or passcode. This phone has none yet."
      />
      <Banner icon="settings" message={DIRECTIONS} />
    </Screen>
  );
}
