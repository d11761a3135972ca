import { BackupScreen } from '../../screens/backup/BackupScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { CurrencyScreen } from '../../screens/settings/CurrencyScreen';
import { DeleteWalletScreen } from '../../screens/settings/DeleteWalletScreen';
import { PaymentThresholdScreen } from '../../screens/settings/PaymentThresholdScreen';
import type { SheetRoutes } from '../routes';

export type SettingsParamList = {
  Backup: undefined;
  PaymentThreshold: undefined;
  Currency: undefined;
  About: undefined;
  DeleteWallet: undefined;
};

export const settingsRoutes: SheetRoutes<SettingsParamList> = {
  Backup: { getComponent: () => BackupScreen },
  PaymentThreshold: { getComponent: () => PaymentThresholdScreen },
  Currency: { getComponent: () => CurrencyScreen },
  About: { getComponent: () => AboutScreen },
  DeleteWallet: { getComponent: () => DeleteWalletScreen },
};
