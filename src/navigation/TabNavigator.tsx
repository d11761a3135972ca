import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabCapsule } from '../components/TabCapsule';
import { useIsOffline } from '../hooks/useWalletSnapshot';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { usePaymentLinks } from './usePaymentLinks';
import { useOpenSheet } from './useSheetNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { key: 'Home', label: 'Home', icon: 'home' },
  { key: 'History', label: 'History', icon: 'list' },
  { key: 'Settings', label: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const openSheet = useOpenSheet();
  const isOffline = useIsOffline();
  usePaymentLinks();
  return (
    <TabCapsule
      tabs={TABS}
      selectedKey={TABS[state.index]?.key ?? 'Home'}
      onSelect={(name) => navigation.navigate(name)}
      quickPayDisabled={isOffline}
      onQuickPay={() => openSheet('QuickPay')}
    />
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
