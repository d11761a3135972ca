import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Scanner, ScannerViewProps } from '../../../src/services/device/deviceServices';
import type { DeviceStore } from './deviceStore';

const FRAME_INTERVAL_MS = 100;

export function createFakeScanner(store: DeviceStore): Scanner {
  function FakeScannerView({ isActive, isTorchOn, onScan, style }: ScannerViewProps): ReactElement {
    const scanFrame = useEffectEvent(() => {
      const { qrCode, cameraPermission } = store.getState();
      if (qrCode !== null && cameraPermission === 'granted') onScan(qrCode);
    });

    useEffect(() => {
      if (!isActive) return undefined;
      store.update({ isCameraActive: true });
      const frameTimer = setInterval(scanFrame, FRAME_INTERVAL_MS);
      return () => {
        clearInterval(frameTimer);
        store.update({ isCameraActive: false, qrCode: null });
      };
    }, [isActive]);

    useEffect(() => {
      store.update({ isTorchOn: isActive && isTorchOn });
      return () => store.update({ isTorchOn: false });
    }, [isActive, isTorchOn]);

    return (
      <View style={[styles.viewfinder, style]} aria-hidden>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="viewfinder" x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={isTorchOn ? '#5A5A63' : '#36363D'} />
              <Stop offset="1" stopColor="#141416" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#viewfinder)" />
        </Svg>
      </View>
    );
  }

  return {
    View: FakeScannerView,
    getPermission: () => Promise.resolve(store.getState().cameraPermission),
    requestPermission: () => {
      const { cameraPermission, cameraPromptResult } = store.getState();
      if (cameraPermission === 'undetermined') {
        store.update({ cameraPermission: cameraPromptResult });
      }
      return Promise.resolve(store.getState().cameraPermission);
    },
    scanPhoto: () => Promise.resolve(store.getState().photo),
  };
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#232327', overflow: 'hidden' },
});
