import { Camera, CameraView, scanFromURLAsync, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { runSystemPrompt } from './appStatus';
import type {
  CameraPermission,
  PhotoScanResult,
  Scanner,
  ScannerViewProps,
} from './deviceServices';

function ScannerView({ isActive, isTorchOn, onScan, style }: ScannerViewProps): ReactNode {
  // CameraView's `active` prop is iOS-only. Android releases the camera when the view unmounts.
  if (!isActive) return <View style={style} />;
  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is ML Kit's display value, which can omit part of the code.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

async function scanPhoto(): Promise<PhotoScanResult> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!photo) return { status: 'cancelled' };
  try {
    const [code] = await scanFromURLAsync(photo.uri, ['qr']);
    return code ? { status: 'found', text: code.raw ?? code.data } : { status: 'no_code' };
  } finally {
    // The picker hands over a copy in the app's cache directory.
    new File(photo.uri).delete();
  }
}

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<CameraPermission> {
  const { granted } = await runSystemPrompt(Camera.requestCameraPermissionsAsync);
  return granted ? 'granted' : 'denied';
}

export const scanner: Scanner = {
  View: ScannerView,
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission,
  scanPhoto,
};
