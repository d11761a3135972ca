import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppFonts } from './components/useAppFonts';
import { DependenciesContext } from './contexts/DependenciesContext';
import { DeviceThemeProvider } from './contexts/DeviceThemeProvider';
import { IncomingLinkProvider } from './contexts/IncomingLinkContext';
import { PreferencesContext } from './contexts/PreferencesContext';
import { SessionContext } from './contexts/SessionContext';
import type { AppDependencies } from './dependencies';
import { RootNavigator } from './navigation/RootNavigator';
import { AppSwitcherCover } from './screens/unlock/AppSwitcherCover';
import { ErrorBoundary } from './screens/unlock/ErrorBoundary';
import { Session } from './services/session/session';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [session] = useState(() => new Session(dependencies));
  const [isSessionLoaded, setIsSessionLoaded] = useState(false);
  const isReady = useAppFonts() && isSessionLoaded;

  useEffect(() => {
    void session.load().then(() => setIsSessionLoaded(true));
    // Android can destroy the activity and keep the process, which must not keep the keys.
    return () => void session.lock();
  }, [session]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    dependencies.device.sharing.removeSharedFiles();
  }, [isReady, dependencies]);

  return (
    <DependenciesContext value={dependencies}>
      <SessionContext value={session}>
        <PreferencesContext value={session.preferences}>
          <IncomingLinkProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <DeviceThemeProvider>
                <AppSwitcherCover>
                  <ErrorBoundary onRestart={() => void session.lock()}>
                    {isReady && <RootNavigator />}
                  </ErrorBoundary>
                </AppSwitcherCover>
              </DeviceThemeProvider>
            </SafeAreaProvider>
          </IncomingLinkProvider>
        </PreferencesContext>
      </SessionContext>
    </DependenciesContext>
  );
}
