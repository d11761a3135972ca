import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import { fontFamilies } from '../constants/theme';

/** Returns true once loading has settled. A font error must not block access to the wallet. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: SpaceMono_400Regular,
    [fontFamilies.bold]: SpaceMono_700Bold,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
