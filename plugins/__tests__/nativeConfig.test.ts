import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

interface ManifestElement {
  $: Record<string, string>;
}

function introspectConfig(overrides = {}) {
  const settings = { ...parseEnv(readFileSync('.env.example', 'utf8')), ...overrides };
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      ...process.env,
      ...settings,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

function listNames(elements: ManifestElement[], { isRemoved }: { isRemoved: boolean }) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

const { android, ios } = introspectConfig();

test('a missing setting fails the build with its name', () => {
  expect(() => introspectConfig({ EXPO_PUBLIC_API_URL: '' })).toThrow('EXPO_PUBLIC_API_URL');
});

describe('the Android manifest', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test('allows neither backup nor cleartext traffic', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('requests only the permissions that the app uses', () => {
    expect(listNames(manifest['uses-permission'], { isRemoved: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'NFC',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test("removes the libraries' other permissions, except DETECT_SCREEN_CAPTURE", () => {
    expect(listNames(manifest['uses-permission'], { isRemoved: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("removes ML Kit's log upload", () => {
    expect(
      listNames([...application.service, ...application.receiver], { isRemoved: true }),
    ).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test.each(['camera', 'nfc'])('does not require %s hardware', (feature) => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    });
  });
});

test('AsyncStorage may grow to 200 MB on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test("the C pods under the Spark SDK's gRPC-Swift get module maps", () => {
  expect(JSON.parse(ios.podfileProperties['apple.extraPods'])).toContainEqual({
    name: 'CGRPCZlib',
    modular_headers: true,
  });
});

describe('the iOS property list', () => {
  test('allows neither backup of local records nor arbitrary loads', () => {
    expect(ios.infoPlist).toMatchObject({
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });

  test.each(['NSCamera', 'NSFaceID', 'NFCReader'])('explains the %s permission', (prefix) => {
    expect(ios.infoPlist[`${prefix}UsageDescription`]).toMatch(/^Twofold uses/);
  });

  test('does not declare the microphone', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('lets NFC read a payment terminal', () => {
    const prefix = 'com.apple.developer.nfc.readersession';

    expect(ios.infoPlist[`${prefix}.iso7816.select-identifiers`]).toEqual(['D2760000850101']);
    expect(ios.entitlements[`${prefix}.formats`]).toEqual(['TAG']);
  });
});

test.each(['twofold', 'lightning', 'bitcoin', 'lnurlp', 'lnurlw'])(
  'both platforms open %s: links',
  (scheme) => {
    const intentFilters = android.manifest.manifest.application[0].activity[0]['intent-filter'];

    expect(intentFilters.at(-1).data).toContainEqual({ $: { 'android:scheme': scheme } });
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  },
);
