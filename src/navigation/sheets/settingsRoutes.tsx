import { BackupScreen } from '../../screens/backup/BackupScreen';
import type { SheetRoutes } from '../routes';

export type SettingsParamList = {
  Backup: undefined;
};

export const settingsRoutes: SheetRoutes<SettingsParamList> = {
  Backup: { getComponent: () => BackupScreen },
};
