import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { upsertElements, type NamedElement } from './manifestElements';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

function buildRemoval(className: string): NamedElement {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

/** expo-camera scans with ML Kit, which uploads usage logs to Google through these components. */
export function withoutMlKitLogUpload(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = upsertElements(application.service, [
      buildRemoval('backends.TransportBackendDiscovery'),
      buildRemoval('scheduling.jobscheduling.JobInfoSchedulerService'),
    ]);
    application.receiver = upsertElements(application.receiver, [
      buildRemoval('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    ]);
    return mod;
  });
}
