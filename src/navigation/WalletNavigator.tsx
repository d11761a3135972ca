import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLightningAddress } from '../hooks/useLightningAddress';
import { useWalletSync } from '../hooks/useWalletSync';
import { NavigationRoot } from './NavigationRoot';
import type { WalletParamList } from './routes';
import { SheetNavigator } from './SheetNavigator';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<WalletParamList>();

// Android's native sheet cannot hold a nested stack, so there SheetFrame draws the sheet.
const SHEET_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  ios: { presentation: 'modal' },
  default: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
});

export function WalletNavigator(): ReactNode {
  useWalletSync();
  // After a restore, this stores the address, so that a payment to oneself is recognised.
  useLightningAddress();
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Sheet" getComponent={() => SheetNavigator} options={SHEET_OPTIONS} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
