import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { IsCoveredContext, WindowCover } from '../../components/WindowCover';
import { useAppStatus, useDependencies } from '../../contexts/DependenciesContext';

const ANDROID_13_API_LEVEL = 33;

/** Keeps `children` out of the app switcher's snapshot. */
export function AppSwitcherCover({ children }: { children: ReactNode }): ReactNode {
  const { screenProtection } = useDependencies().device;
  const isCovered = useAppStatus() !== 'active';

  // Android can take the snapshot before the cover is drawn. From Android 13, the config plugin
  // `withoutRecentsScreenshot` disables it. Before that, only blocking all capture does.
  useEffect(() => {
    const mustBlockCapture = Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
    return mustBlockCapture ? screenProtection.blockCapture() : undefined;
  }, [screenProtection]);

  return (
    <IsCoveredContext value={isCovered}>
      {children}
      <WindowCover />
    </IsCoveredContext>
  );
}
