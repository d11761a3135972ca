import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from '../components/ThemeProvider';
import { colorsByScheme } from '../constants/theme';
import { useDependencies } from './DependenciesContext';
import { usePreferences } from './PreferencesContext';

/** Themes the app and the system bars from the appearance preference and the phone's settings. */
export function DeviceThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useDependencies();
  const fontScale = useSyncExternalStore(device.fontScale.subscribe, device.fontScale.getValue);
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void setBackgroundColorAsync(colorsByScheme[colorScheme].background);
  }, [colorScheme]);

  return (
    <ThemeProvider colorScheme={colorScheme} fontScale={fontScale}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
