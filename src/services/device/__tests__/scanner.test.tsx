import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { scanner } from '../scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
  scanFromURLAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('reports the raw text of a code, with the torch on', () => {
  const onScan = jest.fn();
  render(<scanner.View isActive isTorchOn onScan={onScan} />);
  const camera = screen.UNSAFE_getByType(CameraView);

  fireEvent(camera, 'barcodeScanned', { data: 'display text', raw: 'lightning:lnbc1' });

  expect(onScan).toHaveBeenCalledWith('lightning:lnbc1');
  expect(camera.props.enableTorch).toBe(true);
});

test('unmounts the camera while inactive', () => {
  render(<scanner.View isActive={false} isTorchOn={false} onScan={jest.fn()} />);

  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await scanner.getPermission()).toBe(expected);
});

test('reports a refused request as denied, even if Android would ask again', async () => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await scanner.requestPermission()).toBe('denied');
});

test.each([
  [[{ data: 'lnbc1' }], { status: 'found', text: 'lnbc1' }],
  [[], { status: 'no_code' }],
])("scans a photo with codes %j and deletes the picker's copy", async (codes, expected) => {
  const deleteFile = jest.spyOn(File.prototype, 'delete').mockReset().mockReturnValue();
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: 'file:///a.png' }] });
  (scanFromURLAsync as jest.Mock).mockResolvedValue(codes);

  expect(await scanner.scanPhoto()).toEqual(expected);
  expect(deleteFile).toHaveBeenCalledTimes(1);
});

test('reports a closed photo picker as cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await scanner.scanPhoto()).toEqual({ status: 'cancelled' });
});
