import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const DATABASE_LIMIT_MB = 200;

/** Android's default of 6 MB is too small for years of history. */
export function withAsyncStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return mod;
  });
}
