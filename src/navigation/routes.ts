import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ConvertParamList } from './sheets/convertRoutes';
import type { FavouritesParamList } from './sheets/favouritesRoutes';
import type { HistoryParamList } from './sheets/historyRoutes';
import type { ReceiveParamList } from './sheets/receiveRoutes';
import type { SendParamList } from './sheets/sendRoutes';
import type { SettingsParamList } from './sheets/settingsRoutes';
import type { TopUpParamList } from './sheets/topUpRoutes';

export type LockedParamList = {
  Welcome: undefined;
  Unlock: undefined;
  SeedUnreadable: undefined;
  DeleteUnreadableWallet: undefined;
  Restore: undefined;
  ScreenLock: undefined;
};

export type TabParamList = { Home: undefined; History: undefined; Settings: undefined };

export type SheetParamList = ConvertParamList &
  FavouritesParamList &
  HistoryParamList &
  ReceiveParamList &
  SendParamList &
  SettingsParamList &
  TopUpParamList;

export type WalletParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Sheet: NavigatorScreenParams<SheetParamList>;
};

export type LockedScreenProps<Name extends keyof LockedParamList> = NativeStackScreenProps<
  LockedParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

export type SheetScreenProps<Name extends keyof SheetParamList> = NativeStackScreenProps<
  SheetParamList,
  Name
>;

/** One flow's screens. With inline requires, `getComponent` loads a screen when it first opens. */
export type SheetRoutes<ParamList> = {
  [Name in keyof ParamList & keyof SheetParamList]: {
    getComponent: () => ComponentType<SheetScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
