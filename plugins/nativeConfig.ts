import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { colorsByScheme } from '../src/constants/theme';
import { withAsyncStorageLimit } from './withAsyncStorageLimit';
import { withOptionalHardware } from './withOptionalHardware';
import { withoutMlKitLogUpload } from './withoutMlKitLogUpload';
import { withoutRecentsScreenshot } from './withoutRecentsScreenshot';

interface NativeConfigOptions {
  name: string;
  /** The iOS bundle identifier and the Android package. */
  identifier: string;
  /** Relative to the Expo project root. */
  assetDirectory: string;
}

const cameraPermission = 'Twofold uses the camera to scan payment codes.';
const faceIDPermission = 'Twofold uses Face ID to unlock your wallet and confirm payments.';
const nfcPermission = 'Twofold uses NFC to read a payment request when you tap to pay.';
// The system picker never asks, but the App Store requires the text of any app that links Photos.
const photosPermission = 'Twofold reads a payment code from the photo that you choose.';

/** Added by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** C dependencies of the Spark SDK's gRPC-Swift. Without module maps, `pod install` fails. */
const MODULAR_HEADER_PODS = [
  'CGRPCZlib',
  'CNIOAtomics',
  'CNIOBoringSSL',
  'CNIOBoringSSLShims',
  'CNIODarwin',
  'CNIOHTTPParser',
  'CNIOLinux',
  'CNIOWindows',
];

function listLibraryPlugins(assetDirectory: string): ExpoConfig['plugins'] {
  const image = `${assetDirectory}/splash-icon.png`;
  return [
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        ios: { extraPods: MODULAR_HEADER_PODS.map((name) => ({ name, modular_headers: true })) },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      {
        image,
        imageWidth: 120,
        backgroundColor: colorsByScheme.light.background,
        dark: { image, backgroundColor: colorsByScheme.dark.background },
      },
    ],
    [
      'react-native-nfc-manager',
      // iOS reads a payment terminal only if the NDEF application's identifier is declared.
      { nfcPermission, selectIdentifiers: ['D2760000850101'], includeNdefEntitlement: false },
    ],
  ];
}

/** The native configuration that release and development builds share. */
export function createNativeConfig({
  name,
  identifier,
  assetDirectory,
}: NativeConfigOptions): ExpoConfig {
  const config: ExpoConfig = {
    name,
    slug: 'twofold',
    version,
    platforms: ['ios', 'android'],
    scheme: ['twofold', 'lightning', 'bitcoin', 'lnurlp', 'lnurlw'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: identifier,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: identifier,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: colorsByScheme.dark.background,
      },
    },
    plugins: listLibraryPlugins(assetDirectory),
  };
  return [
    withAsyncStorageLimit,
    withOptionalHardware,
    withoutMlKitLogUpload,
    withoutRecentsScreenshot,
  ].reduce((result, applyPlugin) => applyPlugin(result), config);
}
