import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RestoreScreen } from '../screens/onboarding/RestoreScreen';
import { ScreenLockScreen } from '../screens/onboarding/ScreenLockScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { DeleteUnreadableWalletScreen } from '../screens/unlock/DeleteUnreadableWalletScreen';
import { SeedUnreadableScreen } from '../screens/unlock/SeedUnreadableScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import type { KeystoreStatus } from '../services/keystore/keystore';
import { NavigationRoot } from './NavigationRoot';
import type { LockedParamList } from './routes';

const Stack = createNativeStackNavigator<LockedParamList>();

/** The screens that need no keys. Welcome, and so Create, exists only when nothing is stored. */
export function LockedNavigator({ status }: { status: KeystoreStatus }): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'no_wallet' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {status === 'locked' && <Stack.Screen name="Unlock" component={UnlockScreen} />}
        {status === 'seed_unreadable' && (
          <>
            <Stack.Screen name="SeedUnreadable" component={SeedUnreadableScreen} />
            <Stack.Screen name="DeleteUnreadableWallet" component={DeleteUnreadableWalletScreen} />
          </>
        )}
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
        <Stack.Screen name="ScreenLock" getComponent={() => ScreenLockScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
