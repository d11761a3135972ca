import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '../components/ToastProvider';
import { useSession, WalletSettingsContext } from '../contexts/SessionContext';
import { WalletServicesProvider } from '../contexts/WalletServicesContext';
import { BackupFlow } from '../screens/backup/BackupFlow';
import type { UnlockedState } from '../services/session/session';
import { NavigationRoot } from './NavigationRoot';
import { WalletNavigator } from './WalletNavigator';

/** These providers load large libraries, so they are mounted here and not above Welcome. */
export function UnlockedTree({ state }: { state: UnlockedState }): ReactNode {
  const session = useSession();
  return (
    <WalletSettingsContext value={state.settings}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <ToastProvider>
            <WalletServicesProvider services={state.services}>
              {state.newPhrase ? (
                <NavigationRoot>
                  <BackupFlow
                    words={state.newPhrase}
                    presentation="screen"
                    onFinish={() => session.discardNewPhrase()}
                  />
                </NavigationRoot>
              ) : (
                <WalletNavigator />
              )}
            </WalletServicesProvider>
          </ToastProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </WalletSettingsContext>
  );
}
