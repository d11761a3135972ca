import { version } from '../package.json';
import type { AppConfig } from './dependencies';
import type { Network } from './domain/network';

const HTTPS_URL = { pattern: /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/, description: 'an https URL' };

const SETTING_FORMATS = {
  EXPO_PUBLIC_NETWORK: { pattern: /^(mainnet|regtest)$/, description: 'mainnet or regtest' },
  EXPO_PUBLIC_API_URL: { pattern: /^https:\/\/[^\s/?#]+\/?$/, description: 'an https origin' },
  EXPO_PUBLIC_USDB_TOKEN_IDENTIFIER: {
    pattern: /^btkn(rt)?1[a-z0-9]+$/,
    description: 'a Spark token identifier',
  },
  EXPO_PUBLIC_ORCHESTRA_URL: HTTPS_URL,
  // Anyone can read the bundle, so a secret key (`fn_`) must fail the build.
  EXPO_PUBLIC_ORCHESTRA_API_KEY: { pattern: /^fnp_\S+$/, description: 'a public key (fnp_…)' },
};

type SettingName = keyof typeof SETTING_FORMATS;
type Settings = Partial<Record<SettingName, unknown>>;

/** Returns the setting without a trailing slash. */
function requireSetting(settings: Settings, name: SettingName): string {
  const value = settings[name];
  const { pattern, description } = SETTING_FORMATS[name];
  if (typeof value !== 'string' || !pattern.test(value)) {
    throw new Error(`${name} must be set to ${description}. See .env.example.`);
  }
  return value.replace(/\/$/, '');
}

/** Throws with the name of a missing or invalid setting. app.config.ts calls it at build time. */
export function readConfig(): AppConfig {
  // Expo inlines a variable only where it is written out in full.
  const settings: Settings = {
    EXPO_PUBLIC_NETWORK: process.env.EXPO_PUBLIC_NETWORK,
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_USDB_TOKEN_IDENTIFIER: process.env.EXPO_PUBLIC_USDB_TOKEN_IDENTIFIER,
    EXPO_PUBLIC_ORCHESTRA_URL: process.env.EXPO_PUBLIC_ORCHESTRA_URL,
    EXPO_PUBLIC_ORCHESTRA_API_KEY: process.env.EXPO_PUBLIC_ORCHESTRA_API_KEY,
  };
  return {
    network: requireSetting(settings, 'EXPO_PUBLIC_NETWORK') as Network,
    apiUrl: requireSetting(settings, 'EXPO_PUBLIC_API_URL'),
    usdbTokenIdentifier: requireSetting(settings, 'EXPO_PUBLIC_USDB_TOKEN_IDENTIFIER'),
    orchestra: settings.EXPO_PUBLIC_ORCHESTRA_API_KEY
      ? {
          baseUrl: requireSetting(settings, 'EXPO_PUBLIC_ORCHESTRA_URL'),
          apiKey: requireSetting(settings, 'EXPO_PUBLIC_ORCHESTRA_API_KEY'),
        }
      : undefined,
    version,
  };
}
